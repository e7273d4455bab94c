import { expect, type Page } from "@playwright/test"

import { drawStroke } from "../drawing"
import { fillField, pressButtons, pressControl, setStandInState } from "../preview"
import { defineScene } from "./scene"

async function openNewMemo(page: Page) {
  await pressButtons(page, "New memo", /^General/)
  await fillField(page, "Title", "Kyoto to do")
  await fillField(page, "Content", "Two days left, and the bamboo path is still on the list.")
}

async function simulateAppSwitch(page: Page) {
  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true })
      document.dispatchEvent(new Event("visibilitychange"))
    }
  })
}

defineScene("drawing", { dataset: "empty", isMain: true }, async (page, captureScreenshot) => {
  await openNewMemo(page)
  await pressControl(page, "Add drawing")
  await drawStroke(page, [0.25, 0.75], [0.28, 0.55], [0.72, 0.55], [0.75, 0.75])
  await pressControl(page, "Orange", "radio")
  await drawStroke(page, [0.42, 0.54], [0.39, 0.44], [0.61, 0.44], [0.58, 0.54])
  await pressControl(page, "Green", "radio")
  await drawStroke(
    page,
    [0.5, 0.43],
    [0.34, 0.3],
    [0.44, 0.25],
    [0.5, 0.43],
    [0.56, 0.22],
    [0.68, 0.28],
    [0.5, 0.43],
  )
  await captureScreenshot("drawing")
  await pressControl(page, "Close")
  await captureScreenshot("drawing-discard")
})

defineScene("voice", { dataset: "empty", isMain: true }, async (page, captureScreenshot) => {
  await openNewMemo(page)
  await pressControl(page, "Dictate")
  await expect(page.getByText(/early train/)).toBeVisible()
  await captureScreenshot("dictation")
  await pressButtons(page, "Stop", "Record audio")
  await expect(page.getByRole("timer")).not.toHaveText(/0:0[0-3]/)
  await captureScreenshot("recorder")
  await pressControl(page, "Pause")
  await captureScreenshot("recorder-paused")
  await simulateAppSwitch(page)
  await expect(page.getByText(/^The recording stopped/)).toBeVisible()
  await captureScreenshot("recorder-interrupted")
  await pressButtons(page, "Done", /^Audio, 1 of 1/, "Transcribe")
  await expect(page.getByRole("dialog").getByText(/early train/)).toBeVisible()
  await captureScreenshot("transcribing")
  await expect(page.getByText("Added to Content")).toBeVisible()
  await captureScreenshot("transcript")
})

defineScene("voice unavailable", { dataset: "empty" }, async (page, captureScreenshot) => {
  await openNewMemo(page)
  await pressControl(page, "Record audio")
  await expect(page.getByRole("timer")).not.toHaveText("0:00")
  await pressControl(page, "Save")
  for (const availability of ["permissionDenied", "unsupportedDevice", "modelMissing"]) {
    await setStandInState(page, "speech", availability)
    await pressButtons(page, "Back", /^Kyoto to do/)
    await captureScreenshot(`dictation-${availability}`)
  }
  await setStandInState(page, "microphone", "denied")
  await pressControl(page, "Record audio")
  await captureScreenshot("recorder-denied")
  await pressButtons(page, "Cancel", /^Audio, 1 of 1/, "Transcribe")
  await captureScreenshot("transcript-modelMissing")
})

defineScene(
  "voice failures",
  { dataset: "empty", isMain: true },
  async (page, captureScreenshot) => {
    await openNewMemo(page)
    await setStandInState(page, "speechOutcome", "serviceDisabled")
    await pressControl(page, "Dictate")
    await captureScreenshot("dictation-failed")
    await setStandInState(page, "microphone", "busy")
    await pressControl(page, "Record audio")
    await captureScreenshot("recorder-failed")
    await setStandInState(page, "microphone", null)
    await pressControl(page, "Retry")
    await expect(page.getByRole("timer")).not.toHaveText("0:00")
    await setStandInState(page, "databaseFault", "diskFull")
    await pressButtons(page, "Save", "Got it")
    await captureScreenshot("recorder-save-failed")
    await setStandInState(page, "databaseFault", null)
    await setStandInState(page, "speechOutcome", "failed")
    await pressButtons(page, "Retry", /^Audio, 1 of 1/, "Transcribe")
    await captureScreenshot("transcript-failed")
  },
)
