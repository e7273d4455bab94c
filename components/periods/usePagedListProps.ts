import { useScrollToTop } from "@react-navigation/native"
import type { FlashListProps, FlashListRef } from "@shopify/flash-list"
import type { UseInfiniteQueryResult } from "@tanstack/react-query"
import { useEffect, useRef, type Ref } from "react"

import { loadNextPage } from "@/lib/database/usePagedDatabaseQuery"

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "renderItem"> {
  ref: Ref<FlashListRef<Item>>
  data: Item[]
}

/** Connects a FlashList to `query`. The list scrolls to its top when `scrollResetKey` changes. */
export function usePagedListProps<Item extends { key: number }>(
  query: UseInfiniteQueryResult<Item[]>,
  scrollResetKey: string | null,
): PagedListProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null)
  useScrollToTop(listRef)
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey])

  return {
    ref: listRef,
    data: query.data ?? [],
    keyExtractor: item => String(item.key),
    // By default FlashList would scroll to compensate for a header that changes its height.
    maintainVisibleContentPosition: { disabled: true },
    onEndReachedThreshold: 2,
    onEndReached: query.hasNextPage ? () => void loadNextPage(query) : undefined,
  }
}
