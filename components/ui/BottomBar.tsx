import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import type { ColorToken } from "@/lib/theme/colors"

import { mergeClassNames } from "./classNames"
import { Icon, type IconComponent } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"
import { useIsShortWindow } from "./useIsShortWindow"

/** Five labels must fit side by side, as in the system's own tab bars. */
const MAX_LABEL_SCALE = 1.2

export function BottomBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets()
  const isShortWindow = useIsShortWindow()
  return (
    <View
      className="items-center border-t border-border bg-card"
      style={{
        paddingBottom: Math.max(insets.bottom - 6, 4),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View
        className={mergeClassNames(
          "w-full flex-row",
          isShortWindow ? "max-w-readable items-center" : "max-w-140 items-start",
        )}
      >
        {children}
      </View>
    </View>
  )
}

interface BottomBarItemProps {
  icon: IconComponent
  label: string
  color?: ColorToken
  isSelected?: boolean
  disabled?: boolean
  onPress: () => void
}

export function BottomBarItem({
  icon,
  label,
  color,
  isSelected,
  disabled,
  onPress,
}: BottomBarItemProps) {
  const isShortWindow = useIsShortWindow()
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        "flex-1 items-center px-0.5",
        isShortWindow ? "min-h-11 flex-row justify-center gap-1.5" : "min-h-14 gap-0.5 pt-2",
      )}
    >
      <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.3 : 1.9} />
      <Text
        variant="caption"
        color={color}
        weight={isSelected ? "semibold" : "normal"}
        numberOfLines={2}
        className="shrink text-center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  )
}
