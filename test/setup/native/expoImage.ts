import { createElement } from "react"
import { vi } from "vitest"

// The real component needs its native module.
vi.mock("expo-image", () => ({ Image: (props: object) => createElement("Image", props) }))
