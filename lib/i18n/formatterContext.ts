import type { DateFormatter, DateStyle } from "@/lib/dates/dateFormatter"
import type { EventTime } from "@/lib/dates/eventTime"
import type { IsoDate } from "@/lib/dates/isoDate"
import type { MoneyFormatter } from "@/lib/money/moneyFormatter"
import { createRequiredContext } from "@/lib/react/createRequiredContext"

import type { AppLocale } from "./appLocale"
import type { NumberFormatter } from "./numberFormatter"

/** Formats values in the app's language with the conventions of the phone's region. */
export interface Formatter extends AppLocale, DateFormatter, MoneyFormatter, NumberFormatter {
  formatByteCount: (byteCount: number) => string
  /** Without `dateStyle`, the date is relative, as in "Today, 9:41 AM". */
  formatDateAndTime: (eventTime: EventTime, dateStyle?: DateStyle) => string
  formatRelativeDate: (date: IsoDate) => string
}

export const [FormatterContext, useFormatter] = createRequiredContext<Formatter>("FormatterContext")
