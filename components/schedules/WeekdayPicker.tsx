import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MAX_GRID_TEXT_SCALE } from "@/components/periods/WeekdayHeader"
import { mergeClassNames } from "@/components/ui/classNames"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { listWeekdays } from "@/lib/dates/epochDay"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useSettings } from "@/lib/settings/settingsQueries"

interface WeekdayPickerProps {
  weekdays: number[]
  onChange: (weekdays: number[]) => void
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const { t } = useTranslation()
  const { formatWeekday } = useFormatter()
  const { weekStart } = useSettings()

  function toggleWeekday(weekday: number): void {
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday].sort((left, right) => left - right),
    )
  }

  return (
    <View role="group" aria-label={t("reminders.fields.weekdays")} className="flex-row">
      {listWeekdays(weekStart).map(weekday => {
        const isChecked = weekdays.includes(weekday)
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday)}
            aria-checked={isChecked}
            onPress={() => toggleWeekday(weekday)}
            className="flex-1 items-center py-1"
          >
            <View
              className={mergeClassNames(
                "size-9 items-center justify-center rounded-full",
                isChecked ? "bg-foreground" : "bg-field",
              )}
            >
              <Text
                variant="label"
                weight="semibold"
                color={isChecked ? "card" : "foreground"}
                maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
              >
                {formatWeekday(weekday, "weekdayNarrow")}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
