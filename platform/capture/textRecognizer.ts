import { File } from "expo-file-system"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import { getLocales } from "expo-localization"

import type { ImageTile, RecognizedLine, TextRecognizer } from "@/lib/services/textRecognizer"
import { textRecognizerModule, type RecognitionScript } from "@/modules/text-recognizer"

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

async function recognizeFile(imageUri: string): Promise<RecognizedLine[]> {
  const lines = await textRecognizerModule.recognizeText(imageUri, selectScript())
  // The box of a line at the edge can extend past the image.
  return lines.map(({ text, box }) => {
    const x = clampFraction(box.x)
    const y = clampFraction(box.y)
    const width = clampFraction(box.x + box.width) - x
    const height = clampFraction(box.y + box.height) - y
    return { text, box: { x, y, width, height } }
  })
}

/** Returns the URI of a temporary file. */
async function writeTileFile(imageUri: string, tile: ImageTile): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri)
  const nativeObjects: { release: () => void }[] = [context]
  try {
    const image = await context.renderAsync()
    nativeObjects.push(image)
    const originY = Math.floor(tile.y * image.height)
    const height = Math.floor(tile.height * image.height)
    context.crop({ originX: 0, originY, width: image.width, height })
    const tileImage = await context.renderAsync()
    nativeObjects.push(tileImage)
    return (await tileImage.saveAsync({ format: SaveFormat.PNG })).uri
  } finally {
    nativeObjects.forEach(nativeObject => nativeObject.release())
  }
}

export const textRecognizer: TextRecognizer = {
  recognizeText: async (imageUri, tile) => {
    if (!tile) return recognizeFile(imageUri)
    const tileUri = await writeTileFile(imageUri, tile)
    return recognizeFile(tileUri).finally(() => new File(tileUri).delete())
  },
}
