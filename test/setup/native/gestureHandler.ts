import { createElement, type PropsWithChildren } from "react"
import { vi } from "vitest"

function mergeGestures(...gestures: object[]) {
  return gestures.reduce((merged, gesture) => ({ ...merged, ...gesture }))
}

// The preset lacks the hook API. A test simulates a gesture by firing its events on any descendant
// of the detector: `fireEvent(element, "deactivate", event)` calls `onDeactivate`.
vi.mock("react-native-gesture-handler", async importOriginal => ({
  ...(await importOriginal<object>()),
  usePanGesture: (config: object) => config,
  usePinchGesture: (config: object) => config,
  useTapGesture: (config: object) => config,
  useExclusiveGestures: mergeGestures,
  useSimultaneousGestures: mergeGestures,
  GestureDetector: ({ gesture, children }: PropsWithChildren<{ gesture: object }>) =>
    createElement("View", gesture, children),
}))
