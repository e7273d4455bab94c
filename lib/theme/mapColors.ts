import type { ColorScheme } from "./colors"

const LIGHT_MAP_COLORS = {
  water: "#b7d8f1",
  land: "#f3f0e7",
  border: "#c6bfae",
  graticule: "#1b1b200f",
  labelText: "#625e55",
}

/** The colors of the offline map. */
export const MAP_COLORS_BY_SCHEME: Record<ColorScheme, typeof LIGHT_MAP_COLORS> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    water: "#131f30",
    land: "#353943",
    border: "#5d6270",
    graticule: "#f6f6f810",
    labelText: "#b0b2bd",
  },
}
