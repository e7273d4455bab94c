import { expect, type Page } from "@playwright/test"

import { getControl, pressButtons, pressControl } from "../preview"
import { defineScene } from "./scene"

async function choosePhoto(page: Page) {
  const fileChooser = page.waitForEvent("filechooser")
  await pressControl(page, "Choose a photo")
  await (await fileChooser).setFiles("assets/icon.png")
  await expect(getControl(page, "Add expense")).toBeInViewport({ ratio: 1 })
}

defineScene("receipt", { dataset: "empty" }, async (page, captureScreenshot) => {
  await pressButtons(page, "New memo", "Receipt")
  await expect(getControl(page, "Choose a photo")).toBeInViewport({ ratio: 1 })
  await captureScreenshot("receipt-source")
  await choosePhoto(page)
  await captureScreenshot("receipt-amount")
  await pressControl(page, "Add expense")
  await expect(page.getByText("Add expense")).toHaveCount(0)
  await captureScreenshot("receipt-memo")
})

defineScene("receipt without a total", { dataset: "empty" }, async (page, captureScreenshot) => {
  await page.evaluate(() => localStorage.setItem("ocr", "empty"))
  await pressButtons(page, "New memo", "Receipt")
  await choosePhoto(page)
  await captureScreenshot("receipt-no-total")
})
