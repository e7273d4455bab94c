/** The hues that tags and categories cycle through. Red is reserved for errors and deletion. */
const ACCENT_HUES = ["teal", "orange", "blue", "violet", "pink", "green"] as const

export type Hue = (typeof ACCENT_HUES)[number] | "red"

export function getHueByIndex(index: number): Hue {
  return ACCENT_HUES[index % ACCENT_HUES.length] ?? "teal"
}
