import { FlashList, type ListRenderItem } from "@shopify/flash-list"
import { useState, type ReactNode } from "react"
import { View } from "react-native"

import { NoResultsState } from "@/components/filter/NoResultsState"
import { GroupedListItem } from "@/components/ui/GroupedListItem"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { usePagedListProps } from "@/components/ui/usePagedListProps"
import { isFilterActive, type MemoFilter } from "@/lib/filter/memoFilter"
import { groupMemos, type GroupedMemo } from "@/lib/memos/memoGroups"
import { useMemoList } from "@/lib/memos/memoQueries"
import type { MemoSummary } from "@/lib/memos/memoSummary"

import { EmptyLibraryState } from "./EmptyLibraryState"

interface PagedMemoListProps {
  filter: MemoFilter
  bottomInset?: number
  getGroupId: (memo: MemoSummary) => string
  getGroupTitle: (memo: MemoSummary) => string
  /** `searchQuery` is the one that found `memo`. */
  renderRow: (memo: MemoSummary, searchQuery: string) => ReactNode
}

export function PagedMemoList({
  filter,
  bottomInset = 0,
  getGroupId,
  getGroupTitle,
  renderRow,
}: PagedMemoListProps) {
  const query = useMemoList(filter)
  const listProps = usePagedListProps<GroupedMemo>(query, JSON.stringify(filter))
  // The previous results stay as they are until the next ones arrive, so the rows render once.
  const [loadedFilter, setLoadedFilter] = useState(filter)
  if (!query.isPlaceholderData && loadedFilter !== filter) setLoadedFilter(filter)

  // Outside the render prop, React Compiler can memoize these two.
  const items = groupMemos(query.data ?? [], getGroupId)
  const renderItem: ListRenderItem<GroupedMemo> = ({ item: { memo, ...position } }) => (
    <GroupedListItem
      {...position}
      header={position.isFirstInGroup && <SectionHeader title={getGroupTitle(memo)} />}
    >
      {renderRow(memo, loadedFilter.query)}
    </GroupedListItem>
  )

  return (
    <View className="flex-1">
      <QueryBoundary query={query}>
        {memos =>
          memos.length === 0 ? (
            <View className="flex-1" style={{ paddingBottom: bottomInset }}>
              {isFilterActive(loadedFilter) ? <NoResultsState /> : <EmptyLibraryState />}
            </View>
          ) : (
            <FlashList
              {...listProps}
              data={items}
              keyExtractor={item => String(item.memo.key)}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
              renderItem={renderItem}
            />
          )
        }
      </QueryBoundary>
    </View>
  )
}
