import { Circle, G, Text as SvgText } from "react-native-svg"

import type { MapLabel } from "@/lib/map/labelLayout"
import { MAP_COLORS_BY_SCHEME } from "@/lib/theme/mapColors"
import { useActiveScheme, useThemeColors } from "@/lib/theme/useThemeColors"

const BASELINE_OFFSET = 4
const FONTS_BY_KIND = {
  caption: { fontSize: 12, fontWeight: "600" },
  city: { fontSize: 12, fontWeight: "400" },
  country: { fontSize: 11, fontWeight: "600", letterSpacing: 0.4 },
}

export function BasemapLabel({ kind, text, anchor, offsetY }: MapLabel) {
  const { foreground } = useThemeColors()
  const { land, labelText } = MAP_COLORS_BY_SCHEME[useActiveScheme()]
  const textProps = {
    ...FONTS_BY_KIND[kind],
    fontFamily: "Inter",
    textAnchor: "middle" as const,
    x: anchor.x,
    y: anchor.y + offsetY + BASELINE_OFFSET,
  }
  return (
    <G>
      {kind === "city" && (
        <Circle
          cx={anchor.x}
          cy={anchor.y}
          r={3}
          fill={land}
          stroke={labelText}
          strokeWidth={1.5}
        />
      )}
      {/* A halo keeps the text legible across coasts and borders. */}
      <SvgText {...textProps} fill={land} stroke={land} strokeWidth={3} strokeLinejoin="round">
        {text}
      </SvgText>
      <SvgText {...textProps} fill={kind === "country" ? labelText : foreground}>
        {text}
      </SvgText>
    </G>
  )
}
