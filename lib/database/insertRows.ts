import type { SQLiteTable } from "drizzle-orm/sqlite-core"

import type { Database } from "./database"

/** Keeps the widest table below SQLite's limit of 32,766 parameters per statement. */
const MAX_ROWS_PER_STATEMENT = 500

/** Inserts any number of rows. With `skipsConflicts`, a row whose unique key exists is skipped. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  { skipsConflicts = false } = {},
): Promise<void> {
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const statement = transaction
      .insert(table)
      .values(rows.slice(start, start + MAX_ROWS_PER_STATEMENT))
    await (skipsConflicts ? statement.onConflictDoNothing() : statement)
  }
}
