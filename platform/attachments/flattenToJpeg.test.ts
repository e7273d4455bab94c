import { expect, it, vi } from "vitest"

import { decodeImage, loadCanvasKit, renderImage } from "@/test/node/canvasKit"

import { flattenToJpeg } from "./flattenToJpeg"

const files = vi.hoisted(() => new Map<string, Uint8Array>())

// The library's own API, on its WebAssembly build of Skia.
vi.mock("@shopify/react-native-skia", async () => {
  const { JsiSkApi } = await import("@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkia")
  const Skia = JsiSkApi(await loadCanvasKit())
  Skia.Data.fromURI = async uri => Skia.Data.fromBytes(files.get(uri)!)
  return { Skia, ImageFormat: { JPEG: 3 } }
})

vi.mock("expo-file-system", () => ({
  File: class {
    constructor(private uri: string) {}
    write = async (bytes: Uint8Array) => void files.set(this.uri, bytes)
    delete = () => files.delete(this.uri)
  },
}))

it("replaces a transparent PNG with a JPEG on white", async () => {
  const size = { width: 32, height: 16 }
  const png = await renderImage({ ...size, format: "png", quality: 1 }, (canvas, canvasKit) =>
    canvas.drawRect([0, 0, 16, 16], new canvasKit.Paint()),
  )
  files.set("file:///a.png", png)

  const { uri } = await flattenToJpeg({ ...size, uri: "file:///a.png" }, 0.85)

  const image = await decodeImage(files.get(uri)!)
  expect([...files.keys()]).toEqual([uri])
  expect(image.bytes.toString("hex", 0, 3)).toBe("ffd8ff")
  expect(image.getPixel(0, 0)).toEqual([0, 0, 0, 255])
  expect(image.getPixel(31, 0)).toEqual([255, 255, 255, 255])
})
