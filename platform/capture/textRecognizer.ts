import { ImageManipulator, type ImageRef } from "expo-image-manipulator"
import { getLocales } from "expo-localization"

import type { RecognizedLine, TextRecognizer } from "@/lib/services/textRecognizer"
import { textRecognizerModule, type RecognitionScript } from "@/modules/text-recognizer"

/** Decoded at full size, a 200 MP photo would take 800 MB of memory. */
const IMAGE_BOUNDS = { maxWidth: 3000, maxHeight: 3000 }
/** An image that is read in tiles keeps the width of a screenshot. */
const TILED_IMAGE_BOUNDS = { maxWidth: 1500, maxHeight: 16_000 }

const SCRIPTS_BY_LANGUAGE: Partial<Record<string, RecognitionScript>> = {
  ja: "japanese",
  ko: "korean",
  yue: "chinese",
  zh: "chinese",
}

/** Each of these models also reads Latin text, so any of the user's languages may select one. */
function selectScript(): RecognitionScript {
  const scripts = getLocales().flatMap(
    locale => SCRIPTS_BY_LANGUAGE[locale.languageCode ?? ""] ?? [],
  )
  return scripts[0] ?? "latin"
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value))
}

async function recognizeLines(image: ImageRef): Promise<RecognizedLine[]> {
  const lines = await textRecognizerModule.recognizeText(image, selectScript())
  // The box of a line at the edge can extend past the image.
  return lines.map(({ text, box }) => {
    const x = clampFraction(box.x)
    const y = clampFraction(box.y)
    const width = clampFraction(box.x + box.width) - x
    const height = clampFraction(box.y + box.height) - y
    return { text, box: { x, y, width, height } }
  })
}

export const textRecognizer: TextRecognizer = {
  recognizeText: async (imageUri, tile) => {
    // The manipulator scales down while it decodes, and applies the EXIF orientation.
    const context = ImageManipulator.manipulate(imageUri, tile ? TILED_IMAGE_BOUNDS : IMAGE_BOUNDS)
    const nativeObjects: { release: () => void }[] = [context]

    async function renderImage(): Promise<ImageRef> {
      const image = await context.renderAsync()
      nativeObjects.push(image)
      return image
    }

    try {
      if (tile) {
        const { width, height } = await renderImage()
        const originY = Math.floor(tile.y * height)
        context.crop({ originX: 0, originY, width, height: Math.floor(tile.height * height) })
      }
      return await recognizeLines(await renderImage())
    } finally {
      nativeObjects.forEach(nativeObject => nativeObject.release())
    }
  },
}
