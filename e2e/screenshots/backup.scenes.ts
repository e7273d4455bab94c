import { defineScene } from "./scene"
import { applyFilter } from "./viewSteps"
import { chooseBackupFile, fillBackupPassword, saveBackup } from "../backupSteps"
import { fillField, getControl, pressButtons, pressControl } from "../preview"

defineScene("backup and restore", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "More", /^Back up and restore/)
  await captureScreenshot("backup")
  await pressButtons(page, "Back up now")
  await fillBackupPassword(page, "secret", "secrte")
  await pressButtons(page, "Choose where to save")
  await captureScreenshot("backup-password")
  await fillField(page, "Repeat the password", "secret")
  const backupPath = await saveBackup(page)
  await getControl(page, "Done").waitFor()
  await captureScreenshot("backup-saved")
  await pressButtons(page, "Done")
  await captureScreenshot("backup-current")

  await page.goto(page.url().replace("dataset=sample", "dataset=empty"))
  await pressButtons(page, "Restore or import")
  await captureScreenshot("restore-or-import")
  await pressButtons(page, /^Restore from a backup/)
  await captureScreenshot("backup-empty")
  await chooseBackupFile(page, "Choose a backup file", "package.json")
  await captureScreenshot("restore-refused")
  await pressButtons(page, "Close")
  await chooseBackupFile(page, "Choose a backup file", backupPath)
  await fillField(page, "Password", "guess")
  await pressButtons(page, "Open backup")
  await captureScreenshot("restore-wrong-password")
  await fillField(page, "Password", "secret")
  await pressButtons(page, "Open backup")
  await captureScreenshot("restore-preview")
  await pressButtons(page, "Restore")
  await getControl(page, "Done").waitFor()
  await captureScreenshot("restore-done")
})

defineScene("backup progress", {}, async (page, captureScreenshot) => {
  await pressButtons(page, "More", /^Back up and restore/, "Back up now")
  // A directory listing that never ends holds the job while it compresses.
  await page.evaluate(() => {
    Cache.prototype.keys = () => new Promise(() => undefined)
  })
  await pressButtons(page, "Choose where to save")
  await page.getByText("Packing the file").waitFor()
  await captureScreenshot("backup-progress")
})

defineScene("backup due", {}, async (page, captureScreenshot) => {
  await page.clock.setSystemTime("2027-05-20T09:41:00-07:00")
  await page.reload()
  await pressControl(page, "More")
  await getControl(page, "Back up").waitFor()
  await captureScreenshot("backup-due")
})

defineScene("export", {}, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Export")
  await applyFilter(page, "Idea")
  await captureScreenshot("export-filtered")
  await pressButtons(page, /^Export \d+ memos?$/)
  await getControl(page, "Share").waitFor()
  await captureScreenshot("export-ready")
})
