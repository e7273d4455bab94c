import { FlashList } from "@shopify/flash-list"
import type { ReactNode } from "react"

import { DayReminders } from "@/components/schedules/DayReminders"
import { useOpenTemplatePicker } from "@/components/templates/TemplatePickerHost"
import { GroupedListItem } from "@/components/ui/GroupedListItem"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { QueryErrorBanner } from "@/components/ui/QueryErrorBanner"
import { usePagedListProps } from "@/components/ui/usePagedListProps"
import { useDayMemos } from "@/lib/calendar/calendarQueries"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import type { MemoSummary } from "@/lib/memos/memoSummary"

import { DayHeader } from "./DayHeader"
import { DayMemoRow } from "./DayMemoRow"
import { EmptyDayCard } from "./EmptyDayCard"
import { TODAY_BUTTON_CLEARANCE } from "./TodayButton"

interface DayAgendaProps {
  date: IsoDate
  /** Scrolls with the list. */
  header: ReactNode
}

export function DayAgenda({ date, header }: DayAgendaProps) {
  const openTemplatePicker = useOpenTemplatePicker()
  const query = useDayMemos(date, useDeferredMemoFilter())
  // A grid in the header must not move under the finger that selects a day in it.
  const listProps = usePagedListProps<MemoSummary>(query, header ? null : date)
  const memos = query.data ?? []

  return (
    <FlashList
      {...listProps}
      data={memos}
      keyExtractor={memo => String(memo.key)}
      contentContainerStyle={{ paddingBottom: TODAY_BUTTON_CLEARANCE }}
      ListHeaderComponent={
        <>
          {header}
          <DayHeader date={date} />
        </>
      }
      ListEmptyComponent={
        query.error ? (
          <QueryErrorBanner query={query} className="mx-4" />
        ) : (
          <QueryBoundary query={query}>
            {() => <EmptyDayCard onCreateMemo={() => openTemplatePicker(date)} />}
          </QueryBoundary>
        )
      }
      ListFooterComponent={<DayReminders date={date} />}
      renderItem={({ item, index }) => (
        <GroupedListItem isFirstInGroup={index === 0} isLastInGroup={index === memos.length - 1}>
          <DayMemoRow memo={item} />
        </GroupedListItem>
      )}
    />
  )
}
