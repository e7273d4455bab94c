import { useAtom } from "jotai"
import { View } from "react-native"

import { SplitLayout } from "@/components/layout/SplitLayout"
import { usePaneLayout } from "@/components/layout/usePaneLayout"
import { PeriodNavigator } from "@/components/periods/PeriodNavigator"
import { QueryErrorState } from "@/components/ui/QueryErrorState"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import { CALENDAR_UNITS, getAdjacentPageDate, getPagePeriod } from "@/lib/calendar/calendarGrid"
import { calendarDateAtom, calendarUnitAtom } from "@/lib/calendar/calendarState"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useSelectedDate } from "@/lib/dates/useSelectedDate"
import { useSettings } from "@/lib/settings/settingsQueries"

import { CalendarCard } from "./CalendarCard"
import { DayAgenda } from "./DayAgenda"
import { TodayButton } from "./TodayButton"
import { useCalendarGrid } from "./useCalendarGrid"
import { WeekAgenda } from "./WeekAgenda"

export function CalendarView() {
  const today = useCurrentDate()
  const { weekStart } = useSettings()
  const [unit, setUnit] = useAtom(calendarUnitAtom)
  const [date, selectDate] = useSelectedDate(calendarDateAtom)
  const { isSplit } = usePaneLayout()
  const isLargeText = useIsLargeText()
  // On a phone in landscape, a month needs the whole height of its pane.
  const isNavigatorAboveAgenda = useIsShortWindow() && isSplit && !isLargeText
  const page = { date, unit, weekStart }
  const { markersQuery } = useCalendarGrid(page)

  function changePage(pageOffset: number): void {
    selectDate(getAdjacentPageDate(page, pageOffset, today))
  }

  function openDay(openedDate: IsoDate): void {
    selectDate(openedDate)
    setUnit("month")
  }

  if (markersQuery.error) return <QueryErrorState query={markersQuery} />

  const periodNavigator = (
    <PeriodNavigator
      date={date}
      unit={unit}
      unitControl={{ units: CALENDAR_UNITS, onChange: setUnit }}
      onStep={changePage}
      onChangeDate={selectDate}
    />
  )

  return (
    <View className="flex-1">
      <SplitLayout
        overview={
          <CalendarCard
            page={page}
            header={isNavigatorAboveAgenda ? null : periodNavigator}
            onSelectDate={selectDate}
            onSwipe={changePage}
          />
        }
        renderList={inlineCalendar => (
          <>
            {isNavigatorAboveAgenda && <View className="px-4">{periodNavigator}</View>}
            {unit === "month" ? (
              <DayAgenda date={date} header={inlineCalendar} />
            ) : (
              <>
                {inlineCalendar && <View className="pb-1">{inlineCalendar}</View>}
                <WeekAgenda week={getPagePeriod(page)} selectedDate={date} onOpenDay={openDay} />
              </>
            )}
          </>
        )}
      />
      {date !== today && <TodayButton onPress={() => selectDate(today)} />}
    </View>
  )
}
