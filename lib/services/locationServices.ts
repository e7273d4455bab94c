import type { ComponentType } from "react"

export interface Coordinates {
  lat: number
  lng: number
}

/** In degrees. `east` is never less than `west`: across the antimeridian, one passes ±180. */
export interface GeoBounds {
  south: number
  north: number
  west: number
  east: number
}

export interface Locator {
  /** Resolves to false if location services are off for the whole phone. */
  isServiceEnabled: () => Promise<boolean>
  requestPermission: () => Promise<boolean>
  /** Has no timeout, and rejects if the phone gives up on a fix. */
  getCurrentCoordinates: () => Promise<Coordinates>
}

export interface MapMarker extends Coordinates {
  id: string
  /** More than 1 draws a cluster instead of a pin. */
  memoCount: number
  pinColor: string
  /** Shown by the offline map, which has no street names to orient by. */
  caption: string | null
  accessibilityLabel: string
  isSelected: boolean
  onPress?: () => void
}

export interface MapViewProps {
  /** The map moves to show these bounds whenever it is given a new object. */
  targetBounds: GeoBounds
  markers: MapMarker[]
  /** Null until the user has asked for their position. */
  userCoordinates: Coordinates | null
  colorScheme: "light" | "dark"
  accessibilityLabel: string
  onViewportChange: (viewport: GeoBounds) => void
  onPress: (coordinates: Coordinates) => void
}

export interface LocationServices {
  locator: Locator
  /** Null in a build without a map provider. The app then draws its offline map. */
  NativeMap: ComponentType<MapViewProps> | null
}
