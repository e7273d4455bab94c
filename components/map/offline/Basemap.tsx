import Animated, { useAnimatedStyle } from "react-native-reanimated"
import Svg, { Path, Rect } from "react-native-svg"

import { useFormatter } from "@/lib/i18n/formatterContext"
import { createGraticulePath, createLayerPath } from "@/lib/map/basemapPaths"
import { getZoomLevel, type Camera } from "@/lib/map/camera"
import { layOutLabels } from "@/lib/map/labelLayout"
import { clampValue, type Size } from "@/lib/map/projection"
import type { MapMarker } from "@/lib/services/locationServices"
import { MAP_COLORS_BY_SCHEME } from "@/lib/theme/mapColors"
import { useActiveScheme } from "@/lib/theme/useThemeColors"

import { BasemapLabel } from "./BasemapLabel"
import type { MapCamera } from "./useMapCamera"

/** Drawn beyond each edge, so that a pan has something to reveal before the next drawing. */
const OVERSCAN_POINTS = 160
const OUTLINE_FADE_START_ZOOM_LEVEL = 9
const OUTLINE_FADE_ZOOM_LEVEL_COUNT = 2

/** Outlines are accurate to a few kilometers. At street level they would put pins in the sea. */
export function getOutlineOpacity(camera: Camera): number {
  const excessZoom = getZoomLevel(camera) - OUTLINE_FADE_START_ZOOM_LEVEL
  return clampValue(1 - excessZoom / OUTLINE_FADE_ZOOM_LEVEL_COUNT, 0, 1)
}

function Geography({ camera, size }: { camera: Camera; size: Size }) {
  const colors = MAP_COLORS_BY_SCHEME[useActiveScheme()]
  const outlineOpacity = getOutlineOpacity(camera)
  return (
    <>
      <Rect {...size} fill={colors.land} />
      {outlineOpacity > 0 && (
        <>
          <Rect {...size} fill={colors.water} fillOpacity={outlineOpacity} />
          <Path d={createLayerPath("land", camera, size)} fill={colors.land} fillRule="evenodd" />
          <Path
            d={createLayerPath("borders", camera, size)}
            fill="none"
            stroke={colors.border}
            strokeOpacity={outlineOpacity}
            strokeWidth={clampValue(getZoomLevel(camera) / 4, 0.5, 1.25)}
            strokeLinejoin="round"
          />
        </>
      )}
      <Path d={createGraticulePath(camera, size)} fill="none" stroke={colors.graticule} />
    </>
  )
}

interface BasemapProps extends Pick<MapCamera, "drawnCamera" | "liveCamera"> {
  size: Size
  markers: MapMarker[]
}

/** One drawing of the world, which the UI thread moves and scales until the next replaces it. */
export function Basemap({ drawnCamera, liveCamera, size, markers }: BasemapProps) {
  const { language } = useFormatter()
  const canvasSize = {
    width: size.width + 2 * OVERSCAN_POINTS,
    height: size.height + 2 * OVERSCAN_POINTS,
  }
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, resolution } = liveCamera.get()
    return {
      transform: [
        { translateX: (drawnCamera.x - x) / resolution },
        { translateY: (drawnCamera.y - y) / resolution },
        { scale: drawnCamera.resolution / resolution },
      ],
    }
  })

  return (
    <Animated.View
      aria-hidden
      style={[
        { position: "absolute", left: -OVERSCAN_POINTS, top: -OVERSCAN_POINTS },
        { pointerEvents: "none" },
        canvasSize,
        transformStyle,
      ]}
    >
      <Svg {...canvasSize}>
        <Geography camera={drawnCamera} size={canvasSize} />
        {layOutLabels(markers, drawnCamera, canvasSize, language).map((label, index) => (
          <BasemapLabel key={index} {...label} />
        ))}
      </Svg>
    </Animated.View>
  )
}
