import { useScrollToTop } from "@react-navigation/native"
import type { FlashListProps, FlashListRef } from "@shopify/flash-list"
import type { UseInfiniteQueryResult } from "@tanstack/react-query"
import { useEffect, useRef, type Ref } from "react"

import { useLoadNextPage } from "@/lib/database/usePagedDatabaseQuery"

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "data" | "renderItem"> {
  ref: Ref<FlashListRef<Item>>
}

/** Makes a FlashList page through `query`. It scrolls to its top when `scrollResetKey` changes. */
export function usePagedListProps<Item>(
  query: UseInfiniteQueryResult<unknown[]>,
  scrollResetKey: string | null,
): PagedListProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null)
  const loadNextPage = useLoadNextPage(query)
  useScrollToTop(listRef)
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey])

  return {
    ref: listRef,
    // By default FlashList would keep an item that was added at the top out of view.
    maintainVisibleContentPosition: { disabled: true },
    // The default on a phone. A browser's is 500.
    drawDistance: 250,
    onEndReachedThreshold: 2,
    onEndReached: loadNextPage,
  }
}
