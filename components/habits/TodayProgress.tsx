import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { calculateProgress } from "@/lib/habits/habitList"
import type { HabitSummary } from "@/lib/habits/habitRepository"
import { useFormatter } from "@/lib/i18n/formatterContext"

import { ProgressRing } from "./ProgressRing"

export function TodayProgress({ habits }: { habits: HabitSummary[] }) {
  const { t } = useTranslation()
  const { formatDateHeading } = useFormatter()
  const today = useCurrentDate()
  const { doneCount, totalCount } = calculateProgress(habits)

  function describeProgress(): string {
    if (totalCount === 0) return t("habits.nothingDue")
    if (doneCount === totalCount) return t("habits.allDone")
    return t("habits.progress", { doneCount, totalCount })
  }

  return (
    <Card accessible className="flex-row items-center gap-3.5 p-4">
      <ProgressRing fraction={totalCount === 0 ? 0 : doneCount / totalCount} />
      <View className="flex-1">
        <Text variant="heading">{describeProgress()}</Text>
        <Text variant="label" color="secondary">
          {formatDateHeading(today, "weekdayMonthDay")}
        </Text>
      </View>
    </Card>
  )
}
