import { getTableColumns, sql, type SQL } from "drizzle-orm"
import type { SQLiteColumn, SQLiteTable, SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core"

import type { Database } from "./database"

/**
 * Returns a SELECT of `rows` in the column order of `table`. It binds one JSON parameter, which
 * has no row limit and costs far less than drizzle's processing of a parameter per value.
 */
export function selectRows<Table extends SQLiteTable>(
  table: Table,
  rows: Table["$inferInsert"][],
): SQL {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table))
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([property, column]) => {
      const value = row[property] === undefined ? (column.default ?? null) : row[property]
      return value === null ? null : column.mapToDriverValue(value)
    }),
  )
  const fields = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(", "))
  // Without a clause after FROM, SQLite would read a following ON CONFLICT as a join condition.
  return sql`select ${fields} from json_each(${JSON.stringify(tuples)}) where true`
}

/** Inserts any number of rows. With `skipsConflicts`, a row whose unique key exists is skipped. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  { skipsConflicts = false } = {},
): Promise<void> {
  if (rows.length === 0) return
  const statement = transaction.insert(table).select(selectRows(table, rows))
  await (skipsConflicts ? statement.onConflictDoNothing() : statement)
}

/** Inserts `rows`. In a row with the same `target`, updates all but `retainedColumns` instead. */
export async function upsertRows<Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  { target, retainedColumns = [] }: { target: SQLiteColumn; retainedColumns?: SQLiteColumn[] },
): Promise<void> {
  if (rows.length === 0) return
  const assignments = Object.entries<SQLiteColumn>(getTableColumns(table))
    .filter(([, column]) => column !== target && !retainedColumns.includes(column))
    .map(([property, column]) => [property, sql`excluded.${sql.identifier(column.name)}`])
  const set = Object.fromEntries(assignments) as SQLiteUpdateSetSource<Table>
  await transaction
    .insert(table)
    .select(selectRows(table, rows))
    .onConflictDoUpdate({ target, set })
}
