import { useEffect, useRef, type ComponentRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { useAgendaDays } from "@/lib/calendar/calendarQueries"
import type { AgendaDay } from "@/lib/calendar/calendarRepository"
import type { IsoDate } from "@/lib/dates/isoDate"
import type { Period } from "@/lib/dates/period"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"

import { DayHeader } from "./DayHeader"
import { DayMemoRow } from "./DayMemoRow"
import { EmptyDayCard } from "./EmptyDayCard"
import { TODAY_BUTTON_CLEARANCE } from "./TodayButton"

interface AgendaProps {
  selectedDate: IsoDate
  onOpenDay: (date: IsoDate) => void
}

function DayMemos({ day, onShowAll }: { day: AgendaDay; onShowAll: () => void }) {
  const { t } = useTranslation()
  if (day.memos.length === 0) return <EmptyDayCard />
  return (
    <ListGroup hasIconRows className="mx-4">
      {day.memos.map(memo => (
        <DayMemoRow key={memo.key} memo={memo} />
      ))}
      {day.memoCount > day.memos.length && (
        <ListRow
          hasChevron
          title={t("calendar.showAllMemos", { count: day.memoCount })}
          onPress={onShowAll}
        />
      )}
    </ListGroup>
  )
}

/** Starts at the first day, and scrolls to `selectedDate` when that changes. */
function AgendaDayList({ days, selectedDate, onOpenDay }: AgendaProps & { days: AgendaDay[] }) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const offsetsByDateRef = useRef(new Map<IsoDate, number>())

  useEffect(() => {
    const offset = offsetsByDateRef.current.get(selectedDate)
    if (offset !== undefined) scrollRef.current?.scrollTo({ y: offset })
  }, [selectedDate])

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={{ paddingBottom: TODAY_BUTTON_CLEARANCE }}>
      {days.map(day => (
        <View
          key={day.date}
          onLayout={event => offsetsByDateRef.current.set(day.date, event.nativeEvent.layout.y)}
        >
          <DayHeader date={day.date} />
          <DayMemos day={day} onShowAll={() => onOpenDay(day.date)} />
        </View>
      ))}
    </ScrollView>
  )
}

export function WeekAgenda({ week, ...props }: AgendaProps & { week: Period }) {
  const query = useAgendaDays(week, useDeferredMemoFilter())
  return (
    <QueryBoundary query={query}>
      {days => <AgendaDayList key={days[0]?.date} {...props} days={days} />}
    </QueryBoundary>
  )
}
