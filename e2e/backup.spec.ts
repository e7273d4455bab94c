import { expect, test } from "@playwright/test"

import { chooseBackupFile, fillBackupPassword, saveBackup } from "./backupSteps"
import { fillField, openPreview, pressButtons } from "./preview"

test("moves the library to an empty phone through an encrypted backup", async ({ page }) => {
  const librarySummary = page.getByText(/memos since/)
  await openPreview(page)
  await pressButtons(page, "More")
  const expectedSummary = await librarySummary.innerText()
  await pressButtons(page, /^Back up and restore/, "Back up now")
  await fillBackupPassword(page, "secret")
  const backupPath = await saveBackup(page)

  await openPreview(page, "empty")
  await pressButtons(page, "Restore or import", /^Restore from a backup/)
  await chooseBackupFile(page, "Choose a backup file", backupPath)
  await fillField(page, "Password", "secret")
  await pressButtons(page, "Open backup", "Restore", "Done")
  await openPreview(page, "empty")
  await pressButtons(page, "More")

  await expect(librarySummary).toHaveText(expectedSummary)
})
