import { useAtomValue } from "jotai"
import { View } from "react-native"

import { PeriodNavigator } from "@/components/periods/PeriodNavigator"
import { WeekdayHeader } from "@/components/periods/WeekdayHeader"
import { Card } from "@/components/ui/Card"
import { mergeClassNames } from "@/components/ui/classNames"
import { QueryErrorBanner } from "@/components/ui/QueryErrorBanner"
import { useIsTablet } from "@/components/ui/useIsTablet"
import {
  CALENDAR_UNITS,
  getAdjacentPageDate,
  getGridPeriod,
  getPagePeriod,
  listGridRows,
  type CalendarPage,
  type CalendarUnit,
} from "@/lib/calendar/calendarGrid"
import { useDayMarkers } from "@/lib/calendar/calendarQueries"
import type { IsoDate } from "@/lib/dates/isoDate"
import { isInPeriod } from "@/lib/dates/period"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { memoFilterAtom } from "@/lib/filter/filterState"
import { isFilterActive } from "@/lib/filter/memoFilter"

import { DayCell } from "./DayCell"
import { NoMatchesBanner } from "./NoMatchesBanner"
import { SwipeArea } from "./SwipeArea"

interface CalendarCardProps {
  page: CalendarPage
  onSelectDate: (date: IsoDate) => void
  onChangeUnit: (unit: CalendarUnit) => void
}

export function CalendarCard({ page, onSelectDate, onChangeUnit }: CalendarCardProps) {
  const today = useCurrentDate()
  const filter = useAtomValue(memoFilterAtom)
  // A tablet has room to show a week inside its month.
  const gridPage: CalendarPage = useIsTablet() ? { ...page, unit: "month" } : page
  const markersQuery = useDayMarkers(getGridPeriod(gridPage), filter)
  const markersByDate = markersQuery.data
  const period = getPagePeriod(page)
  const rows = listGridRows(gridPage)
  const highlightedRow = gridPage.unit !== page.unit && rows.find(row => row.includes(page.date))
  const isPeriodEmpty =
    markersByDate && !Object.keys(markersByDate).some(date => isInPeriod(date, period))
  const changePage = (pageOffset: number): void =>
    onSelectDate(getAdjacentPageDate(page, pageOffset, today))

  return (
    <View className="gap-2 px-4 pt-2">
      <Card className="p-2">
        <PeriodNavigator
          date={page.date}
          unit={page.unit}
          unitControl={{ units: CALENDAR_UNITS, onChange: onChangeUnit }}
          onStep={changePage}
          onChangeDate={onSelectDate}
        />
        <WeekdayHeader firstWeekday={page.weekStart} />
        <SwipeArea onSwipe={changePage}>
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
      <QueryErrorBanner query={markersQuery} />
      {isPeriodEmpty && isFilterActive(filter) && (
        <NoMatchesBanner unit={page.unit} onSelectDate={onSelectDate} />
      )}
    </View>
  )
}
