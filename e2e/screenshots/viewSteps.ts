import type { Page } from "@playwright/test"

import { getControl, pressControl } from "../preview"

/** A narrow pane has one toggle button in place of the two radio buttons. */
export async function selectPeriodUnit(page: Page, unitName: string) {
  await getControl(page, unitName, "radio")
    .or(getControl(page, /^Period, /))
    .click()
}

export async function applyFilter(page: Page, checkboxName: string | RegExp) {
  await pressControl(page, "Filter")
  await pressControl(page, checkboxName, "checkbox")
  await pressControl(page, /^Show \d+ memos?$/)
}

export async function scrollToHeading(page: Page, name: string) {
  await getControl(page, name, "heading").evaluate(heading => {
    heading.style.scrollMarginTop = "12px"
    heading.scrollIntoView()
  })
}
