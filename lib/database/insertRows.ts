import { getTableColumns, sql } from "drizzle-orm"
import type { SQLiteColumn, SQLiteTable, SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core"

import type { Database } from "./database"

/** Keeps the widest table below SQLite's limit of 32,766 parameters per statement. */
const MAX_ROWS_PER_STATEMENT = 500

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / MAX_ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * MAX_ROWS_PER_STATEMENT, (index + 1) * MAX_ROWS_PER_STATEMENT),
  )
}

/** Inserts any number of rows. With `skipsConflicts`, a row whose unique key exists is skipped. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  { skipsConflicts = false } = {},
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    const statement = transaction.insert(table).values(batch)
    await (skipsConflicts ? statement.onConflictDoNothing() : statement)
  }
}

/** Inserts `rows`. Where a row with the same `target` exists, updates all but its `retainedColumns`. */
export async function upsertRows<Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  { target, retainedColumns = [] }: { target: SQLiteColumn; retainedColumns?: SQLiteColumn[] },
): Promise<void> {
  const assignments = Object.entries(getTableColumns(table))
    .filter(([, column]) => column !== target && !retainedColumns.includes(column))
    .map(([property, column]) => [property, sql`excluded.${sql.identifier(column.name)}`])
  const set = Object.fromEntries(assignments) as SQLiteUpdateSetSource<Table>
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insert(table).values(batch).onConflictDoUpdate({ target, set })
  }
}
