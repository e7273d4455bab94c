import { drawAsPicture, ImageFormat, Skia } from "@shopify/react-native-skia"

import { MAX_IMAGE_SIDE_PX } from "@/lib/attachments/imageSizing"
import { calculateFitScale, type CanvasSize, type Stroke } from "@/lib/drawing/drawing"

import { StrokeLayer } from "./StrokeLayer"

/** Renders `strokes` to a PNG of the largest size that is stored without resampling. */
export async function encodeDrawing(strokes: Stroke[], size: CanvasSize): Promise<Uint8Array> {
  const scale = calculateFitScale(size, { width: MAX_IMAGE_SIDE_PX, height: MAX_IMAGE_SIDE_PX })
  const width = Math.round(size.width * scale)
  const height = Math.round(size.height * scale)
  const picture = await drawAsPicture(<StrokeLayer strokes={strokes} scale={scale} />, {
    x: 0,
    y: 0,
    width,
    height,
  })
  const surface = Skia.Surface.Make(width, height)
  if (!surface) throw new Error(`Skia cannot allocate a surface of ${width}×${height} px`)
  surface.getCanvas().drawPicture(picture)
  const image = surface.makeImageSnapshot()
  const bytes = image.encodeToBytes(ImageFormat.PNG)
  for (const nativeObject of [image, surface, picture]) nativeObject.dispose()
  return bytes
}
