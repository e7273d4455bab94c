import { sql, type SQL } from "drizzle-orm"
import type { SQLiteColumn } from "drizzle-orm/sqlite-core"

// A CHECK constraint takes no bound parameters, so these builders inline their constants.

export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams()
}

export function isBetween(value: SQLiteColumn | SQL, minimum: number, maximum: number): SQL {
  return sql`${value} between ${minimum} and ${maximum}`.inlineParams()
}

export function hasLength(column: SQLiteColumn, minimum: number, maximum: number): SQL {
  return isBetween(sql`length(${column})`, minimum, maximum)
}

export function isIsoDate(column: SQLiteColumn): SQL {
  return sql`${column} is date(${column})`
}
