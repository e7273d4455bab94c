import { expect, type Page } from "@playwright/test"

import { getControl, pressButtons, pressControl, setStandInState } from "../preview"
import { defineScene } from "./scene"

async function choosePhoto(page: Page) {
  const fileChooser = page.waitForEvent("filechooser")
  await pressControl(page, "Choose a photo")
  await (await fileChooser).setFiles("assets/icon.png")
}

defineScene("receipt", { dataset: "empty", isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "New memo", "Receipt")
  await expect(getControl(page, "Choose a photo")).toBeInViewport({ ratio: 1 })
  await captureScreenshot("receipt-source")
  await choosePhoto(page)
  await expect(getControl(page, "Add expense")).toBeInViewport({ ratio: 1 })
  await captureScreenshot("receipt-amount")
  await pressControl(page, "Add expense")
  await expect(page.getByText("Add expense")).toHaveCount(0)
  await captureScreenshot("receipt-memo")
})

defineScene("receipt without a total", { dataset: "empty" }, async (page, captureScreenshot) => {
  await setStandInState(page, "ocr", "empty")
  await pressButtons(page, "New memo", "Receipt")
  await choosePhoto(page)
  await expect(getControl(page, "Add expense")).toBeInViewport({ ratio: 1 })
  await captureScreenshot("receipt-no-total")
})

defineScene("slow receipt scan", { dataset: "empty" }, async (page, captureScreenshot) => {
  await setStandInState(page, "ocr", "stall")
  await pressButtons(page, "New memo", "Receipt")
  await choosePhoto(page)
  await expect(page.getByText("Reading the receipt…")).toBeInViewport()
  await captureScreenshot("receipt-scanning")
})
