import type { Page } from "@playwright/test"

import { getControl } from "./preview"

/** Draws through `points`, which are fractions of the canvas. */
export async function drawStroke(page: Page, ...points: [x: number, y: number][]) {
  const canvas = getControl(page, /^Canvas/, "img").locator("canvas")
  await canvas.hover()
  const box = (await canvas.boundingBox())!
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 2 })
    if (index === 0) await page.mouse.down()
  }
  await page.mouse.up()
}
