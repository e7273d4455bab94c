import { View } from "react-native"

const MIN_BAR_HEIGHT = 4
const MAX_BAR_HEIGHT = 64

/** `levels` run from 0 to 1. */
export function LevelMeter({ levels, isPaused }: { levels: number[]; isPaused: boolean }) {
  return (
    <View
      aria-hidden
      className="w-full flex-row items-center justify-between"
      style={{ height: MAX_BAR_HEIGHT, opacity: isPaused ? 0.35 : 1 }}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          className="w-1 rounded-full bg-violet-solid"
          style={{ height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }}
        />
      ))}
    </View>
  )
}
