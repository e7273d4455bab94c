import { expect, test, type Locator } from "@playwright/test"

import { getControl, openPreview, pressButtons, pressControl } from "./preview"

async function expectSideBySide(left: Locator, right: Locator) {
  await expect(left).toBeInViewport()
  await expect(right).toBeInViewport()
  const leftBox = (await left.boundingBox())!
  expect(leftBox.x + leftBox.width).toBeLessThanOrEqual((await right.boundingBox())!.x)
}

test.beforeEach(({ page }) => page.clock.setSystemTime("2027-04-14T09:41:00-07:00"))

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 820, height: 1180 } })
  test.beforeEach(({ page }) => openPreview(page))

  test("shows the calendar beside the memos of the day", async ({ page }) => {
    await pressControl(page, "Calendar", "radio")

    await expectSideBySide(
      getControl(page, "Saturday, April 17"),
      getControl(page, /^Fushimi Inari/),
    )
  })

  test("shows the chart beside the categories", async ({ page }) => {
    await pressControl(page, "Money")

    await expectSideBySide(getControl(page, /^Chart of/, "img"), getControl(page, /^Home, \d+%/))
  })
})

test.describe("on a phone in landscape", () => {
  test.use({ viewport: { width: 844, height: 390 } })
  test.beforeEach(({ page }) => openPreview(page))

  test("shows five weeks without scrolling", async ({ page }) => {
    await pressControl(page, "Calendar", "radio")

    await expect(getControl(page, "Friday, April 30")).toBeInViewport({ ratio: 1 })
  })

  test("shows a budget's amount beside the keypad", async ({ page }) => {
    await pressButtons(page, "Money", /^All spending/, "New budget")

    await expectSideBySide(getControl(page, /^Currency/), getControl(page, "7"))
  })
})

test.describe("on a narrow phone", () => {
  test.use({ viewport: { width: 360, height: 640 } })

  test("toggles between month and year with one button", async ({ page }) => {
    await openPreview(page)

    await pressButtons(page, "Money", "Period, Month")

    await expect(getControl(page, /^Chart of expenses in 2027/, "img")).toBeVisible()
  })
})

test("shows the whole label of each repeat option at 200% text", async ({ page }) => {
  await openPreview(page, "empty", 2)
  await pressButtons(page, "New memo", /^Diary/, "Add reminder")
  const options = getControl(page, "Repeat", "radiogroup").getByRole("radio")
  await expect(options).toHaveCount(4)

  const overflowWidths = await options.evaluateAll(elements =>
    elements.map(element => element.firstElementChild!.scrollWidth - element.clientWidth),
  )

  expect(Math.max(...overflowWidths)).toBeLessThan(0)
})
