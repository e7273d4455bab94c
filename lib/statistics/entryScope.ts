import type { Direction } from "@/lib/database/schema"
import type { DateRange } from "@/lib/filter/memoFilter"

/** Selects money entries. An omitted field matches every entry. */
export interface EntryCriteria {
  dateRange: DateRange
  currency?: string
  direction?: Direction
  /** The empty string selects the entries without a category. */
  category?: string
}

/** Selects entries of one currency, which can therefore be added up. */
export interface EntryScope extends EntryCriteria {
  currency: string
}
