import type { ReactElement } from "react"
import { View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { WeekdayHeader } from "@/components/periods/WeekdayHeader"
import { Card } from "@/components/ui/Card"
import { mergeClassNames } from "@/components/ui/classNames"
import { useIsTablet } from "@/components/ui/useIsTablet"
import { getPagePeriod, listGridRows, type CalendarPage } from "@/lib/calendar/calendarGrid"
import type { IsoDate } from "@/lib/dates/isoDate"
import { isInPeriod } from "@/lib/dates/period"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { isFilterActive } from "@/lib/filter/memoFilter"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"

import { DayCell, type DayCellSize } from "./DayCell"
import { NoMatchesBanner } from "./NoMatchesBanner"
import { SwipeArea } from "./SwipeArea"
import { useCalendarGrid } from "./useCalendarGrid"

/** In a shorter window, regular rows would push the selected day's memos out of view. */
const MIN_REGULAR_WINDOW_HEIGHT = 750

interface CalendarCardProps {
  page: CalendarPage
  header: ReactElement | null
  onSelectDate: (date: IsoDate) => void
  onSwipe: (pageOffset: number) => void
}

function useDayCellSize(): DayCellSize {
  const { height } = useSafeAreaFrame()
  if (useIsTablet()) return "large"
  return height < MIN_REGULAR_WINDOW_HEIGHT ? "compact" : "regular"
}

export function CalendarCard({ page, header, onSelectDate, onSwipe }: CalendarCardProps) {
  const today = useCurrentDate()
  const cellSize = useDayCellSize()
  const filter = useDeferredMemoFilter()
  const { gridPage, markersQuery } = useCalendarGrid(page)
  const markersByDate = markersQuery.data
  const period = getPagePeriod(page)
  const rows = listGridRows(gridPage)
  const highlightedRow = gridPage.unit !== page.unit && rows.find(row => row.includes(page.date))
  const isPeriodEmpty =
    markersByDate && !Object.keys(markersByDate).some(date => isInPeriod(date, period))

  return (
    <View className={mergeClassNames("gap-2 px-4", header && "pt-2")}>
      <Card className="p-2">
        {header}
        <WeekdayHeader firstWeekday={page.weekStart} />
        <SwipeArea onSwipe={onSwipe}>
          {rows.map(dates => (
            <View
              key={`${period.startDate} ${dates[0]}`}
              className={mergeClassNames(
                "flex-row",
                dates === highlightedRow && "rounded-control bg-field",
              )}
            >
              {dates.map(date => (
                <DayCell
                  key={date}
                  date={date}
                  marker={markersByDate?.[date]}
                  size={cellSize}
                  isSelected={date === page.date}
                  isToday={date === today}
                  isOutsidePeriod={!isInPeriod(date, period)}
                  onSelect={onSelectDate}
                />
              ))}
            </View>
          ))}
        </SwipeArea>
      </Card>
      {isPeriodEmpty && isFilterActive(filter) && (
        <NoMatchesBanner unit={page.unit} onSelectDate={onSelectDate} />
      )}
    </View>
  )
}
