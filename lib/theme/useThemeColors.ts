import { useUniwind } from "uniwind"

import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from "./colors"

export function useActiveScheme(): ColorScheme {
  return useUniwind().theme === "dark" ? "dark" : "light"
}

/** Returns the color values for props that take no class name, such as icon and SVG colors. */
export function useThemeColors(): ThemeColors {
  return COLORS_BY_SCHEME[useActiveScheme()]
}
