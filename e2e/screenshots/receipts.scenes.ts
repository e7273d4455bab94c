import { expect } from "@playwright/test"

import { getControl, pressButtons, pressControl } from "../preview"
import { defineScene } from "./scene"

defineScene("receipt", {}, async (page, captureScreenshot) => {
  await pressButtons(page, "New memo", "Receipt")
  await captureScreenshot("receipt-source")
  const fileChooser = page.waitForEvent("filechooser")
  await pressControl(page, "Choose a photo")
  await (await fileChooser).setFiles("assets/icon.png")
  await expect(getControl(page, "Add expense")).toBeVisible()
  await captureScreenshot("receipt-amount")
  await pressControl(page, "Add expense")
  await captureScreenshot("receipt-memo")
})
