import { useEffect, useState } from "react"
import { usePanGesture, type PanGesture } from "react-native-gesture-handler"
import { useDerivedValue, useSharedValue, type DerivedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { extendPath, finishPath, startPath, type OpenPath } from "@/lib/drawing/strokePath"

/** Skia rejects path data without a command. */
const EMPTY_PATH = "M0 0"

interface StrokeGesture {
  gesture: PanGesture
  /** The path data of the strokes that React has not rendered yet. */
  livePath: DerivedValue<string>
}

/** Tracks a stroke on the UI thread. Only its finished path reaches the JavaScript thread. */
export function useStrokeGesture(scale: number, onFinish: (path: string) => void): StrokeGesture {
  const openPath = useSharedValue<OpenPath | null>(null)
  // A finished stroke stays in `livePath` until React has rendered it, or it would flicker.
  const finishedPath = useSharedValue(EMPTY_PATH)
  const [finishedCount, setFinishedCount] = useState(0)

  useEffect(() => {
    const frameId = requestAnimationFrame(() => finishedPath.set(EMPTY_PATH))
    return () => cancelAnimationFrame(frameId)
  }, [finishedCount, finishedPath])

  function commitPath(path: string): void {
    onFinish(path)
    setFinishedCount(count => count + 1)
  }

  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      "worklet"
      openPath.set(startPath({ x: x / scale, y: y / scale }))
    },
    onUpdate: ({ x, y }) => {
      "worklet"
      const current = openPath.get()
      if (current) openPath.set(extendPath(current, { x: x / scale, y: y / scale }))
    },
    onFinalize: () => {
      "worklet"
      const current = openPath.get()
      if (!current) return
      const path = finishPath(current)
      finishedPath.set(finishedPath.get() + path)
      openPath.set(null)
      scheduleOnRN(commitPath, path)
    },
  })

  const livePath = useDerivedValue(() => {
    const current = openPath.get()
    return finishedPath.get() + (current ? finishPath(current) : "")
  })

  return { gesture, livePath }
}
