import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { Chip } from "@/components/ui/Chip"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { REPEATS, type Repeat } from "@/lib/database/schema"

/** What four segments need at 100% text size, in the language with the longest labels. */
const MIN_SEGMENTED_WINDOW_WIDTH = 320

interface RepeatPickerProps {
  repeat: Repeat
  onChange: (repeat: Repeat) => void
}

/** A segmented control, or two rows of chips where large text does not fit in one. */
export function RepeatPicker({ repeat, onChange }: RepeatPickerProps) {
  const { t } = useTranslation()
  const scaledWidth = useSafeAreaFrame().width / useWindowDimensions().fontScale
  const isSegmented = !useIsLargeText() && scaledWidth >= MIN_SEGMENTED_WINDOW_WIDTH
  const label = t("reminders.fields.repeat")
  const options = REPEATS.map(value => ({ value, label: t(`reminders.repeats.${value}`) }))

  return isSegmented ? (
    <SegmentedControl label={label} segments={options} value={repeat} onChange={onChange} />
  ) : (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === repeat}
          className="min-w-[48%] grow"
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}
