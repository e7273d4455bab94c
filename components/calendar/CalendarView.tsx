import { useAtom } from "jotai"
import { View } from "react-native"

import { SplitLayout } from "@/components/ui/SplitLayout"
import { getPagePeriod } from "@/lib/calendar/calendarGrid"
import { calendarDateAtom, calendarUnitAtom } from "@/lib/calendar/calendarState"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useSelectedDate } from "@/lib/dates/useSelectedDate"
import { useSettings } from "@/lib/settings/settingsQueries"

import { CalendarCard } from "./CalendarCard"
import { DayAgenda } from "./DayAgenda"
import { TodayButton } from "./TodayButton"
import { WeekAgenda } from "./WeekAgenda"

export function CalendarView() {
  const today = useCurrentDate()
  const { weekStart } = useSettings()
  const [unit, setUnit] = useAtom(calendarUnitAtom)
  const [date, selectDate] = useSelectedDate(calendarDateAtom)
  const page = { date, unit, weekStart }

  function openDay(openedDate: IsoDate): void {
    selectDate(openedDate)
    setUnit("month")
  }

  return (
    <View className="flex-1">
      <SplitLayout
        overview={<CalendarCard page={page} onSelectDate={selectDate} onChangeUnit={setUnit} />}
        renderList={inlineCalendar =>
          unit === "month" ? (
            <DayAgenda date={date} header={inlineCalendar} />
          ) : (
            <>
              {inlineCalendar && <View className="pb-1">{inlineCalendar}</View>}
              <WeekAgenda week={getPagePeriod(page)} selectedDate={date} onOpenDay={openDay} />
            </>
          )
        }
      />
      {date !== today && <TodayButton onPress={() => selectDate(today)} />}
    </View>
  )
}
