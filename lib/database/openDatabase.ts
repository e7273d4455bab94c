import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite"
import { migrate } from "drizzle-orm/expo-sqlite/migrator"

import type { CoreServices } from "@/lib/services/coreServices"
import type { SqlConnection } from "@/lib/services/sqlConnection"

import { createDatabase, type Database, type RowStampServices } from "./database"
import bundledMigrations from "./migrations/migrations"

type Migrations = Parameters<typeof migrate>[1]

/** The default of 2 MB holds less than the list index of a large library. */
const PAGE_CACHE_KIBIBYTES = 32_768

export class NewerSchemaError extends Error {
  override name = "NewerSchemaError"
}

async function assertSchemaIsKnown(
  connection: SqlConnection,
  migrations: Migrations,
): Promise<void> {
  const journalTables = await connection.executeQuery(
    "select name from sqlite_schema where name = '__drizzle_migrations'",
    [],
  )
  if (journalTables.length === 0) return

  const rows = await connection.executeQuery("select max(created_at) from __drizzle_migrations", [])
  const appliedAt = Number(rows[0]?.[0])
  const latestKnownAt = Math.max(...migrations.journal.entries.map(entry => entry.when))
  if (appliedAt > latestKnownAt) {
    throw new NewerSchemaError(
      `applied migration ${appliedAt} is newer than the latest bundled migration ${latestKnownAt}`,
    )
  }
}

/** Opens and migrates the database. On failure the stored data is unchanged. */
export async function openDatabase(
  services: RowStampServices & Pick<CoreServices, "openSqlConnection">,
  migrations: Migrations = bundledMigrations,
): Promise<Database> {
  const connection = await services.openSqlConnection()
  try {
    await connection.executeQuery("pragma busy_timeout = 5000", [])
    await assertSchemaIsKnown(connection, migrations)
    await connection.executeQuery("pragma journal_mode = WAL", [])
    await connection.executeQuery("pragma synchronous = FULL", [])
    await connection.executeQuery(`pragma cache_size = -${PAGE_CACHE_KIBIBYTES}`, [])

    const database = createDatabase(connection, services)
    // With foreign keys on, a migration that rebuilds a table would delete its child rows.
    await connection.executeQuery("pragma foreign_keys = OFF", [])
    // The proxy driver's own migrator reads from Node's file system; this one takes strings.
    await migrate(database as unknown as ExpoSQLiteDatabase, migrations)
    await connection.executeQuery("pragma foreign_keys = ON", [])
    return database
  } catch (error) {
    await connection.closeConnection()
    throw error
  }
}
