import Minus from "lucide-react-native/icons/minus"
import Plus from "lucide-react-native/icons/plus"
import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type LayoutChangeEvent } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"

import { IconButton } from "@/components/ui/IconButton"
import { getViewportBounds, zoomCamera } from "@/lib/map/camera"
import type { Size } from "@/lib/map/projection"
import type { MapViewProps } from "@/lib/services/locationServices"
import { MAP_COLORS_BY_SCHEME } from "@/lib/theme/mapColors"

import { Basemap, getOutlineOpacity } from "./Basemap"
import { MapAnchor } from "./MapAnchor"
import { MapLegend } from "./MapLegend"
import { MarkerButton } from "./MarkerButton"
import { useMapCamera } from "./useMapCamera"
import { useMapGestures } from "./useMapGestures"

const ZOOM_BUTTON_FACTOR = 2.5

function MeasuredMap({
  size,
  targetBounds,
  markers,
  userCoordinates,
  colorScheme,
  accessibilityLabel,
  onViewportChange,
  onPress,
}: MapViewProps & { size: Size }) {
  const { t } = useTranslation()
  const mapCamera = useMapCamera(targetBounds, size)
  const { drawnCamera, liveCamera, getCamera, animateCamera } = mapCamera
  const { moveGesture, tapGesture } = useMapGestures(mapCamera, size, onPress)
  const { water, land } = MAP_COLORS_BY_SCHEME[colorScheme]

  const reportViewport = useEffectEvent(onViewportChange)
  useEffect(() => reportViewport(getViewportBounds(drawnCamera, size)), [drawnCamera, size])

  function zoomAtCenter(factor: number): void {
    const center = { x: size.width / 2, y: size.height / 2 }
    animateCamera(zoomCamera(getCamera(), factor, center, size))
  }

  return (
    <>
      <GestureDetector gesture={moveGesture}>
        <View collapsable={false} style={size}>
          <GestureDetector gesture={tapGesture}>
            <View
              accessible
              role="img"
              aria-label={accessibilityLabel}
              className="overflow-hidden"
              style={[size, { backgroundColor: getOutlineOpacity(drawnCamera) < 1 ? land : water }]}
            >
              {/* Remounting swaps a drawing and its transform in the same frame. */}
              <Basemap
                key={`${drawnCamera.x} ${drawnCamera.y} ${drawnCamera.resolution}`}
                drawnCamera={drawnCamera}
                liveCamera={liveCamera}
                size={size}
                markers={markers}
              />
            </View>
          </GestureDetector>
          {markers.map(marker => (
            <MapAnchor key={marker.id} coordinates={marker} liveCamera={liveCamera} size={size}>
              <MarkerButton marker={marker} />
            </MapAnchor>
          ))}
          {userCoordinates && (
            <MapAnchor coordinates={userCoordinates} liveCamera={liveCamera} size={size}>
              <View className="rounded-full bg-blue-solid/20 p-3" style={{ pointerEvents: "none" }}>
                <View className="size-4.5 rounded-full border-3 border-card bg-blue-solid" />
              </View>
            </MapAnchor>
          )}
        </View>
      </GestureDetector>
      <MapLegend camera={drawnCamera} />
      <View className="absolute right-4 bottom-4 flex-row rounded-card border border-border bg-card shadow-md">
        <IconButton
          icon={Minus}
          label={t("map.zoomOut")}
          onPress={() => zoomAtCenter(1 / ZOOM_BUTTON_FACTOR)}
        />
        <IconButton
          icon={Plus}
          label={t("map.zoomIn")}
          onPress={() => zoomAtCenter(ZOOM_BUTTON_FACTOR)}
        />
      </View>
    </>
  )
}

/** A map of coasts, borders and large cities that needs no map provider and no network. */
export function OfflineMap(props: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null)

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height })
    }
  }

  return (
    <View testID="offline-map" className="absolute inset-0 overflow-hidden" onLayout={handleLayout}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  )
}
