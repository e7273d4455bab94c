import type { ColorToken } from "@/lib/theme/colors"

import type { LabeledAction } from "./labeledAction"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface InlineActionProps extends LabeledAction {
  color?: ColorToken
  maxFontScale?: number
}

/** The underlined action that follows a notice. */
export function InlineAction({ label, color, maxFontScale, onPress }: InlineActionProps) {
  return (
    <Touchable onPress={() => onPress()} className="min-h-11 max-w-full min-w-11 justify-center">
      <Text
        variant="label"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        className="underline"
      >
        {label}
      </Text>
    </Touchable>
  )
}
