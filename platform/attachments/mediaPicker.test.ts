import { expect, it, vi } from "vitest"

import { mediaPicker } from "./mediaPicker"

const library = vi.hoisted(() => ({
  getPendingResultAsync: vi.fn(),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
  requestCameraPermissionsAsync: vi.fn(),
}))
vi.mock("expo-image-picker", () => library)

const RESULT = { canceled: false, assets: [{ uri: "file:///a.mov", width: 4, height: 3 }] }
const PICKED_MEDIA = [{ uri: "file:///a.mov", fileName: null, exif: null }]

it("picks several photos and videos in order, with their EXIF", async () => {
  library.launchImageLibraryAsync.mockResolvedValue(RESULT)

  expect(await mediaPicker.pickFromLibrary()).toEqual(PICKED_MEDIA)
  expect(library.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ["images", "videos"],
    allowsMultipleSelection: true,
    orderedSelection: true,
    exif: true,
  })
})

it("opens the camera in one mode, and returns nothing on cancel", async () => {
  library.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await mediaPicker.captureWithCamera("video")).toEqual([])
  expect(library.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ["videos"], exif: true })
})

it.each([true, false])("reports camera permission granted=%s", async granted => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted })

  expect(await mediaPicker.requestCameraPermission()).toBe(granted)
})

it.each([
  [RESULT, PICKED_MEDIA],
  [null, []],
  [{ code: "ERR_FAILED_TO_READ_FILE", message: "Failed to read a file" }, []],
])("recovers the pending result %j", async (pendingResult, expected) => {
  library.getPendingResultAsync.mockResolvedValue(pendingResult)

  expect(await mediaPicker.recoverPick()).toEqual(expected)
})
