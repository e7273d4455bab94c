import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query"

import { useScreenFocusGetter } from "@/lib/react/screenFocusContext"

import type { Database } from "./database"
import { useDatabase } from "./databaseContext"
import { createDatabaseQueryKey } from "./queryKeys"

interface DatabaseQueryOptions {
  /** Shows the result of the previous `key` until the next one arrives. */
  keepsPreviousData?: boolean
}

/** Reads stored data, and reads it again after each commit while the screen is visible. */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  readData: (database: Database) => Promise<Data>,
  options: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase()
  return useQuery({
    queryKey: createDatabaseQueryKey(key),
    queryFn: () => readData(database),
    enabled: useScreenFocusGetter(),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  })
}
