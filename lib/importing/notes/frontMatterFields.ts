import { z } from "zod"

import type { EventTime } from "@/lib/dates/eventTime"
import { isAmbiguousDate, parseWrittenDate } from "@/lib/dates/writtenDate"
import { parseWrittenTime } from "@/lib/dates/writtenTime"
import { parseAmount } from "@/lib/money/amounts"
import { validateMoneyEntry, type MoneyEntryFields } from "@/lib/money/moneyEntry"

import { toMoneyEntryAmount } from "../importItem"

function parseUnambiguousTime(text: string): EventTime | null {
  const date = parseWrittenDate(text)
  if (!date || isAmbiguousDate(date)) return null
  return parseWrittenTime(text, "dayFirst") ?? parseWrittenTime(text, "monthFirst")
}

export const textField = z.string()
export const textListField = z.array(textField)
export const numberField = textField.transform(Number).pipe(z.number())
export const booleanField = z.stringbool()
export const timeField = textField
  .transform(parseUnambiguousTime)
  .pipe(z.custom<EventTime>(Boolean))

/** A list, or one string whose tags are separated by commas, or else by spaces. */
export const tagsField = z
  .union([
    z.array(textField.nullable()),
    textField.transform(text => text.split(text.includes(",") ? "," : " ")),
  ])
  .transform(tags => tags.map(tag => tag ?? ""))

export const amountsField = z.array(
  z.object({
    date: z.iso.date(),
    amount: textField.regex(/^-?\d+(\.\d+)?$/),
    currency: textField,
    category: textField.catch(""),
    note: textField.catch(""),
  }),
)

export function toMoneyEntry({
  date,
  amount,
  currency,
  category,
  note,
}: z.infer<typeof amountsField>[number]): MoneyEntryFields {
  const magnitude = parseAmount(amount.replace("-", ""), currency, ".")
  const amountMinor = amount.startsWith("-") ? -magnitude : magnitude
  return validateMoneyEntry({
    ...toMoneyEntryAmount({ amountMinor, currency }),
    category,
    note,
    customDate: date,
  })
}
