import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker"

import type { MediaPicker, PickedMedia } from "@/lib/services/mediaPicker"

function listPickedMedia({ assets }: ImagePickerResult): PickedMedia[] {
  return (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    fileName: fileName ?? null,
    exif: exif ?? null,
  }))
}

export const mediaPicker: MediaPicker = {
  pickFromLibrary: () =>
    launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      exif: true,
    }).then(listPickedMedia),
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  captureWithCamera: mode =>
    launchCameraAsync({ mediaTypes: [`${mode}s`], exif: true }).then(listPickedMedia),
  recoverPick: async () => {
    const result = await getPendingResultAsync()
    return result && "assets" in result ? listPickedMedia(result) : []
  },
}
