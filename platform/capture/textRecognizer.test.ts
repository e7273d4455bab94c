import { beforeEach, expect, it, vi } from "vitest"

import { textRecognizer } from "./textRecognizer"

const native = vi.hoisted(() => ({
  recognizeText: vi.fn(async (): Promise<object[]> => []),
  getLocales: vi.fn(() => [{ languageCode: "en" }]),
  crop: vi.fn(),
  release: vi.fn(),
  deleteFile: vi.fn(),
}))

vi.mock("@/modules/text-recognizer", () => ({ textRecognizerModule: native }))
vi.mock("expo-localization", () => ({ getLocales: native.getLocales }))
vi.mock("expo-file-system", () => ({
  File: class {
    delete = native.deleteFile
  },
}))
vi.mock("expo-image-manipulator", () => {
  const { crop, release } = native
  const image = {
    width: 1080,
    height: 8000,
    release,
    saveAsync: async () => ({ uri: "file:///tile.png" }),
  }
  return {
    ImageManipulator: { manipulate: () => ({ crop, release, renderAsync: async () => image }) },
    SaveFormat: { PNG: "png" },
  }
})

beforeEach(() => void vi.resetAllMocks())

it.each([
  [["en", "de"], "latin"],
  [["en", "ja"], "japanese"],
  [["zh", "ja"], "chinese"],
  [["ko"], "korean"],
])("selects for the languages %j the %s model", async (languageCodes, script) => {
  native.getLocales.mockReturnValue(languageCodes.map(languageCode => ({ languageCode })))

  await textRecognizer.recognizeText("file:///a.jpg")

  expect(native.recognizeText).toHaveBeenCalledWith("file:///a.jpg", script)
})

it("clips a box to the image", async () => {
  native.recognizeText.mockResolvedValue([
    { text: "Edge", box: { x: -0.25, y: 0.75, width: 0.5, height: 0.5 } },
  ])

  expect(await textRecognizer.recognizeText("file:///a.jpg")).toEqual([
    { text: "Edge", box: { x: 0, y: 0.75, width: 0.25, height: 0.25 } },
  ])
})

it("reads a tile at full resolution", async () => {
  await textRecognizer.recognizeText("file:///a.png", { y: 0.75, height: 0.25 })

  expect(native.crop).toHaveBeenCalledWith({ originX: 0, originY: 6000, width: 1080, height: 2000 })
  expect(native.recognizeText).toHaveBeenCalledWith("file:///tile.png", "latin")
})

it("frees a tile's file and bitmaps when recognition fails", async () => {
  native.recognizeText.mockRejectedValue(new Error("injected failure"))

  await expect(
    textRecognizer.recognizeText("file:///a.png", { y: 0, height: 0.25 }),
  ).rejects.toThrow()

  expect(native.deleteFile).toHaveBeenCalledOnce()
  expect(native.release).toHaveBeenCalledTimes(3)
})
