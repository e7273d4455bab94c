import type { QueryClient, QueryKey } from "@tanstack/react-query"

const DATABASE_QUERY_KEY = ["database"]

export function createDatabaseQueryKey(key: QueryKey): QueryKey {
  return [...DATABASE_QUERY_KEY, ...key]
}

/** Marks all stored data stale. Visible screens refetch now, covered ones when they return. */
export async function invalidateDatabaseQueries(queryClient: QueryClient): Promise<void> {
  // A first fetch that is still running would otherwise store rows from before the commit.
  await queryClient.cancelQueries({ queryKey: DATABASE_QUERY_KEY })
  await queryClient.invalidateQueries({ queryKey: DATABASE_QUERY_KEY })
}
