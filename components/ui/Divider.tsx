import { View } from "react-native"

interface DividerProps {
  /** The distance from the leading edge, which aligns the line with a row's text. */
  inset?: number
}

export function Divider({ inset = 14 }: DividerProps) {
  return <View className="h-px bg-border" style={{ marginStart: inset }} />
}
