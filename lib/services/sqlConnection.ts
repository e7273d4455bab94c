export type SqlValue = string | number | null

export interface SqlConnection {
  /** Runs one statement and returns its rows, each in column order. */
  executeQuery: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>
  closeConnection: () => Promise<void>
}
