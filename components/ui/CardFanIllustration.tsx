import { View } from "react-native"

import { IconTile, type IconAppearance } from "./IconTile"

interface CardFanIllustrationProps {
  center: IconAppearance
  left?: IconAppearance
  right?: IconAppearance
}

function IllustrationCard({ appearance, side }: { appearance?: IconAppearance; side: -1 | 0 | 1 }) {
  return (
    <View
      className="absolute h-30 w-23 gap-1.5 rounded-card border border-border bg-card p-3 shadow-lg dark:border-thumb dark:bg-field"
      style={{
        transform: [
          { translateX: side * 52 },
          { translateY: Math.abs(side) * 13 },
          { rotate: `${side * 14}deg` },
        ],
      }}
    >
      <View className={side === 1 ? "h-11 items-end" : "h-11"}>
        {appearance && <IconTile {...appearance} />}
      </View>
      <View className="h-1.5 rounded-full bg-muted dark:bg-thumb" />
      <View className="h-1.5 rounded-full bg-muted dark:bg-thumb" />
      <View className="h-1.5 w-2/3 rounded-full bg-muted dark:bg-thumb" />
    </View>
  )
}

/** Three fanned cards, after the app icon. */
export function CardFanIllustration({ center, left, right }: CardFanIllustrationProps) {
  return (
    <View aria-hidden className="h-40 w-56 items-center">
      <IllustrationCard appearance={left} side={-1} />
      <IllustrationCard appearance={right} side={1} />
      <IllustrationCard appearance={center} side={0} />
    </View>
  )
}
