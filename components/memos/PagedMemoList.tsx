import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from "react"
import { View } from "react-native"

import { NoResultsState } from "@/components/filter/NoResultsState"
import { GroupedListItem } from "@/components/ui/GroupedListItem"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { loadNextPage } from "@/lib/database/usePagedDatabaseQuery"
import { isFilterActive, type MemoFilter } from "@/lib/filter/memoFilter"
import { groupMemos, type GroupedMemo } from "@/lib/memos/memoGroups"
import { useMemoList } from "@/lib/memos/memoQueries"
import type { MemoSummary } from "@/lib/memos/memoSummary"

import { EmptyLibraryState } from "./EmptyLibraryState"

export interface ScrollableList {
  scrollToTop: () => void
}

interface PagedMemoListProps {
  ref?: Ref<ScrollableList>
  filter: MemoFilter
  bottomInset?: number
  getGroupId: (memo: MemoSummary) => string
  getGroupTitle: (memo: MemoSummary) => string
  renderRow: (memo: MemoSummary) => ReactNode
}

export function PagedMemoList({
  ref,
  filter,
  bottomInset = 0,
  getGroupId,
  getGroupTitle,
  renderRow,
}: PagedMemoListProps) {
  const listRef = useRef<FlashListRef<GroupedMemo>>(null)
  const query = useMemoList(filter)

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToTop({ animated: true }),
  }))
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter])

  return (
    <View className="flex-1">
      <QueryBoundary query={query}>
        {memos =>
          memos.length === 0 ? (
            <View className="flex-1" style={{ paddingBottom: bottomInset }}>
              {isFilterActive(filter) || query.isPlaceholderData ? (
                <NoResultsState />
              ) : (
                <EmptyLibraryState />
              )}
            </View>
          ) : (
            <FlashList
              ref={listRef}
              data={groupMemos(memos, getGroupId)}
              keyExtractor={item => String(item.memo.key)}
              // By default FlashList would keep a memo that was added at the top out of view.
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
              onEndReachedThreshold={2}
              onEndReached={query.hasNextPage ? () => void loadNextPage(query) : undefined}
              renderItem={({ item: { memo, ...position } }) => (
                <GroupedListItem
                  {...position}
                  header={position.isFirstInGroup && <SectionHeader title={getGroupTitle(memo)} />}
                >
                  {renderRow(memo)}
                </GroupedListItem>
              )}
            />
          )
        }
      </QueryBoundary>
    </View>
  )
}
