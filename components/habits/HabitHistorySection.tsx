import { useState } from "react"
import { useTranslation } from "react-i18next"

import { PeriodNavigator } from "@/components/periods/PeriodNavigator"
import { Card } from "@/components/ui/Card"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { formatEpochDay } from "@/lib/dates/epochDay"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useCurrentDate } from "@/lib/dates/todayContext"
import type { HabitHistory } from "@/lib/habits/habitHistory"
import type { Memo } from "@/lib/memos/memoRepository"

import { HistoryGrid } from "./HistoryGrid"
import { useMarkHabit } from "./useMarkHabit"

export function HabitHistorySection({ memo, history }: { memo: Memo; history: HabitHistory }) {
  const { t } = useTranslation()
  const today = useCurrentDate()
  const markHabit = useMarkHabit()
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null)
  const date = selectedDate ?? today

  return (
    <>
      <SectionHeader title={t("habits.history")} detail={t("habits.historyHint")} />
      <Card className="px-1.5 pt-1 pb-2">
        <PeriodNavigator unit="month" date={date} onChangeDate={setSelectedDate} />
        <HistoryGrid
          history={history}
          date={date}
          onToggleDay={({ day, status }) =>
            markHabit({ memo, date: formatEpochDay(day), isDone: status !== "done" })
          }
        />
      </Card>
    </>
  )
}
