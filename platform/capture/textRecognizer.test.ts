import { beforeEach, expect, it, vi } from "vitest"

import { textRecognizer } from "./textRecognizer"

const native = vi.hoisted(() => ({
  recognizeText: vi.fn(async (): Promise<object[]> => []),
  getLocales: vi.fn(() => [{ languageCode: "en" }]),
  crop: vi.fn(),
  release: vi.fn(),
  onManipulate: vi.fn(),
}))

vi.mock("@/modules/text-recognizer", () => ({ textRecognizerModule: native }))
vi.mock("expo-localization", () => ({ getLocales: native.getLocales }))
vi.mock("expo-image-manipulator", () => ({
  ImageManipulator: {
    manipulate: (uri: string, bounds: object) => {
      native.onManipulate(uri, bounds)
      const { crop, release } = native
      const renderAsync = async () => ({
        width: 1080,
        height: 8000,
        ...(crop.mock.lastCall?.[0] as object),
        release,
      })
      return { crop, release, renderAsync }
    },
  },
}))

beforeEach(() => void vi.resetAllMocks())

it.each([
  [["en", "de"], "latin"],
  [["en", "ja"], "japanese"],
  [["zh", "ja"], "chinese"],
  [["ko"], "korean"],
])("selects for the languages %j the %s model", async (languageCodes, script) => {
  native.getLocales.mockReturnValue(languageCodes.map(languageCode => ({ languageCode })))

  await textRecognizer.recognizeText("file:///a.jpg")

  expect(native.recognizeText).toHaveBeenCalledWith(expect.anything(), script)
})

it("clips a box to the image", async () => {
  native.recognizeText.mockResolvedValue([
    { text: "Edge", box: { x: -0.25, y: 0.75, width: 0.5, height: 0.5 } },
  ])

  expect(await textRecognizer.recognizeText("file:///a.jpg")).toEqual([
    { text: "Edge", box: { x: 0, y: 0.75, width: 0.25, height: 0.25 } },
  ])
})

it.each([
  { tile: undefined, bounds: { maxWidth: 3000, maxHeight: 3000 } },
  { tile: { y: 0, height: 0.25 }, bounds: { maxWidth: 1500, maxHeight: 16_000 } },
])("decodes within $bounds for the tile $tile", async ({ tile, bounds }) => {
  await textRecognizer.recognizeText("file:///a.jpg", tile)

  expect(native.onManipulate).toHaveBeenCalledExactlyOnceWith("file:///a.jpg", bounds)
})

it("recognizes only the tile", async () => {
  await textRecognizer.recognizeText("file:///a.png", { y: 0.75, height: 0.25 })

  expect(native.crop).toHaveBeenCalledWith({ originX: 0, originY: 6000, width: 1080, height: 2000 })
  expect(native.recognizeText).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ height: 2000 }),
    "latin",
  )
})

it("releases the context and both bitmaps when recognition fails", async () => {
  native.recognizeText.mockRejectedValue(new Error("injected failure"))

  await expect(
    textRecognizer.recognizeText("file:///a.png", { y: 0, height: 0.25 }),
  ).rejects.toThrow()

  expect(native.release).toHaveBeenCalledTimes(3)
})
