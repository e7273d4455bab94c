import { expect, type Locator } from "@playwright/test"

import { createFile, createVideoFile, pickFiles, suspendFileWrites } from "../attachmentFiles"
import { getControl, pressButtons, pressControl, setStandInState } from "../preview"
import { defineScene } from "./scene"

const MODEL_FILE = createFile("Cedar shelf.usdz", `PK\x03\x04${"\0".repeat(26)}shelf.usdc`)

/** At the bottom edge, the editor's toolbar would cover the element. */
function scrollToCenter(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView({ block: "center" }))
}

defineScene("attachment viewer", { isMain: true }, async (page, captureScreenshot) => {
  await pressControl(page, /^Fushimi Inari/)
  await scrollToCenter(getControl(page, "Photo, 1 of 4"))
  await captureScreenshot("attachment-strip")
  await pressControl(page, "Photo, 1 of 4")
  await captureScreenshot("viewer-photo")
  await pressControl(page, "Extract text")
  await expect(page.getByText("Text added to Content")).toBeVisible()
  await captureScreenshot("viewer-text-added")
  await expect(page.getByText("Text added to Content")).toBeHidden()
  await pressButtons(page, "Audio, 3 of 4", "Forward 10 seconds")
  await captureScreenshot("viewer-audio")
  await pressControl(page, "Delete")
  await captureScreenshot("viewer-delete")
})

defineScene("attachment kinds", {}, async (page, captureScreenshot) => {
  await pressControl(page, /^Rail passes/)
  const unreadablePdf = createFile("Scan.pdf", "%PDF-1.7")
  await pickFiles(page, "Add file", await createVideoFile(page), MODEL_FILE, unreadablePdf)
  await expect(getControl(page, /^PDF, 4 of 4/)).toBeVisible()
  await captureScreenshot("attachment-kinds")
  await pressControl(page, /^3D model/)
  await captureScreenshot("viewer-model")
  await pressControl(page, "Video, 2 of 4")
  await captureScreenshot("viewer-video")
  await pressControl(page, "PDF, 1 of 4")
  await expect(page.getByText("Page 1 of 1")).toBeVisible()
  await captureScreenshot("viewer-pdf")
  await pressControl(page, "PDF, 4 of 4")
  await captureScreenshot("viewer-unreadable")

  await setStandInState(page, "modelPreview", "none")
  await page.reload()
  await pressButtons(page, /^Rail passes/, /^3D model/)
  await captureScreenshot("viewer-model-android")
})

defineScene("attachment refusals", {}, async (page, captureScreenshot) => {
  await setStandInState(page, "camera", "denied")
  await pressButtons(page, /^Fushimi Inari/, "Camera")
  await captureScreenshot("camera-sheet")
  await pressControl(page, "Take photo")
  await captureScreenshot("camera-denied")
  await pressControl(page, "Cancel")
  await Promise.all([page.waitForEvent("filechooser"), pressControl(page, "Add file")])
  await expect(getControl(page, "Cancel")).toBeVisible()
  await captureScreenshot("attachment-waiting")
  await pressControl(page, "Cancel")
  const files = [createFile("Itinerary.docx", "text"), createFile("Tickets.pdf", "text")]
  await pickFiles(page, "Add file", ...files)
  await captureScreenshot("attachment-refusals")
  await page.evaluate(() => caches.delete("sheaf-sample"))
  await page.reload()
  await pressButtons(page, /^Fushimi Inari/, "Photo, 1 of 4")
  await captureScreenshot("viewer-missing")
})

defineScene("interrupted write", { isMain: true }, async (page, captureScreenshot) => {
  await pressControl(page, /^Fushimi Inari/)
  await suspendFileWrites(page)
  await pickFiles(page, "Add file", await createVideoFile(page))
  await captureScreenshot("attachment-saving")
  await page.reload()
  await expect(getControl(page, /^Fushimi Inari/)).toBeVisible()
  await captureScreenshot("attachment-failed-row")
  await pressControl(page, /^Fushimi Inari/)
  await scrollToCenter(getControl(page, "Retry"))
  await captureScreenshot("attachment-failed")
  await pressControl(page, "Retry")
  await captureScreenshot("attachment-source-missing")
})
