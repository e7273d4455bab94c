import { readFile } from "node:fs/promises"

import { expect, test } from "@playwright/test"

import { drawStroke } from "./drawing"
import { fillField, getControl, openPreview, pressButtons, pressControl } from "./preview"

test.beforeEach(async ({ page }) => {
  await openPreview(page, "empty")
  await pressButtons(page, "New memo", /^General/)
})

test("saves drawn and erased strokes as a 1024 px PNG", async ({ page }) => {
  await pressControl(page, "Add drawing")
  await pressControl(page, "Red", "radio")
  await drawStroke(page, [0.1, 0.5], [0.9, 0.5])
  await pressControl(page, "Eraser", "radio")
  await drawStroke(page, [0.75, 0.5])

  const download = page.waitForEvent("download")
  await pressButtons(page, "Save", "Drawing, 1 of 1", "Share")

  const content = await readFile(await (await download).path())
  const rowColors = await page.evaluate(async bytes => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]))
    const row = new OffscreenCanvas(image.width, 1).getContext("2d")!
    row.drawImage(image, 0, -image.height / 2)
    return [0.05, 0.25, 0.75].map(x => row.getImageData(x * image.width, 0, 1, 1).data.join())
  }, Array.from(content))
  expect([content.toString("latin1", 1, 4), content.readUint32BE(20)]).toEqual(["PNG", 1024])
  expect(rowColors).toEqual(["255,255,255,255", "207,47,54,255", "255,255,255,255"])
})

test("dictates at the cursor", async ({ page }) => {
  await fillField(page, "Content", "First. Last.")
  for (let count = 0; count < "Last.".length; count++) await page.keyboard.press("ArrowLeft")

  await pressButtons(page, "Dictate", "Stop")

  await expect(getControl(page, "Content", "textbox")).toHaveValue(
    /^First\. Remember .* evening\. Last\.$/,
  )
})
