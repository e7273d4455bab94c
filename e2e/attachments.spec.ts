import { readFile } from "node:fs/promises"

import { expect, test, type Locator, type Page } from "@playwright/test"

import { createImageFile, createVideoFile, pickFiles, suspendFileWrites } from "./attachmentFiles"
import { dragItem, getControl, openPreview, pressButtons, pressControl } from "./preview"

async function openNewMemo(page: Page) {
  await openPreview(page, "empty")
  await pressButtons(page, "New memo", /^General/)
}

/** Shares the only photo, and decodes the file that comes out. */
async function measureStoredPhoto(page: Page) {
  const download = page.waitForEvent("download")
  await pressButtons(page, "Photo, 1 of 1", "Share")
  const content = await readFile(await (await download).path())
  const measurements = await page.evaluate(async bytes => {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]))
    const { width, height } = bitmap
    const context = new OffscreenCanvas(width, height).getContext("2d")!
    context.drawImage(bitmap, 0, 0)
    const getRed = (x: number, y: number) => context.getImageData(x, y, 1, 1).data[0]
    return { width, height, cornerRed: getRed(0, 0), centerRed: getRed(width / 2, height / 2) }
  }, Array.from(content))
  return { ...measurements, signature: content.toString("hex", 0, 3) }
}

async function getCenter(locator: Locator) {
  await locator.hover()
  const { x, y, width, height } = (await locator.boundingBox())!
  return { x: x + width / 2, y: y + height / 2 }
}

test("stores a 4000×3000 photo as a 1024×768 JPEG", async ({ page }) => {
  await openNewMemo(page)

  await pickFiles(page, "Add photos or videos", await createImageFile(page, 4000, 3000, "jpeg"))

  const photo = await measureStoredPhoto(page)
  expect(photo).toMatchObject({ width: 1024, height: 768, signature: "ffd8ff" })
})

test("stores a transparent PNG as black on white", async ({ page }) => {
  await openNewMemo(page)

  await pickFiles(page, "Add photos or videos", await createImageFile(page, 2000, 1000, "png"))

  const photo = await measureStoredPhoto(page)
  expect(photo).toMatchObject({ width: 1024, height: 512, cornerRed: 255, centerRed: 0 })
})

test("shows a video as failed after a reload during its write", async ({ page }) => {
  await openNewMemo(page)
  await suspendFileWrites(page)
  await pickFiles(page, "Add photos or videos", await createVideoFile(page))
  await expect(page.getByText(/^1 of 1/)).toBeVisible()

  await page.reload()
  await pressControl(page, /^General/)

  await expect(page.getByText("Video wasn’t saved")).toBeVisible()
})

test("reorders the strip by drag, and keeps the order", async ({ page }) => {
  await openPreview(page)
  await pressControl(page, /^Fushimi Inari/)
  const firstTile = getControl(page, "Photo, 1 of 4")

  await dragItem(
    getControl(page, /^Audio, 3 of 4/),
    { x: 30 },
    async () => (await firstTile.boundingBox())!.x > 60,
  )

  await expect(getControl(page, /^Audio, 1 of 4/)).toBeVisible()
  await page.reload()
  await pressControl(page, /^Fushimi Inari/)
  await expect(getControl(page, /^Audio, 1 of 4/)).toBeVisible()
})

test("scrolls sideways to the next attachment", async ({ page }) => {
  await openPreview(page)
  await pressButtons(page, /^Fushimi Inari/, "Photo, 2 of 4")
  await getControl(page, "Photo, 2 of 4", "img").hover()

  await page.mouse.wheel(390, 0)

  await expect(getControl(page, "3 of 4", "heading")).toBeVisible()
  await expect(getControl(page, "Play")).toBeInViewport()
})

test("keeps the page and its playback position across rotations", async ({ page }) => {
  await openPreview(page)
  await pressButtons(page, /^Fushimi Inari/, /^Audio, 3 of 4/, "Forward 10 seconds")

  for (const viewport of [
    { width: 844, height: 390 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(viewport)
    await pressButtons(page, "Forward 10 seconds")
  }

  await expect(getControl(page, "3 of 4", "heading")).toBeVisible()
  await expect(page.getByText("0:30")).toBeInViewport()
})

test("zooms a photo on a double tap", async ({ page }) => {
  await openPreview(page)
  await pressButtons(page, /^Fushimi Inari/, "Photo, 1 of 4")
  const photo = getControl(page, "Photo, 1 of 4", "img")

  await photo.dblclick({ delay: 30 })

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(780)
})

test("plays audio from the position that the scrubber was dragged to", async ({ page }) => {
  await openPreview(page)
  await pressButtons(page, /^Fushimi Inari/, /^Audio, 3 of 4/)
  const scrubber = getControl(page, "Playback position", "slider")
  const center = await getCenter(scrubber)

  await page.mouse.down()
  await page.mouse.move(center.x + 80, center.y, { steps: 5 })
  await page.mouse.up()
  await expect(scrubber).toHaveAttribute("aria-valuetext", "0:31 of 0:42")
  await pressControl(page, "Play")

  await expect(scrubber).toHaveAttribute("aria-valuetext", /^0:3[2-9] of 0:42$/)
})
