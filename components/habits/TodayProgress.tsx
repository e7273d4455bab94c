import Check from "lucide-react-native/icons/check"
import Coffee from "lucide-react-native/icons/coffee"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { usePaneLayout } from "@/components/layout/usePaneLayout"
import { Card } from "@/components/ui/Card"
import { mergeClassNames } from "@/components/ui/classNames"
import type { IconComponent } from "@/components/ui/Icon"
import { ProgressRing } from "@/components/ui/ProgressRing"
import { Text } from "@/components/ui/Text"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { calculateTodayProgress } from "@/lib/habits/habitList"
import type { HabitSummary } from "@/lib/habits/habitRepository"
import { useFormatter } from "@/lib/i18n/formatterContext"

const MIN_LARGE_PANE_WIDTH = 500

export function TodayProgress({ habits }: { habits: HabitSummary[] }) {
  const { t } = useTranslation()
  const { formatDateHeading } = useFormatter()
  const today = useCurrentDate()
  const isLargeText = useIsLargeText()
  const isLarge = usePaneLayout().paneWidth >= MIN_LARGE_PANE_WIDTH
  const { doneCount, totalCount } = calculateTodayProgress(habits)

  function describeProgress(): { title: string; icon?: IconComponent } {
    if (totalCount === 0) return { title: t("habits.nothingDue"), icon: Coffee }
    if (doneCount === totalCount) return { title: t("habits.allDone"), icon: Check }
    return { title: t("habits.progress", { doneCount, totalCount }) }
  }

  const { title, icon } = describeProgress()
  return (
    <Card
      accessible
      className={mergeClassNames("flex-row items-center", isLarge ? "gap-6 p-5" : "gap-3.5 p-4")}
    >
      <ProgressRing
        hue="violet"
        size={isLarge ? 100 : 56}
        ratio={totalCount === 0 ? 0 : doneCount / totalCount}
        icon={icon}
      />
      <View className="flex-1">
        <Text variant={isLarge ? "title" : "heading"}>{title}</Text>
        <Text variant={isLarge ? "body" : "label"} color="secondary">
          {formatDateHeading(today, isLargeText ? "monthDay" : "weekdayMonthDay")}
        </Text>
      </View>
    </Card>
  )
}
