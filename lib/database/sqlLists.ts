import { sql, type SQL, type SQLWrapper } from "drizzle-orm"

/** Like drizzle's `inArray`, but with one bound parameter, so the list has no size limit. */
export function isInList(value: SQLWrapper, list: readonly (string | number)[]): SQL {
  return sql`${value} in (select value from json_each(${JSON.stringify(list)}))`
}
