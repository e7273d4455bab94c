import {
  fillField,
  getControl,
  longPressControl,
  pressButtons,
  pressControl,
  setStandInState,
} from "../preview"
import { defineScene } from "./scene"

defineScene("compare", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Compare")
  await captureScreenshot("compare-empty")
  await pressButtons(page, /^Choose the first memo/, /^Weeknight shoyu/, /^Choose the second memo/)
  await getControl(page, "Search memos", "searchbox").hover()
  await captureScreenshot("compare-picker")
  await pressControl(page, /^Fushimi Inari/)
  await getControl(page, /^Content of Fushimi/, "textbox").click()
  await captureScreenshot("compare")
})

defineScene("earlier versions", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, /^Weeknight shoyu/, "Memo options", "Earlier versions")
  await captureScreenshot("revisions")
  await pressControl(page, /^Yesterday/)
  await captureScreenshot("revision-preview")
})

defineScene("no earlier versions", {}, async (page, captureScreenshot) => {
  await pressButtons(page, /^Fushimi Inari/, "Memo options", "Earlier versions")
  await captureScreenshot("revisions-empty")
})

defineScene("PDF builder", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Make a PDF")
  await captureScreenshot("pdf-empty")
  await pressControl(page, "Choose memos")
  await pressControl(page, /^Weeknight shoyu/, "checkbox")
  await pressControl(page, /^Fushimi Inari/, "checkbox")
  await captureScreenshot("pdf-picker")
  await pressControl(page, "Done")
  await fillField(page, "Title", "Ramen at home")
  await captureScreenshot("pdf-builder")
  await pressControl(page, "Preview")
  await getControl(page, "Share").waitFor()
  await captureScreenshot("pdf-preview")
})

defineScene("PDF failures", {}, async (page, captureScreenshot) => {
  await longPressControl(page, /^Fushimi Inari/)
  await pressControl(page, "PDF")
  await setStandInState(page, "printerFault", "stall")
  await pressControl(page, "Create and share")
  await captureScreenshot("pdf-progress")
  await setStandInState(page, "printerFault", "error")
  await pressButtons(page, "Cancel", "Create and share")
  await captureScreenshot("pdf-error")
})
