import { expect, type Locator, type Page } from "@playwright/test"

type Role = Parameters<Page["getByRole"]>[0]
export type Dataset = "sample" | "empty" | "large"

const STARTUP_TIMEOUT_MS = 90_000

export async function openPreview(page: Page, dataset: Dataset = "sample") {
  await page.goto(`/?dataset=${dataset}`)
  await expect(getControl(page, "New memo")).toBeVisible({ timeout: STARTUP_TIMEOUT_MS })
}

export function getControl(scope: Page | Locator, name: string | RegExp, role: Role = "button") {
  return scope.getByRole(role, { name, exact: true })
}

export async function pressControl(
  scope: Page | Locator,
  name: string | RegExp,
  role: Role = "button",
) {
  await getControl(scope, name, role).click()
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(page, name)
}

export async function longPressControl(page: Page, name: string | RegExp) {
  await getControl(page, name).click({ delay: 900 })
}

export async function fillField(page: Page, name: string, text: string) {
  await getControl(page, name, "textbox")
    .or(getControl(page, name, "searchbox"))
    .fill(text)
}
