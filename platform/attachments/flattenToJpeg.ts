import { ImageFormat, Skia } from "@shopify/react-native-skia"
import { File } from "expo-file-system"

import type { FlattenToJpeg } from "./imageProcessor"

/** Uses Skia, because the image manipulator cannot fill transparent pixels on a phone. */
export const flattenToJpeg: FlattenToJpeg = async (png, quality) => {
  const data = await Skia.Data.fromURI(png.uri)
  const image = Skia.Image.MakeImageFromEncoded(data)
  // A raster surface needs no GPU context, which iOS denies to an app in the background.
  const surface = Skia.Surface.Make(png.width, png.height)
  try {
    if (!image || !surface) throw new Error(`Skia cannot draw uri ${png.uri}`)
    const canvas = surface.getCanvas()
    canvas.clear(Skia.Color("white"))
    canvas.drawImage(image, 0, 0)
    const snapshot = surface.makeImageSnapshot()
    const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100))
    snapshot.dispose()

    const uri = `${png.uri}.jpg`
    await new File(uri).write(bytes)
    return { ...png, uri }
  } finally {
    surface?.dispose()
    image?.dispose()
    data.dispose()
    new File(png.uri).delete()
  }
}
