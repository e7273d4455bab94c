import { defineScene } from "./scene"
import { scrollToHeading } from "./viewSteps"
import { getControl, pressButtons, pressControl, setStandInState } from "../preview"

defineScene("failed and slow reads in the views", {}, async (page, captureScreenshot) => {
  await getControl(page, /^Fushimi Inari/).waitFor()
  await setStandInState(page, "databaseFault", "readError")
  for (const [name, role] of [
    ["Calendar", "radio"],
    ["Map", "radio"],
    ["Money", "button"],
    ["Habits", "button"],
  ] as const) {
    await pressControl(page, name, role)
    await getControl(page, "Retry").first().waitFor()
    await captureScreenshot(`${name.toLowerCase()}-error`)
  }
  await setStandInState(page, "databaseFault", "readStall")
  await pressButtons(page, "More", "Export")
  await getControl(page, "Loading", "progressbar").waitFor()
  await captureScreenshot("export-loading")
})

defineScene(
  "edge cases in the views",
  { dataset: "edgeCases", isMain: true },
  async (page, captureScreenshot) => {
    await pressControl(page, "Habits")
    await page.getByText(/^Waiting for room/).waitFor()
    await captureScreenshot("habits-over-limit")
    await pressControl(page, /^Read one chapter/)
    await scrollToHeading(page, "Reminders")
    await captureScreenshot("reminder-over-limit")
    await pressButtons(page, "Back", "Money")
    await getControl(page, /^All spending/).waitFor()
    await captureScreenshot("money-large-amounts")
    await scrollToHeading(page, "By category")
    await captureScreenshot("money-long-names")
    await pressControl(page, /^All spending/)
    await captureScreenshot("budgets-large-amounts")
  },
)
