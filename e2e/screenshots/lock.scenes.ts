import { expect } from "@playwright/test"

import { getControl, pressButtons, pressControl } from "../preview"
import { defineScene } from "./scene"

defineScene("app lock", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Settings")
  await pressControl(page, /^App lock/, "switch")
  await expect(getControl(page, /^App lock/, "switch")).toBeChecked()
  await captureScreenshot("lock-settings")

  await page.evaluate(() => localStorage.setItem("authenticationResult", "cancelled"))
  await page.reload()
  await getControl(page, "Unlock").waitFor()
  await captureScreenshot("lock")

  await page.evaluate(() => localStorage.setItem("authenticationResult", "failed"))
  await pressControl(page, "Unlock")
  await page.getByRole("alert").waitFor()
  await captureScreenshot("lock-failed")
})
