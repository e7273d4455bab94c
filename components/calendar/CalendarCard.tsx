import { useAtomValue } from "jotai"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PeriodNavigator } from "@/components/periods/PeriodNavigator"
import { Banner } from "@/components/ui/Banner"
import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"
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
import { useFormatter } from "@/lib/i18n/formatterContext"

import { DayCell, MAX_GRID_TEXT_SCALE } from "./DayCell"
import { NoMatchesBanner } from "./NoMatchesBanner"
import { SwipeArea } from "./SwipeArea"

interface CalendarCardProps {
  page: CalendarPage
  onSelectDate: (date: IsoDate) => void
  onChangeUnit: (unit: CalendarUnit) => void
}

function WeekdayRow({ dates }: { dates: IsoDate[] }) {
  const { formatDate } = useFormatter()
  return (
    <View aria-hidden className="flex-row py-1.5">
      {dates.map(date => (
        <Text
          key={date}
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
          className="flex-1 text-center"
        >
          {formatDate(date, "weekdayNarrow")}
        </Text>
      ))}
    </View>
  )
}

export function CalendarCard({ page, onSelectDate, onChangeUnit }: CalendarCardProps) {
  const { t } = useTranslation()
  const today = useCurrentDate()
  const filter = useAtomValue(memoFilterAtom)
  const markersQuery = useDayMarkers(getGridPeriod(page), filter)
  const markersByDate = markersQuery.data
  const period = getPagePeriod(page)
  const rows = listGridRows(page)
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
        <WeekdayRow dates={rows[0] ?? []} />
        <SwipeArea onSwipe={changePage}>
          {rows.map(dates => (
            <View key={`${period.startDate} ${dates[0]}`} className="flex-row">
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
      {markersQuery.isError && (
        <Banner
          isError
          icon={CircleAlert}
          message={t("common.loadFailed")}
          action={{ label: t("common.retry"), onPress: () => void markersQuery.refetch() }}
        />
      )}
      {isPeriodEmpty && isFilterActive(filter) && (
        <NoMatchesBanner unit={page.unit} onSelectDate={onSelectDate} />
      )}
    </View>
  )
}
