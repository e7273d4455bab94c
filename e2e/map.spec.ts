import { expect, test, type Locator, type Page } from "@playwright/test"

import { getControl, openPreview, pressButtons, pressControl } from "./preview"

const TAP_POINT = { x: 150, y: 400 }

async function getPinTip(pin: Locator) {
  const { x, y, width, height } = (await pin.boundingBox())!
  return { x: Math.round(x + width / 2), y: Math.round(y + height - 2) }
}

async function dropPin(page: Page) {
  await openPreview(page, "empty")
  await pressButtons(page, "New memo", /^General/, "Add place", "Pick on the map")
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0)
  await getControl(page, "Zoom in").waitFor()
  await page.mouse.click(TAP_POINT.x, TAP_POINT.y)
  const pin = getControl(page, "Dropped pin", "img")
  await pin.waitFor()
  return pin
}

test("a tap drops the pin at the tapped point", async ({ page }) => {
  const pin = await dropPin(page)

  await expect.poll(() => getPinTip(pin)).toEqual(TAP_POINT)
})

test("a drag moves the map without changing the pin's coordinates", async ({ page }) => {
  const pin = await dropPin(page)
  const coordinates = await page.getByText(/° [NS], /).innerText()

  await page.mouse.move(100, 500)
  await page.mouse.down()
  await page.mouse.move(180, 500, { steps: 16 })
  await expect.poll(async () => (await getPinTip(pin)).x).toBeGreaterThan(TAP_POINT.x + 50)
  await page.mouse.up()

  await expect(page.getByText(coordinates)).toBeVisible()
})

test("a double tap doubles the scale around the tapped point", async ({ page }) => {
  const pin = await dropPin(page)

  await page.mouse.dblclick(TAP_POINT.x + 50, TAP_POINT.y + 80)

  await expect.poll(() => getPinTip(pin)).toEqual({ x: TAP_POINT.x - 50, y: TAP_POINT.y - 80 })
})

test("a pinch zooms in around the fingers", async ({ page, context }) => {
  const pin = await dropPin(page)
  const session = await context.newCDPSession(page)

  for (let radius = 20; radius <= 140; radius += 10) {
    await session.send("Input.dispatchTouchEvent", {
      type: radius === 20 ? "touchStart" : "touchMove",
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: 150 + offset, y: 460 })),
    })
  }

  await expect.poll(async () => (await getPinTip(pin)).y).toBeLessThan(TAP_POINT.y - 60)
})

test("clusters lead to a pin, and its callout to the memo", async ({ page }) => {
  await openPreview(page)
  await pressControl(page, "Map", "radio")

  await pressControl(page, "6 memos here")
  // Until the zoom ends, this pin is part of a second cluster of three.
  await expect(getControl(page, "Pin: Lake Kawaguchi")).toBeVisible()
  await pressButtons(page, "3 memos here", /^Pin: Fushimi/, /^Fushimi Inari/)

  await expect(getControl(page, "Place, Fushimi, Kyoto")).toBeVisible()
})
