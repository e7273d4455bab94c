import type { Page } from "@playwright/test"

import { fillField, pressButtons, pressControl } from "./preview"

export async function fillBackupPassword(page: Page, password: string, confirmation = password) {
  await pressControl(page, /^Protect with a password/, "switch")
  await fillField(page, "Password", password)
  await fillField(page, "Repeat the password", confirmation)
}

/** Returns the path of the downloaded backup. */
export async function saveBackup(page: Page) {
  const download = page.waitForEvent("download")
  await pressButtons(page, "Choose where to save")
  return (await download).path()
}

export async function chooseBackupFile(page: Page, buttonName: string | RegExp, path: string) {
  const fileChooser = page.waitForEvent("filechooser")
  await pressButtons(page, buttonName)
  await (await fileChooser).setFiles(path)
}
