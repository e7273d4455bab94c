import { createRequire } from "node:module"

import type { Canvas, CanvasKit } from "canvaskit-wasm"

import type { ImageEncoding, ImageSize } from "@/lib/services/mediaProcessing"

let canvasKitPromise: Promise<CanvasKit> | undefined

/** Loads Skia's WebAssembly build. Only the full one encodes JPEG. */
export function loadCanvasKit() {
  canvasKitPromise ??= (
    createRequire(import.meta.url)("canvaskit-wasm/bin/full/canvaskit") as () => Promise<CanvasKit>
  )()
  return canvasKitPromise
}

/** Returns the encoded bytes of what `drawContent` draws on a transparent canvas. */
export async function renderImage(
  { width, height, format, quality }: ImageSize & Pick<ImageEncoding, "format" | "quality">,
  drawContent: (canvas: Canvas, canvasKit: CanvasKit) => void,
) {
  const canvasKit = await loadCanvasKit()
  const surface = canvasKit.MakeSurface(width, height)!
  surface.getCanvas().clear(canvasKit.TRANSPARENT)
  drawContent(surface.getCanvas(), canvasKit)
  const snapshot = surface.makeImageSnapshot()
  const imageFormat = format === "png" ? canvasKit.ImageFormat.PNG : canvasKit.ImageFormat.JPEG
  const bytes = snapshot.encodeToBytes(imageFormat, quality * 100)!
  snapshot.delete()
  surface.dispose()
  return bytes
}

export async function decodeImage(bytes: Uint8Array) {
  const canvasKit = await loadCanvasKit()
  const image = canvasKit.MakeImageFromEncoded(bytes)!
  const pixelFormat = {
    width: 1,
    height: 1,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
    colorType: canvasKit.ColorType.RGBA_8888,
  }
  return {
    bytes: Buffer.from(bytes),
    width: image.width(),
    height: image.height(),
    getPixel: (x: number, y: number) => Array.from(image.readPixels(x, y, pixelFormat)!),
  }
}
