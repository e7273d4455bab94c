import type { PropsWithChildren } from "react"
import { vi } from "vitest"

// The library throws on import here. Playwright covers zooming.
vi.mock("react-native-zoom-toolkit", () => ({
  ResumableZoom: ({ children }: PropsWithChildren) => children,
  fitContainer: (_aspectRatio: number, containerSize: object) => containerSize,
}))
