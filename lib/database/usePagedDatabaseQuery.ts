import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"

import { useScreenFocusGetter } from "@/lib/react/screenFocusContext"

import type { Database } from "./database"
import { useDatabase } from "./databaseContext"
import { createDatabaseQueryKey } from "./queryKeys"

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

export async function loadNextPage<Item>(query: UseInfiniteQueryResult<Item[]>): Promise<void> {
  // A running refetch must finish first: replacing it would leave the earlier pages stale.
  const result = await query.fetchNextPage({ cancelRefetch: false })
  if (result.data?.length === query.data?.length && result.hasNextPage && !result.isError) {
    await query.fetchNextPage({ cancelRefetch: false })
  }
}
