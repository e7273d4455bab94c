import { FlashList } from "@shopify/flash-list"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { MoneyEntryRow } from "@/components/money/MoneyEntryRow"
import { useRootNavigation } from "@/components/navigation/routes"
import { GroupedListItem } from "@/components/ui/GroupedListItem"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { usePagedListProps } from "@/components/ui/usePagedListProps"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { getDisplayTitle } from "@/lib/memos/memoTitle"
import type { ListedEntry } from "@/lib/statistics/entryListRepository"
import type { EntryScope } from "@/lib/statistics/entryScope"
import { useEntryList } from "@/lib/statistics/statisticsQueries"

interface EntryListProps {
  scope: EntryScope
  /** Scrolls with the list. */
  header: ReactElement
  emptyState?: ReactNode
  bottomInset?: number
}

function LinkedEntryRow({ entry }: { entry: ListedEntry }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const title = getDisplayTitle({ ...entry.memo, firstCategory: entry.category }, t)
  const details = [entry.category, entry.note].filter(text => text !== "" && text !== title)
  return (
    <MoneyEntryRow
      entry={entry}
      title={title}
      subtitle={details.join(" · ")}
      onPress={() => navigation.navigate("Editor", { memoKey: entry.memoKey })}
    />
  )
}

/** The entries of `scope` that the shared filter matches, by day with subtotals. */
export function EntryList({ scope, header, emptyState, bottomInset = 0 }: EntryListProps) {
  const { formatRelativeDate, formatSignedMoney } = useFormatter()
  const filter = useDeferredMemoFilter()
  const query = useEntryList(scope, filter)
  const listProps = usePagedListProps<ListedEntry>(query, JSON.stringify([scope, filter]))
  const entries = query.data ?? []

  return (
    <FlashList
      {...listProps}
      data={entries}
      keyExtractor={entry => entry.id}
      contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryBoundary query={query}>{() => emptyState}</QueryBoundary>}
      renderItem={({ item, index }) => (
        <GroupedListItem
          isFirstInGroup={entries[index - 1]?.occurredOn !== item.occurredOn}
          isLastInGroup={entries[index + 1]?.occurredOn !== item.occurredOn}
          header={
            <SectionHeader
              title={formatRelativeDate(item.occurredOn)}
              detail={formatSignedMoney(item.dayNet)}
            />
          }
        >
          <LinkedEntryRow entry={item} />
        </GroupedListItem>
      )}
    />
  )
}
