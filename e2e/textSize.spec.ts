import { expect, test, type Page } from "@playwright/test"

import { getControl, openPreview, pressButtons } from "./preview"

const TEXT_VARIANTS = ["display", "title", "heading", "body", "label", "caption"]

/** A browser has no system text size, so this doubles the size and line height tokens. */
async function doubleTextSize(page: Page) {
  const tokens = TEXT_VARIANTS.flatMap(name => [`--text-${name}`, `--text-${name}--line-height`])
  await page.locator("html").evaluate((root, names) => {
    for (const name of names) {
      const size = parseFloat(getComputedStyle(root).getPropertyValue(name))
      root.style.setProperty(name, `${2 * size}px`)
    }
  }, tokens)
}

/** Returns each text that reaches above or below the view that holds it. */
function listOverflowingTexts(page: Page) {
  return page.locator("div.font-sans").evaluateAll(elements =>
    elements
      .filter(element => {
        const text = element.getBoundingClientRect()
        const parent = element.parentElement?.getBoundingClientRect() ?? text
        // A memo's title has a negative margin of 2 points.
        return text.top < parent.top - 2 || text.bottom > parent.bottom + 2
      })
      .map(element => element.textContent),
  )
}

const SCREENS = [
  { name: "the list", buttons: [], lastControl: /^Fushimi Inari/ },
  { name: "the Template Picker", buttons: ["New memo"], lastControl: "Receipt" },
  { name: "the filter", buttons: ["Filter"], lastControl: "Expand Travel" },
  {
    name: "the editor and the amount sheet",
    buttons: [/^Fushimi Inari/, "Add amount"],
    lastControl: "Add expense",
  },
  { name: "Settings", buttons: ["More", "Settings"], lastControl: /^Currency/ },
]

for (const { name, buttons, lastControl } of SCREENS) {
  test(`gives text at 200% the height that it needs in ${name}`, async ({ page }) => {
    await openPreview(page)
    await pressButtons(page, ...buttons)
    await expect(getControl(page, lastControl)).toBeVisible()

    await doubleTextSize(page)

    await expect(page.locator("div.text-body").first()).toHaveCSS("font-size", "32px")
    await expect.poll(() => listOverflowingTexts(page)).toEqual([])
    await page.waitForTimeout(600)
  })
}
