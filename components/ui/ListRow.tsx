import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "./Icon"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

const ROW_CLASS_NAME = "min-h-13 flex-row items-center gap-3 px-3.5 py-2"

interface ListRowProps extends Pick<
  TouchableProps,
  "role" | "aria-checked" | "aria-label" | "disabled"
> {
  title: string
  subtitle?: string
  /** The current value of a setting. */
  value?: string
  leading?: ReactNode
  /** Moves below the title if both do not fit in one line. */
  trailing?: ReactNode
  /** Always stays at the end of the row. */
  accessory?: ReactNode
  hasChevron?: boolean
  isEmphasized?: boolean
  isDestructive?: boolean
  onPress?: () => void
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  accessory,
  hasChevron,
  isEmphasized,
  isDestructive,
  onPress,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className={subtitle ? "grow basis-1/2 py-0.5" : "shrink"}>
          <Text
            weight={isEmphasized ? "semibold" : "normal"}
            color={isDestructive ? "red-text" : "foreground"}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="label" color="secondary" className="shrink">
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </>
  )
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      {...props}
      className={ROW_CLASS_NAME}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  )
}
