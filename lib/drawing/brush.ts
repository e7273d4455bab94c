import { COLORS_BY_SCHEME } from "@/lib/theme/colors"

// A drawing is an image, so its colors do not follow the theme.
const { light } = COLORS_BY_SCHEME

export const CANVAS_COLOR = light.card

export const PEN_COLORS = [
  { name: "black", value: light.foreground },
  { name: "red", value: light["red-solid"] },
  { name: "orange", value: light["orange-solid"] },
  { name: "green", value: light["green-solid"] },
  { name: "teal", value: light["teal-solid"] },
  { name: "blue", value: light["blue-solid"] },
  { name: "violet", value: light["violet-solid"] },
] as const

export const PEN_WIDTHS = [
  { name: "fine", value: 2 },
  { name: "medium", value: 4 },
  { name: "thick", value: 9 },
  { name: "marker", value: 16 },
] as const

const ERASER_WIDTH_FACTOR = 4

export interface Brush {
  tool: "pen" | "eraser"
  color: string
  width: number
}

export const DEFAULT_BRUSH: Brush = {
  tool: "pen",
  color: PEN_COLORS[0].value,
  width: PEN_WIDTHS[1].value,
}

export type StrokeStyle = Pick<Brush, "color" | "width">

/** The canvas is opaque, so the eraser is a wide stroke in the canvas color. */
export function getStrokeStyle({ tool, color, width }: Brush): StrokeStyle {
  return tool === "eraser"
    ? { color: CANVAS_COLOR, width: width * ERASER_WIDTH_FACTOR }
    : { color, width }
}
