import { expect, type Page } from "@playwright/test"

import { defineScene } from "./scene"
import { applyFilter } from "./viewSteps"
import { fillField, getControl, pressButtons, pressControl, setStandInState } from "../preview"

const CAMERA_MOVE_MS = 600

async function zoomToCluster(page: Page, name: string) {
  await pressControl(page, name)
  await page.waitForTimeout(CAMERA_MOVE_MS)
}

defineScene("map", { isMain: true }, async (page, captureScreenshot) => {
  await pressControl(page, "Map", "radio")
  await getControl(page, "6 memos here").waitFor()
  await captureScreenshot("map-world")
  await zoomToCluster(page, "6 memos here")
  await captureScreenshot("map-region")
  await zoomToCluster(page, "3 memos here")
  await captureScreenshot("map-street")
  // A short map still clusters two of the three.
  if (await getControl(page, "2 memos here").isVisible()) await zoomToCluster(page, "2 memos here")
  await pressControl(page, /^Pin: Fushimi Inari/)
  await captureScreenshot("map-callout")
})

defineScene("map controls", {}, async (page, captureScreenshot) => {
  await pressControl(page, "Map", "radio")
  await pressButtons(page, "Filter", "Expand Travel")
  await pressControl(page, /^Portugal/, "checkbox")
  await pressControl(page, /^Show \d+ memos/)
  await captureScreenshot("map-filtered")
  await pressControl(page, "Zoom out")
  await captureScreenshot("map-country")
  await pressControl(page, "Show my position")
  await expect(page.getByText("Finding your position…")).toBeHidden()
  await captureScreenshot("map-position")
  await setStandInState(page, "locationFault", "serviceOff")
  await pressControl(page, "Show my position")
  await captureScreenshot("map-location-off")
  await applyFilter(page, "Cycle")
  await captureScreenshot("map-no-results")
})

defineScene("location picker", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, /^Fushimi Inari/, "Place, Fushimi, Kyoto")
  await captureScreenshot("location-menu")
  await pressControl(page, "Pick on the map")
  await captureScreenshot("location-picker")
})

defineScene("first locations", { dataset: "empty" }, async (page, captureScreenshot) => {
  await pressControl(page, "Map", "radio")
  await captureScreenshot("map-empty")
  await setStandInState(page, "locationFault", "permissionDenied")
  await pressButtons(page, "Create a memo", /^General/, "Add place", "Use current position")
  await captureScreenshot("location-denied")
  await pressControl(page, "Pick on the map")
  await captureScreenshot("location-picker-empty")
  await pressButtons(page, "Close", "Back")

  await setStandInState(page, "locationFault", null)
  for (const title of ["Shelves for the hallway", "Window seat"]) {
    await pressButtons(page, "New memo", /^Idea/)
    await fillField(page, "Title", title)
    await pressButtons(page, "Add place", "Use current position", "Back")
  }
  await pressControl(page, "2 memos here")
  await captureScreenshot("map-shared-location")
})

defineScene("photo suggestion", {}, async (page, captureScreenshot) => {
  await pressControl(page, "Search")
  await fillField(page, "Search", "shoyu")
  await pressControl(page, /^Weeknight/)
  await page.getByText("Use the photo’s date and place").scrollIntoViewIfNeeded()
  await captureScreenshot("photo-suggestion")
})
