import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native"

import type { ColorToken } from "@/lib/theme/colors"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { mergeClassNames } from "./classNames"

export const TEXT_VARIANT_CLASS_NAMES = {
  display: "font-sans text-display font-bold tracking-[-0.7px]",
  title: "font-sans text-title font-bold tracking-[-0.5px]",
  heading: "font-sans text-heading font-bold tracking-[-0.3px]",
  body: "font-sans text-body font-normal",
  label: "font-sans text-label font-normal",
  caption: "font-sans text-caption font-normal",
}

const WEIGHT_CLASS_NAMES = { normal: "font-normal", semibold: "font-semibold", bold: "font-bold" }
const TABULAR_STYLE: TextStyle = { fontVariant: ["tabular-nums"] }

export type TextVariant = keyof typeof TEXT_VARIANT_CLASS_NAMES

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  weight?: keyof typeof WEIGHT_CLASS_NAMES
  color?: ColorToken
  /** Gives all digits the same width, for amounts and counters. */
  isTabular?: boolean
}

export function Text({
  variant = "body",
  weight,
  color = "foreground",
  isTabular,
  className,
  style,
  ...props
}: TextProps) {
  const colors = useThemeColors()
  return (
    <NativeText
      {...props}
      className={mergeClassNames(
        TEXT_VARIANT_CLASS_NAMES[variant],
        weight && WEIGHT_CLASS_NAMES[weight],
        className,
      )}
      style={[{ color: colors[color] }, isTabular && TABULAR_STYLE, style]}
    />
  )
}
