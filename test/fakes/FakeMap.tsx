import { useEffect, useEffectEvent } from "react"
import { Pressable, View } from "react-native"

import type { Coordinates, MapViewProps } from "@/lib/services/locationServices"

import { createFakeServices } from "./services"

/** Shows exactly its target. `fireEvent.press(map, coordinates)` taps a point on it. */
function FakeMap({ targetBounds, markers, onViewportChange, onPress }: MapViewProps) {
  const reportViewport = useEffectEvent(onViewportChange)
  useEffect(() => reportViewport(targetBounds), [targetBounds])
  return (
    <View>
      <Pressable
        testID="map"
        onPress={event => {
          const { lat, lng } = event as unknown as Coordinates
          onPress({ lat, lng })
        }}
      />
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          aria-selected={marker.isSelected}
          style={{ backgroundColor: marker.pinColor }}
          onPress={marker.onPress}
        />
      ))}
    </View>
  )
}

export function createServicesWithFakeMap() {
  return { ...createFakeServices(), NativeMap: FakeMap }
}
