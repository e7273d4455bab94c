import Delete from "lucide-react-native/icons/delete"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { MAX_TITLE_FONT_SCALE } from "@/components/ui/fontScale"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { KeypadKey } from "@/lib/money/keypad"

const KEY_ROWS: KeypadKey[][] = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["decimal", "0", "backspace"],
]

/** In a shorter window, the keys shrink to the smallest touch target. */
const MIN_HEIGHT_FOR_TALL_KEYS = 740

interface KeypadProps {
  allowsDecimals: boolean
  onPressKey: (key: KeypadKey) => void
  onClear: () => void
}

export function Keypad({ allowsDecimals, onPressKey, onClear }: KeypadProps) {
  const { t } = useTranslation()
  const { decimalSeparator } = useFormatter().deviceLocale
  const minHeight = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_TALL_KEYS ? 56 : 44

  return (
    <View>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {keys.map(key => {
            const isBackspace = key === "backspace"
            const character = key === "decimal" ? decimalSeparator : key
            return (
              <Touchable
                key={key}
                aria-label={isBackspace ? t("money.backspace") : character}
                disabled={key === "decimal" && !allowsDecimals}
                onPress={() => onPressKey(key)}
                onLongPress={isBackspace ? onClear : undefined}
                className="flex-1 items-center justify-center rounded-control active:bg-field"
                style={{ minHeight }}
              >
                {isBackspace ? (
                  <Icon icon={Delete} size={24} />
                ) : (
                  <Text
                    variant="title"
                    weight="normal"
                    maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                  >
                    {character}
                  </Text>
                )}
              </Touchable>
            )
          })}
        </View>
      ))}
    </View>
  )
}
