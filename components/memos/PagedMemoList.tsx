import { FlashList } from "@shopify/flash-list"
import type { ReactNode } from "react"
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
  renderRow: (memo: MemoSummary) => ReactNode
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
              {...listProps}
              data={groupMemos(memos, getGroupId)}
              keyExtractor={item => String(item.memo.key)}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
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
