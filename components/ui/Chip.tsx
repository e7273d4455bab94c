import type { ColorToken } from "@/lib/theme/colors"
import type { Hue } from "@/lib/theme/hues"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { mergeClassNames } from "./classNames"
import { Icon, type IconComponent } from "./Icon"
import { useNestedSurface, type Surface } from "./surface"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

interface ChipAppearance {
  hue?: Hue
  isSelected?: boolean
  /** Dims a chip that only offers to add something. */
  isPlaceholder?: boolean
}

interface ChipProps
  extends ChipAppearance, Pick<TouchableProps, "role" | "aria-label" | "className" | "disabled"> {
  label: string
  icon?: IconComponent
  trailingIcon?: IconComponent
  onPress: () => void
}

function getChipColors(
  { hue, isSelected, isPlaceholder }: ChipAppearance,
  surface: Surface,
): { fill: ColorToken; text: ColorToken } {
  if (isSelected) return { fill: "foreground", text: "card" }
  if (hue) return { fill: `${hue}-tint`, text: `${hue}-text` }
  return { fill: surface, text: isPlaceholder ? "secondary" : "foreground" }
}

export function Chip({
  label,
  icon,
  trailingIcon,
  hue,
  isSelected,
  isPlaceholder,
  className,
  onPress,
  ...props
}: ChipProps) {
  const colors = useThemeColors()
  const { fill, text } = getChipColors({ hue, isSelected, isPlaceholder }, useNestedSurface())
  const isCheckable = props.role === "checkbox" || props.role === "radio"
  return (
    <Touchable
      aria-label={label}
      aria-checked={isCheckable ? isSelected === true : undefined}
      {...props}
      hitSlop={4}
      onPress={() => onPress()}
      className={mergeClassNames(
        "min-h-9 max-w-full min-w-9 flex-row items-center justify-center gap-1.5 rounded-full px-3 py-1",
        className,
      )}
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon icon={icon} size={16} color={text} />}
      <Text variant="label" weight="semibold" color={text} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={text} />}
    </Touchable>
  )
}
