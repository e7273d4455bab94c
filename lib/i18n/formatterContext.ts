import type { DateFormatter } from "@/lib/dates/dateFormatter"
import type { IsoDate } from "@/lib/dates/isoDate"
import type { MoneyFormatter } from "@/lib/money/moneyFormatter"
import { createRequiredContext } from "@/lib/react/createRequiredContext"
import type { DeviceLocale } from "@/lib/services/coreServices"

/** Formats values in the app's language with the conventions of the phone's region. */
export interface Formatter extends DateFormatter, MoneyFormatter {
  /** A BCP 47 tag of the app's language and the phone's region. */
  locale: string
  deviceLocale: DeviceLocale
  formatRelativeDate: (date: IsoDate) => string
}

export const [FormatterContext, useFormatter] = createRequiredContext<Formatter>("FormatterContext")
