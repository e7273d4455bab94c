import { useEffect, useEffectEvent, useRef, useState } from "react"
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { fitCamera, type Camera } from "@/lib/map/camera"
import type { Size } from "@/lib/map/projection"
import type { GeoBounds } from "@/lib/services/locationServices"

const MOVE_DURATION_MS = 500
const IDLE_DELAY_MS = 100
const MAX_DRIFT_POINTS = 110
const MIN_DRAWING_SCALE = 0.7
const MAX_DRAWING_SCALE = 2.5

export interface MapCamera {
  /** Follows gestures and animations frame by frame, on the UI thread. */
  liveCamera: DerivedValue<Camera>
  /** What the basemap is drawn for. It updates when `liveCamera` is idle or far from it. */
  drawnCamera: Camera
  getCamera: () => Camera
  setCamera: (camera: Camera) => void
  animateCamera: (camera: Camera) => void
}

function needsRedraw(drawnCamera: Camera, camera: Camera): boolean {
  const scale = drawnCamera.resolution / camera.resolution
  const drift = Math.hypot(camera.x - drawnCamera.x, camera.y - drawnCamera.y) / camera.resolution
  return drift > MAX_DRIFT_POINTS * scale || scale < MIN_DRAWING_SCALE || scale > MAX_DRAWING_SCALE
}

export function useMapCamera(targetBounds: GeoBounds, size: Size): MapCamera {
  const [drawnCamera, setDrawnCamera] = useState(() => fitCamera(targetBounds, size))
  const x = useSharedValue(drawnCamera.x)
  const y = useSharedValue(drawnCamera.y)
  const resolution = useSharedValue(drawnCamera.resolution)
  const liveCamera = useDerivedValue(() => ({
    x: x.get(),
    y: y.get(),
    resolution: resolution.get(),
  }))
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined)

  // `liveCamera` updates once a frame, but a pan and a pinch can both write within one.
  function getCamera(): Camera {
    "worklet"
    return { x: x.get(), y: y.get(), resolution: resolution.get() }
  }

  function setCamera(camera: Camera): void {
    "worklet"
    x.set(camera.x)
    y.set(camera.y)
    resolution.set(camera.resolution)
  }

  function animateCamera(camera: Camera): void {
    "worklet"
    const timing = { duration: MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) }
    x.set(withTiming(camera.x, timing))
    y.set(withTiming(camera.y, timing))
    resolution.set(withTiming(camera.resolution, timing))
  }

  function handleCameraChange(camera: Camera): void {
    setDrawnCamera(current => (needsRedraw(current, camera) ? camera : current))
    clearTimeout(idleTimerRef.current)
    idleTimerRef.current = setTimeout(() => setDrawnCamera(camera), IDLE_DELAY_MS)
  }

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera, previous) => {
      if (previous && camera !== previous) scheduleOnRN(handleCameraChange, camera)
    },
  )

  const showBounds = useEffectEvent((bounds: GeoBounds) => {
    const camera = fitCamera(bounds, size)
    // Takes the shorter way around the world.
    animateCamera({ ...camera, x: camera.x - Math.round(camera.x - x.get()) })
  })
  useEffect(() => showBounds(targetBounds), [targetBounds])
  useEffect(() => () => clearTimeout(idleTimerRef.current), [])

  return { liveCamera, drawnCamera, getCamera, setCamera, animateCamera }
}
