import { openDatabaseAsync } from "expo-sqlite"

import type { SqlConnection, SqlValue } from "@/lib/services/sqlConnection"

const DATABASE_FILE_NAME = "sheaf.db"

/** iOS binds text as a C string, and would drop everything after a pasted U+0000. */
function removeNullCharacters(value: SqlValue): SqlValue {
  return typeof value === "string" ? value.replaceAll("\0", "") : value
}

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME)

  async function executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(sql)
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(
        parameters.map(removeNullCharacters),
      )
      return await result.getAllAsync()
    } finally {
      // After a failed statement this rejects too, and would replace the SQL error.
      await statement.finalizeAsync().catch(() => undefined)
    }
  }

  return { executeQuery, closeConnection: () => database.closeAsync() }
}
