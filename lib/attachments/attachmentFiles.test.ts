import { describe, expect, it } from "vitest"

import { createImageBytes, writeSourceFile } from "@/test/attachmentBuilders"
import { createAttachmentFixture, decodeStoredImage } from "@/test/attachmentFixture"
import { renderImage } from "@/test/node/canvasKit"

import type { AttachmentSource } from "./attachmentSource"

/** An APP1 segment with one tag: Orientation (0x0112) is 6. */
const EXIF_ORIENTATION_6 = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
)

async function importImage(bytes: Uint8Array, fields: Partial<AttachmentSource> = {}) {
  const { fileStore, importSources } = await createAttachmentFixture()
  const source = await writeSourceFile(fileStore, "image", bytes)
  const attachment = (await importSources({ ...source, ...fields })).attachments[0]!
  return { fileStore, attachment, image: await decodeStoredImage(fileStore, attachment.fileUri) }
}

describe("stored images", () => {
  it.each([
    [800, 600, 800, 600],
    [1025, 1025, 1024, 1024],
    [5000, 1, 1024, 1],
  ])("stores %i×%i as %i×%i", async (sourceWidth, sourceHeight, width, height) => {
    const { attachment, image } = await importImage(
      await createImageBytes(sourceWidth, sourceHeight),
    )

    expect(image).toMatchObject({ width, height })
    expect(attachment).toMatchObject({ width, height, bytes: image.bytes.length })
  })

  it("stores a JPEG with EXIF orientation 6 upright and without EXIF", async () => {
    const jpeg = await createImageBytes(1800, 1200)
    const bytes = Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)])

    const { image } = await importImage(bytes)

    expect(image).toMatchObject({ width: 683, height: 1024 })
    expect(image.bytes.includes("Exif")).toBe(false)
  })

  it("stores a transparent PNG as a JPEG of black on white", async () => {
    const png = await renderImage(
      { width: 2000, height: 1000, format: "png", quality: 1 },
      (canvas, canvasKit) => canvas.drawCircle(1000, 500, 100, new canvasKit.Paint()),
    )

    const { image } = await importImage(png)

    expect(image).toMatchObject({ width: 1024, height: 512 })
    expect(image.bytes.toString("hex", 0, 3)).toBe("ffd8ff")
    expect(image.getPixel(0, 0)).toEqual([255, 255, 255, 255])
    expect(image.getPixel(512, 256)).toEqual([0, 0, 0, 255])
  })

  it("keeps a long screenshot at full size for text recognition, outside media/", async () => {
    const screenshot = await createImageBytes(1080, 8000)

    const { attachment, fileStore, image } = await importImage(screenshot)

    expect(image.width).toBe(138)
    expect(attachment.originalUri).toMatch(/^originals\//)
    expect((await decodeStoredImage(fileStore, attachment.originalUri!)).width).toBe(1080)
  })

  it("stores a drawing as a PNG within 1024 px, without an original", async () => {
    const png = await createImageBytes(2048, 1024, "png")

    const { attachment, image } = await importImage(png, { kind: "drawing" })

    expect(attachment).toMatchObject({ kind: "drawing", mime: "image/png", originalUri: null })
    expect(image).toMatchObject({ width: 1024, height: 512 })
    expect(image.bytes.toString("ascii", 1, 4)).toBe("PNG")
  })
})
