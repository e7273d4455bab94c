import type { Database } from "./database"

/**
 * Returns a getter that runs `prepareQuery` once for each handle. Use it for the statements of an
 * autosave: drizzle takes longer to build their SQL than SQLite takes to run it.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queriesByHandle = new WeakMap<Database, Query>()
  return database => {
    const query = queriesByHandle.get(database) ?? prepareQuery(database)
    queriesByHandle.set(database, query)
    return query
  }
}
