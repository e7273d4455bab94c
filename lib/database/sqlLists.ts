import { sql, type Placeholder, type SQL, type SQLWrapper } from "drizzle-orm"

/** Tests `value` against the elements of a JSON array. */
export function isInJsonArray(value: SQLWrapper, json: string | Placeholder): SQL {
  return sql`${value} in (select value from json_each(${json}))`
}

/** Like drizzle's `inArray`, but with one bound parameter, so the list has no size limit. */
export function isInList(value: SQLWrapper, list: readonly (string | number)[]): SQL {
  return isInJsonArray(value, JSON.stringify(list))
}
