import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapPinPlus from "lucide-react-native/icons/map-pin-plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { MapButton } from "@/components/map/MapButton"
import { MapFrame } from "@/components/map/MapFrame"
import { MapOverlay } from "@/components/map/MapOverlay"
import { MapSurface } from "@/components/map/MapSurface"
import { useFitLimits } from "@/components/map/useFitLimits"
import { usePositionRequest } from "@/lib/location/locationQueries"
import { createPointBounds, padBounds, WORLD_BOUNDS } from "@/lib/map/bounds"
import { getViewportCenter } from "@/lib/map/camera"
import type { Coordinates, MapMarker } from "@/lib/services/locationServices"
import { useServices } from "@/lib/services/servicesContext"

import { PositionStatus } from "./PositionStatus"

interface PickerMapProps {
  /** Null opens on the whole world. */
  initialCenter: Coordinates | null
  coordinates: Coordinates | null
  pinColor: string
  onChange: (coordinates: Coordinates) => void
}

/** A map with one pin, which a tap, the center button or the current position sets. */
export function PickerMap({ initialCenter, coordinates, pinColor, onChange }: PickerMapProps) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const { minSpan } = useFitLimits()
  const positionRequest = usePositionRequest()
  const [targetBounds, setTargetBounds] = useState(
    initialCenter ? padBounds(createPointBounds(initialCenter), minSpan) : WORLD_BOUNDS,
  )
  const [viewport, setViewport] = useState(targetBounds)
  const marker: MapMarker | null = coordinates && {
    ...coordinates,
    id: "pin",
    memoCount: 1,
    pinColor,
    caption: null,
    accessibilityLabel: t("location.droppedPin"),
    isSelected: true,
  }

  function dropPin(pinCoordinates: Coordinates): void {
    // A position that arrives later must not move a pin that the user has set.
    positionRequest.reset()
    haptics.playSelection()
    onChange(pinCoordinates)
  }

  function handleMapPress(pressCoordinates: Coordinates): void {
    // A tap that closes the keyboard is not meant to move the pin.
    if (coordinates && Keyboard.isVisible()) Keyboard.dismiss()
    else dropPin(pressCoordinates)
  }

  function pickCurrentPosition(): void {
    positionRequest.mutate(undefined, {
      onSuccess: position => {
        onChange(position)
        setTargetBounds(padBounds(createPointBounds(position), minSpan))
      },
    })
  }

  return (
    <MapFrame>
      <MapSurface
        targetBounds={targetBounds}
        markers={marker ? [marker] : []}
        userCoordinates={null}
        onViewportChange={setViewport}
        onPress={handleMapPress}
      />
      <MapOverlay className="absolute inset-x-4 top-3 gap-2">
        <MapOverlay className="flex-row justify-end gap-2">
          <MapButton
            icon={MapPinPlus}
            label={t("location.dropPinAtCenter")}
            onPress={() => dropPin(getViewportCenter(viewport))}
          />
          <MapButton
            icon={LocateFixed}
            label={t("location.useCurrentPosition")}
            onPress={pickCurrentPosition}
          />
        </MapOverlay>
        <PositionStatus request={positionRequest} />
      </MapOverlay>
    </MapFrame>
  )
}
