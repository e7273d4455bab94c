import { expect, it, vi } from "vitest"

import { createImageProcessor } from "./imageProcessor"

const manipulate = vi.hoisted(() => vi.fn())
vi.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

const OUTPUT = { uri: "file:///cache/output", width: 1024, height: 768 }
const ENCODING = {
  format: "jpeg",
  quality: 0.85,
  flattensAlpha: false,
  calculateSize: ({ width = 0, height = 0 }) => ({ width: width / 2, height: height / 2 }),
} as const

function mockManipulator() {
  const image = {
    width: 2048,
    height: 1536,
    saveAsync: vi.fn(async () => OUTPUT),
    release: vi.fn(),
  }
  const context = { renderAsync: vi.fn(async () => image), resize: vi.fn(), release: vi.fn() }
  const flattenToJpeg = vi.fn(async () => ({ ...OUTPUT, uri: "file:///cache/flattened" }))
  manipulate.mockReturnValue(context)
  return { image, context, flattenToJpeg, ...createImageProcessor(flattenToJpeg) }
}

it("decodes at a bounded size, resizes, saves and releases each native object", async () => {
  const { context, encodeImage, image } = mockManipulator()

  expect(await encodeImage("file:///a.jpg", ENCODING)).toEqual(OUTPUT)

  expect(manipulate).toHaveBeenCalledWith("file:///a.jpg", { maxWidth: 2048, maxHeight: 2048 })
  expect(context.resize).toHaveBeenCalledWith({ width: 1024, height: 768 })
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.85 })
  expect(image.release).toHaveBeenCalledTimes(2)
  expect(context.release).toHaveBeenCalledOnce()
})

it("keeps transparency in a PNG until it is flattened", async () => {
  const { encodeImage, flattenToJpeg, image } = mockManipulator()

  const result = await encodeImage("file:///a.png", { ...ENCODING, flattensAlpha: true })

  expect(image.saveAsync).toHaveBeenCalledWith({ format: "png" })
  expect(flattenToJpeg).toHaveBeenCalledWith(OUTPUT, 0.85)
  expect(result?.uri).toBe("file:///cache/flattened")
})

it("resolves to null if decoding fails", async () => {
  const { context, encodeImage } = mockManipulator()
  context.renderAsync.mockRejectedValue(new Error("Could not load the image"))

  expect(await encodeImage("file:///a.jpg", ENCODING)).toBeNull()
  expect(context.release).toHaveBeenCalledOnce()
})

it("rejects if saving fails, so that the file does not count as damaged", async () => {
  const { encodeImage, image } = mockManipulator()
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"))

  await expect(encodeImage("file:///a.jpg", ENCODING)).rejects.toThrow("ENOSPC")
})
