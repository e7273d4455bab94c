import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"

import { useScreenFocusGetter } from "@/lib/react/screenFocusContext"

import type { Database } from "./database"
import { useDatabase } from "./databaseContext"
import { createDatabaseQueryKey, invalidateDatabaseQueries } from "./queryKeys"

export interface Page<Item, Cursor> {
  items: Item[]
  /** Null on the last page. */
  nextCursor: Cursor | null
}

function flattenPages<Item>(data: InfiniteData<Page<Item, unknown>>): Item[] {
  return data.pages.flatMap(page => page.items)
}

/** The paged counterpart of `useDatabaseQuery`. `data` holds the items of all loaded pages. */
export function usePagedDatabaseQuery<Item, Cursor>(
  key: QueryKey,
  readPage: (database: Database, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): UseInfiniteQueryResult<Item[]> {
  const database = useDatabase()
  return useInfiniteQuery({
    queryKey: createDatabaseQueryKey(key),
    queryFn: ({ pageParam }) => readPage(database, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
    enabled: useScreenFocusGetter(),
    placeholderData: keepPreviousData,
  })
}

async function loadNextPage<Item>(query: UseInfiniteQueryResult<Item[]>): Promise<void> {
  // A running refetch must finish first: replacing it would leave the earlier pages stale.
  const result = await query.fetchNextPage({ cancelRefetch: false })
  if (result.data?.length === query.data?.length && result.hasNextPage && !result.isError) {
    await query.fetchNextPage({ cancelRefetch: false })
  }
}

/** Returns the function that loads the next page of `query`, or undefined after its last page. */
export function useLoadNextPage<Item>(
  query: UseInfiniteQueryResult<Item[]>,
): (() => void) | undefined {
  const queryClient = useQueryClient()
  const getIsScreenFocused = useScreenFocusGetter()

  async function loadPage(): Promise<void> {
    const wasCovered = !getIsScreenFocused()
    await loadNextPage(query)
    // The fetch marks the earlier pages as fresh, although a covered screen skips their refetches.
    if (wasCovered) await invalidateDatabaseQueries(queryClient)
  }

  return query.hasNextPage ? () => void loadPage() : undefined
}
