import type { QueryClient } from "@tanstack/react-query"

import { createDatabaseQueryKey } from "./queryKeys"

/** Runs the fetches that the visible screens skipped while they were covered. */
export function refetchStaleQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    {
      queryKey: createDatabaseQueryKey([]),
      type: "active",
      // The `stale` filter would skip a query that was disabled when it was invalidated.
      predicate: query => query.isStaleByTime(Infinity),
    },
    { cancelRefetch: false },
  )
}
