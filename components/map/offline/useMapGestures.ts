import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from "react-native-gesture-handler"
import { scheduleOnRN } from "react-native-worklets"

import { getCoordinatesAt, panCamera, zoomCamera } from "@/lib/map/camera"
import type { Point, Size } from "@/lib/map/projection"
import type { Coordinates } from "@/lib/services/locationServices"

import type { MapCamera } from "./useMapCamera"

const DOUBLE_TAP_DELAY_MS = 200
const MAX_TAP_DISTANCE = 10
const MAX_DOUBLE_TAP_DISTANCE = 30
/** A fling glides as far as its release velocity would carry it in this time. */
const FLING_SECONDS = 0.17

interface MapGestures {
  moveGesture: ComposedGesture
  tapGesture: ComposedGesture
}

export function useMapGestures(
  { getCamera, setCamera, animateCamera }: MapCamera,
  size: Size,
  onPress: (coordinates: Coordinates) => void,
): MapGestures {
  function handleTap(screenPoint: Point): void {
    onPress(getCoordinatesAt(screenPoint, getCamera(), size))
  }

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet"
      setCamera(panCamera(getCamera(), { x: changeX, y: changeY }))
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      "worklet"
      const translation = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS }
      animateCamera(panCamera(getCamera(), translation))
    },
  })
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet"
      setCamera(zoomCamera(getCamera(), scaleChange, { x: focalX, y: focalY }, size))
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      "worklet"
      animateCamera(zoomCamera(getCamera(), 2, { x, y }, size))
    },
  })
  const singleTap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      "worklet"
      scheduleOnRN(handleTap, { x, y })
    },
  })

  return {
    moveGesture: useSimultaneousGestures(pan, pinch),
    tapGesture: useExclusiveGestures(doubleTap, singleTap),
  }
}
