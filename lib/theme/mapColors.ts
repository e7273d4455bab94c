import type { ColorScheme } from "./colors"

const LIGHT_MAP_COLORS = {
  water: "#c3def2",
  land: "#f3f0e7",
  border: "#c6bfae",
  graticule: "#1b1b2012",
  labelText: "#625e55",
}

/** The colors of the offline map. */
export const MAP_COLORS_BY_SCHEME: Record<ColorScheme, typeof LIGHT_MAP_COLORS> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    water: "#16202e",
    land: "#30333b",
    border: "#555966",
    graticule: "#f6f6f810",
    labelText: "#b0b2bd",
  },
}
