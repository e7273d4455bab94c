import { readFile } from "node:fs/promises"

import { expect, test } from "@playwright/test"

import { PAGE_DIMENSIONS } from "@/lib/pdf/pageSizes"

import { dragItem, getControl, openPreview, pressButtons, pressControl } from "./preview"
import { printHtml } from "./printedPdf"

test("prints the blocks in the order to which they were dragged", async ({ page, context }) => {
  await openPreview(page)
  await pressButtons(page, /^Weeknight shoyu ramen/, "Memo options", "Make a PDF")
  const handles = page.getByTestId("drag-handle")
  const getTop = async (text: RegExp) => (await page.getByText(text).last().boundingBox())!.y

  const target = (await handles.nth(1).boundingBox())!
  await dragItem(
    handles.nth(3),
    { y: target.y + target.height / 3 },
    async () => (await getTop(/^Soak the/)) > target.y + target.height,
  )
  const download = page.waitForEvent("download")
  await pressControl(page, "Create and share")

  const html = await readFile(await (await download).path(), "utf8")
  const pages = await printHtml(await context.newPage(), html, PAGE_DIMENSIONS.letter)
  expect(pages[0]?.text).toMatch(/^Weeknight shoyu ramen\n.*\nWarm the bowls first\.\nSoak the/)
})

test("keeps Compare's text and cursor when the phone rotates", async ({ page }) => {
  await openPreview(page)
  await pressButtons(page, /^Weeknight shoyu ramen/, "Memo options", "Compare with another memo")
  await pressButtons(page, /^Choose the second memo/, /^Fushimi Inari/)
  const firstInput = getControl(page, /^Content of Weeknight/, "textbox")
  const secondInput = getControl(page, /^Content of Fushimi/, "textbox")
  await secondInput.fill("ac")
  await page.keyboard.press("ArrowLeft")

  await page.setViewportSize({ width: 844, height: 390 })
  await expect
    .poll(async () => (await secondInput.boundingBox())!.y - (await firstInput.boundingBox())!.y)
    .toBe(0)
  await page.keyboard.type("b")

  await expect(secondInput).toHaveValue("abc")
})
