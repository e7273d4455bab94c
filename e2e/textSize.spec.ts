import { expect, test, type Page } from "@playwright/test"

import { getControl, openPreview, pressButtons } from "./preview"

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
    await openPreview(page, "sample", 2)
    await pressButtons(page, ...buttons)
    await expect(getControl(page, lastControl)).toBeVisible()

    await expect(page.getByText(/^Fushimi Inari/).first()).toHaveCSS("font-size", "32px")
    await expect.poll(() => listOverflowingTexts(page)).toEqual([])
  })
}
