import { DatabaseSync } from "node:sqlite"

import type { SqlConnection, SqlValue } from "@/lib/services/sqlConnection"

export function openNodeSqlConnection(filePath = ":memory:"): SqlConnection {
  // As on the phone, foreign keys stay off until the app turns them on.
  const database = new DatabaseSync(filePath, { enableForeignKeyConstraints: false })
  return {
    executeQuery: async (sql, parameters) => {
      const statement = database.prepare(sql)
      statement.setReturnArrays(true)
      return statement.all(...parameters) as unknown as SqlValue[][]
    },
    closeConnection: async () => {
      if (database.isOpen) database.close()
    },
  }
}
