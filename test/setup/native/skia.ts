import { vi } from "vitest"

// Skia needs its native module. Drawings render as host elements, and e2e/ checks real pixels.
vi.mock("@shopify/react-native-skia", () => {
  const SINGLE_PIXEL_PNG = Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC",
    "base64",
  )
  const dispose = () => undefined
  const surface = {
    getCanvas: () => ({ drawPicture: () => undefined }),
    makeImageSnapshot: () => ({ encodeToBytes: () => SINGLE_PIXEL_PNG, dispose }),
    dispose,
  }
  return {
    Canvas: "SkiaCanvas",
    Fill: "SkiaFill",
    Group: "SkiaGroup",
    Path: "SkiaPath",
    ImageFormat: { PNG: 4 },
    Skia: { Surface: { Make: () => surface } },
    drawAsPicture: async () => ({ dispose }),
  }
})
