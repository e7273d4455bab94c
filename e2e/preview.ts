import { expect, type Locator, type Page } from "@playwright/test"

type Role = Parameters<Page["getByRole"]>[0]
export type Dataset = "sample" | "empty" | "large" | "edgeCases"

const LONG_PRESS_MS = 900
const STARTUP_TIMEOUT_MS = 90_000

export async function openPreview(page: Page, dataset: Dataset = "sample", fontScale?: number) {
  await page.goto(`/?dataset=${dataset}${fontScale ? `&fontScale=${fontScale}` : ""}`)
  await expect(getControl(page, "New memo")).toBeVisible({ timeout: STARTUP_TIMEOUT_MS })
}

/** Makes a stand-in of the preview simulate a state that docs/testing.md lists. Null resets it. */
export async function setStandInState(page: Page, key: string, value: string | null) {
  await page.evaluate(
    item =>
      item.value === null
        ? localStorage.removeItem(item.key)
        : localStorage.setItem(item.key, item.value),
    { key, value },
  )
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
  await getControl(page, name).click({ delay: LONG_PRESS_MS })
}

export async function fillField(page: Page, name: string, text: string) {
  await getControl(page, name, "textbox")
    .or(getControl(page, name, "searchbox"))
    .fill(text)
}

/** Holds `item` of a sortable list, moves it to `target`, and drops it once `hasMoved` is true. */
export async function dragItem(
  item: Locator,
  target: { x?: number; y?: number },
  hasMoved: () => Promise<boolean>,
) {
  const page = item.page()
  // The list ignores a touch that starts before it has measured its items.
  await expect(async () => {
    await item.hover()
    const { x, y, width, height } = (await item.boundingBox())!
    await page.mouse.down()
    try {
      await page.waitForTimeout(LONG_PRESS_MS)
      await page.mouse.move(target.x ?? x + width / 2, target.y ?? y + height / 2, { steps: 20 })
      await expect.poll(hasMoved, { timeout: 8000 }).toBe(true)
    } finally {
      await page.mouse.up()
    }
  }).toPass()
}
