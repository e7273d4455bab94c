import type { ColorToken } from "@/lib/theme/colors"

import { mergeClassNames } from "./classNames"
import { Icon, type IconComponent } from "./Icon"
import { SURFACE_CLASS_NAMES, useNestedSurface } from "./surface"
import { Touchable } from "./Touchable"

interface IconButtonProps {
  icon: IconComponent
  label: string
  color?: ColorToken
  hasBackground?: boolean
  /** Tints the button while the state that it controls is on. */
  isActive?: boolean
  disabled?: boolean
  className?: string
  onPress: () => void
}

export function IconButton({
  icon,
  label,
  color,
  hasBackground,
  isActive,
  disabled,
  className,
  onPress,
}: IconButtonProps) {
  const surface = useNestedSurface()
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        "size-11 items-center justify-center rounded-control",
        hasBackground && SURFACE_CLASS_NAMES[surface],
        isActive && "bg-brand-tint",
        className,
      )}
    >
      <Icon icon={icon} color={isActive ? "brand-text" : color} />
    </Touchable>
  )
}
