import type { SqlConnection } from "@/lib/services/sqlConnection"

const READ_PATTERN = /^\s*(select|with)\b/i
const WRITE_PATTERN = /^\s*(insert|update|delete)\b/i
const SCHEMA_VERSION_PATTERN = /^select max\(created_at\)/

/** Simulates the fault that localStorage's "databaseFault" names. */
export function applyDatabaseFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    executeQuery: async (sql, parameters) => {
      const fault = localStorage.getItem("databaseFault")
      if (fault === "corrupt") throw new Error("database disk image is malformed")
      if (fault === "newerSchema" && SCHEMA_VERSION_PATTERN.test(sql)) {
        return [[Number.MAX_SAFE_INTEGER]]
      }
      if (fault === "diskFull" && WRITE_PATTERN.test(sql)) {
        throw new Error("database or disk is full")
      }
      if (fault === "readError" && READ_PATTERN.test(sql)) throw new Error("disk I/O error")
      if (fault === "readStall" && READ_PATTERN.test(sql)) await new Promise(() => undefined)
      return connection.executeQuery(sql, parameters)
    },
  }
}
