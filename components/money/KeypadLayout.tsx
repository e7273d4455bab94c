import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import { getCurrency } from "@/lib/money/currencies"

import { Keypad } from "./Keypad"
import type { useAmountForm } from "./useAmountForm"

/** In a shorter window, a form fits without scrolling only with narrow gaps. */
const MIN_HEIGHT_FOR_WIDE_GAPS = 600

interface KeypadLayoutProps extends PropsWithChildren {
  form: ReturnType<typeof useAmountForm>
}

/** Shows the keypad of `form` below `children`, or beside them in a short window. */
export function KeypadLayout({ form, children }: KeypadLayoutProps) {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  const { height } = useSafeAreaFrame()
  const isSideBySide = useIsShortWindow()
  const gapStyle = { rowGap: height < MIN_HEIGHT_FOR_WIDE_GAPS ? 8 : 12 }

  return (
    <View className={isSideBySide ? "flex-row items-center gap-x-4" : undefined} style={gapStyle}>
      <View
        className={isSideBySide ? "-ml-4 flex-1 overflow-hidden pl-4" : undefined}
        style={gapStyle}
      >
        {children}
      </View>
      {!isKeyboardVisible && (
        <View className={isSideBySide ? "w-2/5" : undefined}>
          <Keypad
            allowsDecimals={getCurrency(form.values.currency).exponent > 0}
            onPressKey={form.pressKey}
            onClear={() => form.updateValues({ decimalText: "" })}
          />
        </View>
      )}
    </View>
  )
}
