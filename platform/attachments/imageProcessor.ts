import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type SaveOptions,
} from "expo-image-manipulator"

import type { EncodedImage, ImageProcessor } from "@/lib/services/mediaProcessing"

/** Decoded at full size, a 48 MP photo would take about 200 MB of memory. */
const MAX_DECODED_SIDE_PX = 2048

/** Replaces a PNG file with a JPEG of it on white. */
export type FlattenToJpeg = (png: EncodedImage, quality: number) => Promise<EncodedImage>

export async function saveRendering(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<EncodedImage> {
  const image = await context.renderAsync()
  try {
    const { uri, width, height } = await image.saveAsync(options)
    return { uri, width, height }
  } finally {
    image.release()
  }
}

export function createImageProcessor(flattenToJpeg: FlattenToJpeg): ImageProcessor {
  return {
    encodeImage: async (sourceUri, { format, quality, calculateSize, flattensAlpha }) => {
      const context = ImageManipulator.manipulate(sourceUri, {
        maxWidth: MAX_DECODED_SIDE_PX,
        maxHeight: MAX_DECODED_SIDE_PX,
      })
      try {
        const decodedImage = await context.renderAsync().catch(() => null)
        if (!decodedImage) return null
        context.resize(calculateSize({ width: decodedImage.width, height: decodedImage.height }))
        decodedImage.release()

        if (format === "jpeg" && !flattensAlpha) {
          return await saveRendering(context, { format: SaveFormat.JPEG, compress: quality })
        }
        const png = await saveRendering(context, { format: SaveFormat.PNG })
        return format === "png" ? png : await flattenToJpeg(png, quality)
      } finally {
        context.release()
      }
    },
  }
}
