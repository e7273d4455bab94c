import {
  MAX_CATEGORY_LENGTH,
  MAX_NOTE_LENGTH,
  type Direction,
  type moneyEntries,
} from "@/lib/database/schema"
import type { IsoDate } from "@/lib/dates/isoDate"
import { assertMaxLength } from "@/lib/text/maxLength"
import { cleanName } from "@/lib/text/names"

import { assertStorableAmount } from "./amounts"
import { getCurrency } from "./currencies"

export type MoneyEntry = typeof moneyEntries.$inferSelect

export interface MoneyEntryFields {
  direction: Direction
  amountMinor: number
  currency: string
  category: string
  note: string
  /** Null makes `occurredOn` follow the memo's day. */
  customDate: IsoDate | null
}

/** Returns `fields` as they are stored, or throws a `ValidationError`. */
export function validateMoneyEntry(fields: MoneyEntryFields): MoneyEntryFields {
  const category = cleanName(fields.category)
  const note = fields.note.trim()
  assertStorableAmount(fields.amountMinor)
  assertMaxLength("category", category, MAX_CATEGORY_LENGTH)
  assertMaxLength("note", note, MAX_NOTE_LENGTH)
  return { ...fields, currency: getCurrency(fields.currency).code, category, note }
}

export function toMoneyEntryFields(entry: MoneyEntry): MoneyEntryFields {
  const { direction, amountMinor, currency, category, note } = entry
  const customDate = entry.hasCustomDate ? entry.occurredOn : null
  return { direction, amountMinor, currency, category, note, customDate }
}

/** Returns the fields of an entry that is still a draft, because it has no amount. */
export function createEmptyExpense(currency: string): MoneyEntryFields {
  return {
    direction: "expense",
    amountMinor: 0,
    currency,
    category: "",
    note: "",
    customDate: null,
  }
}
