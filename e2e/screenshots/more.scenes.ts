import { defineScene } from "./scene"
import { getControl, pressButtons, pressControl } from "../preview"

defineScene("more", { isMain: true }, async (page, captureScreenshot) => {
  await pressControl(page, "More")
  await getControl(page, /^Storage, \d/).waitFor()
  await captureScreenshot("more")
  await pressControl(page, /^Storage/)
  await captureScreenshot("storage")
  await pressButtons(page, "Back", "Export")
  await captureScreenshot("export")
  await pressButtons(page, "Back", "Settings")
  await captureScreenshot("settings")
  await pressButtons(page, "Back", "About Sheaf")
  await captureScreenshot("about")
})

defineScene("settings sheets", {}, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Settings", /^Default template/)
  await captureScreenshot("settings-template")
  await pressControl(page, "General", "radio")
  await pressControl(page, /^Language/)
  await captureScreenshot("settings-language")
  await pressControl(page, "English", "radio")
  await pressButtons(page, "Back", "About Sheaf", "Open-source licenses")
  await captureScreenshot("licenses")
  await pressControl(page, /^@babel\/runtime/)
  await captureScreenshot("license")
})
