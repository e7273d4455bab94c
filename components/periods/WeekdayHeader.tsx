import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { listWeekdays } from "@/lib/dates/epochDay"
import { useFormatter } from "@/lib/i18n/formatterContext"

/** Seven columns must fit side by side. */
export const MAX_GRID_TEXT_SCALE = 1.4

/** The initials above a grid of days. Each day's own label names its weekday to a screen reader. */
export function WeekdayHeader({ firstWeekday }: { firstWeekday: number }) {
  const { formatWeekday } = useFormatter()
  return (
    <View aria-hidden className="flex-row py-1.5">
      {listWeekdays(firstWeekday).map(weekday => (
        <Text
          key={weekday}
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
          className="flex-1 text-center"
        >
          {formatWeekday(weekday, "weekdayNarrow")}
        </Text>
      ))}
    </View>
  )
}
