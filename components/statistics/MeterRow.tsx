import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"

import { IconTile, type IconAppearance } from "@/components/ui/IconTile"
import { Touchable } from "@/components/ui/Touchable"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { toPercentage } from "./percentage"

const LINE_CLASS_NAME = "flex-row flex-wrap items-center justify-between gap-x-2"

interface MeterRowProps extends PropsWithChildren {
  label: string
  appearance: IconAppearance
  /** The filled part of the meter. A value above 1 fills it. */
  ratio: number
  footer?: ReactNode
  onPress: () => void
}

/** A row with an icon, `children` as its first line, and a horizontal meter below them. */
export function MeterRow({ label, appearance, ratio, footer, onPress, children }: MeterRowProps) {
  const backgroundColor = useThemeColors()[`${appearance.hue}-solid`]
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <IconTile isRound {...appearance} />
      <View className="flex-1 gap-1.5">
        <View className={LINE_CLASS_NAME}>{children}</View>
        <View className="h-1.5 rounded-full bg-muted">
          {ratio > 0 && (
            <View
              className="h-full min-w-1.5 rounded-full"
              style={{ width: toPercentage(Math.min(1, ratio)), backgroundColor }}
            />
          )}
        </View>
        {footer ? <View className={LINE_CLASS_NAME}>{footer}</View> : null}
      </View>
    </Touchable>
  )
}
