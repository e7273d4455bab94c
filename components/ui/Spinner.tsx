import { ActivityIndicator, type ActivityIndicatorProps } from "react-native"

import type { ColorToken } from "@/lib/theme/colors"
import { useThemeColors } from "@/lib/theme/useThemeColors"

interface SpinnerProps extends Pick<ActivityIndicatorProps, "size" | "style"> {
  color?: ColorToken
  /** Omit it when a text beside the spinner already names the work. */
  label?: string
}

export function Spinner({ color = "secondary", label, ...props }: SpinnerProps) {
  const colors = useThemeColors()
  return (
    <ActivityIndicator
      {...props}
      aria-hidden={label === undefined}
      aria-label={label}
      color={colors[color]}
    />
  )
}
