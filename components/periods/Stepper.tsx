import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { View } from "react-native"

import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"

const TITLE_CLASS_NAME = "min-h-11 flex-1 flex-row items-center justify-center gap-1"

interface StepperProps {
  title: string
  previousLabel: string
  nextLabel: string
  /** Makes the title a button. */
  titleAction?: { hint: string; onPress: () => void }
  onStep: (offset: number) => void
}

export function Stepper({ title, previousLabel, nextLabel, titleAction, onStep }: StepperProps) {
  const titleText = (
    <Text
      aria-live="polite"
      weight="semibold"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      className="shrink"
    >
      {title}
    </Text>
  )
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        color="secondary"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      {titleAction ? (
        <Touchable
          accessibilityHint={titleAction.hint}
          onPress={() => titleAction.onPress()}
          className={TITLE_CLASS_NAME}
        >
          {titleText}
          <Icon icon={ChevronDown} size={16} color="secondary" />
        </Touchable>
      ) : (
        <View className={TITLE_CLASS_NAME}>{titleText}</View>
      )}
      <IconButton
        icon={ChevronRight}
        color="secondary"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  )
}
