import type { ColorToken } from "@/lib/theme/colors"

import { mergeClassNames } from "./classNames"
import { Icon, type IconComponent } from "./Icon"
import { RaisedTouchable } from "./RaisedTouchable"
import { Text } from "./Text"
import { Touchable } from "./Touchable"
import { useIsNarrowWindow } from "./useIsNarrowWindow"

const VARIANTS = {
  primary: { fillClassName: "bg-brand", color: "on-brand" },
  secondary: { fillClassName: "bg-muted", color: "foreground" },
  inverse: { fillClassName: "bg-foreground", color: "card" },
  destructive: { fillClassName: "bg-red-tint", color: "red-text" },
  plain: { fillClassName: "bg-transparent", color: "foreground" },
} satisfies Record<string, { fillClassName: string; color: ColorToken }>

interface ButtonProps {
  label: string
  "aria-label"?: string
  icon?: IconComponent
  variant?: keyof typeof VARIANTS
  isCompact?: boolean
  maxFontScale?: number
  disabled?: boolean
  className?: string
  onPress: () => void
}

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  maxFontScale,
  className,
  onPress,
  ...props
}: ButtonProps) {
  const { fillClassName, color } = VARIANTS[variant]
  const paddingClassName = useIsNarrowWindow() ? "px-2.5" : "px-4"
  const touchableProps = { "aria-label": label, ...props, onPress: () => onPress() }
  const faceClassName = mergeClassNames(
    "max-w-full min-w-11 flex-row items-center justify-center gap-2 rounded-control py-2",
    isCompact ? "px-3.5" : paddingClassName,
    fillClassName,
  )
  const content = (
    <>
      {icon && <Icon icon={icon} size={isCompact ? 18 : 20} color={color} />}
      <Text
        variant={isCompact ? "label" : "body"}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        numberOfLines={3}
        className="min-w-0 shrink text-center"
      >
        {label}
      </Text>
    </>
  )

  return variant === "primary" ? (
    <RaisedTouchable
      {...touchableProps}
      className={mergeClassNames("max-w-full", className)}
      faceClassName={mergeClassNames(faceClassName, isCompact ? "min-h-10" : "min-h-12")}
    >
      {content}
    </RaisedTouchable>
  ) : (
    <Touchable
      {...touchableProps}
      className={mergeClassNames(faceClassName, isCompact ? "min-h-11" : "min-h-13", className)}
    >
      {content}
    </Touchable>
  )
}
