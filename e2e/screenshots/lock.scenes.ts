import { expect } from "@playwright/test"

import { defineScene } from "./scene"
import { scrollToHeading } from "./viewSteps"
import { getControl, pressButtons, pressControl, setStandInState } from "../preview"

defineScene("app lock", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Settings")
  await pressControl(page, /^App lock/, "switch")
  await expect(getControl(page, /^App lock/, "switch")).toBeChecked()
  await captureScreenshot("lock-settings")

  await setStandInState(page, "authenticationResult", "cancelled")
  await page.reload()
  await getControl(page, "Unlock").waitFor()
  await captureScreenshot("lock")

  await setStandInState(page, "authenticationResult", "failed")
  await pressControl(page, "Unlock")
  await page.getByRole("alert").waitFor()
  await captureScreenshot("lock-failed")

  await setStandInState(page, "authenticationResult", "noPasscode")
  await pressControl(page, "Unlock")
  const toast = page.getByText(/^App lock is paused/)
  await expect(toast).toBeVisible()
  await expect(toast).toBeHidden()
  await pressButtons(page, "More", "Settings")
  await scrollToHeading(page, "Privacy")
  await captureScreenshot("lock-paused")
})
