import { openDatabaseAsync } from "expo-sqlite"

import type { SqlConnection, SqlValue } from "@/lib/services/sqlConnection"

const DATABASE_FILE_NAME = "sheaf.db"

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME)

  async function executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(sql)
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters)
      return await result.getAllAsync()
    } finally {
      // After a failed statement this rejects too, and would replace the SQL error.
      await statement.finalizeAsync().catch(() => undefined)
    }
  }

  return { executeQuery, closeConnection: () => database.closeAsync() }
}
