import { View } from "react-native"

import { Text } from "./Text"

interface StatisticProps {
  label: string
  value: string
  className?: string
}

/** A number above its label. A screen reader reads both as one element. */
export function Statistic({ label, value, className }: StatisticProps) {
  return (
    <View accessible className={className}>
      <Text isTabular variant="heading">
        {value}
      </Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  )
}
