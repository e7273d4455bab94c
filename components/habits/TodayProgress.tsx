import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg, { Circle } from "react-native-svg"

import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { calculateProgress } from "@/lib/habits/habitList"
import type { HabitSummary } from "@/lib/habits/habitRepository"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useThemeColors } from "@/lib/theme/useThemeColors"

const RING_SIZE = 56
const STROKE_WIDTH = 8
const CENTER = RING_SIZE / 2
const RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" }

function ProgressRing({ fraction }: { fraction: number }) {
  const colors = useThemeColors()
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors["violet-tint"]} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors["violet-solid"]}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {fraction === 1 && (
        <View className="absolute">
          <Icon icon={Check} strokeWidth={3} color="violet-solid" />
        </View>
      )}
    </View>
  )
}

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
