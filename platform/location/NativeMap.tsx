import { useEffect, useRef, useState } from "react"
import { StyleSheet } from "react-native"
import MapView, { Marker, type LatLng, type Region } from "react-native-maps"

import type { GeoBounds, MapViewProps } from "@/lib/services/locationServices"

import { getClusterImage } from "./clusterImages"

const MOVE_DURATION_MS = 400
/** Google Maps does not enlarge a selected pin, and ignores a change of `zIndex`. */
const UNSELECTED_PIN_OPACITY = 0.5

function toRegion({ south, north, west, east }: GeoBounds): Region {
  const centerLng = (west + east) / 2
  return {
    latitude: (south + north) / 2,
    // MapKit throws on a center outside ±180.
    longitude: centerLng - 360 * Math.round(centerLng / 360),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  }
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): GeoBounds {
  // Across the antimeridian, Android reports a negative delta.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - lngSpan / 2,
    east: longitude + lngSpan / 2,
  }
}

/** Apple Maps on iOS, and Google Maps on Android. */
export function NativeMap({
  targetBounds,
  markers,
  userCoordinates,
  colorScheme,
  accessibilityLabel,
  onViewportChange,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null)
  const hasSelection = markers.some(marker => marker.isSelected)
  const [isReady, setIsReady] = useState(false)
  const [viewport, setViewport] = useState(targetBounds)
  // Android reads the color scheme only at creation, so a change remounts the map in position.
  const [mount, setMount] = useState({ colorScheme, region: toRegion(targetBounds) })
  if (mount.colorScheme !== colorScheme) setMount({ colorScheme, region: toRegion(viewport) })

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toRegion(targetBounds), MOVE_DURATION_MS)
  }, [isReady, targetBounds])

  function handleRegionChange(region: Region): void {
    const bounds = toBounds(region)
    setViewport(bounds)
    onViewportChange(bounds)
  }

  function handlePress({ latitude, longitude }: LatLng): void {
    onPress({ lat: latitude, lng: longitude })
  }

  return (
    <MapView
      key={mount.colorScheme}
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={mount.region}
      userInterfaceStyle={mount.colorScheme}
      showsUserLocation={userCoordinates !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Clustering assumes a flat viewport with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPoiClick={({ nativeEvent }) => handlePress(nativeEvent.coordinate)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press") handlePress(nativeEvent.coordinate)
      }}
    >
      {markers.map(marker => (
        <Marker
          key={marker.id}
          stopPropagation
          accessibilityLabel={marker.accessibilityLabel}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          image={getClusterImage(marker.memoCount)}
          anchor={{ x: 0.5, y: marker.memoCount > 1 ? 0.5 : 1 }}
          pinColor={marker.pinColor}
          opacity={
            hasSelection && !marker.isSelected && marker.memoCount === 1
              ? UNSELECTED_PIN_OPACITY
              : 1
          }
          onPress={marker.onPress}
        />
      ))}
    </MapView>
  )
}
