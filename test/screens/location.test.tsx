import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { getMemo } from "@/lib/memos/memoRepository"
import type { Coordinates } from "@/lib/services/locationServices"

import { insertAttachment } from "../attachmentBuilders"
import type { MemoOptions } from "../builders"
import { createServicesWithFakeMap } from "../fakes/FakeMap"
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  pressButtons,
  pressControl,
} from "../interactions"
import { renderApp } from "../renderApp"

const MEMO_KEY = 1
const SYDNEY = { lat: -33.8568, lng: 151.2153 }

async function openEditor(memo: MemoOptions = {}) {
  const memos = [{ title: "Walk", ...memo }]
  const result = await renderApp({ services: createServicesWithFakeMap(), memos })
  await pressControl(/^Walk/)
  return result
}

async function openEditorWithPhoto() {
  const result = await renderApp({
    memos: [{ title: "Walk" }],
    seedDatabase: (database, { fileStore }) =>
      insertAttachment(database, fileStore, {
        memoKey: MEMO_KEY,
        capturedAt: "2027-04-03T06:10:00",
        capturedUtcOffsetMinutes: 660,
        capturedLat: SYDNEY.lat,
        capturedLng: SYDNEY.lng,
      }),
  })
  await pressControl(/^Walk/)
  return result
}

async function pressMap(coordinates: Coordinates) {
  await fireEvent.press(await screen.findByTestId("map"), coordinates)
}

it("adds the current position", async () => {
  await openEditor()

  await pressButtons("Add place", "Use current position")

  expect(await findControl("Place, 45.52° N, 122.67° W")).toBeOnTheScreen()
})

it("links to the settings when permission is refused", async () => {
  const { services } = await openEditor()
  services.locator.requestPermission.mockResolvedValue(false)

  await pressButtons("Add place", "Use current position", "Open settings")

  expect(services.systemUi.openAppSettings).toHaveBeenCalledOnce()
})

it("saves a dropped pin and its name after permission is refused", async () => {
  const { services, database } = await openEditor()
  services.locator.requestPermission.mockResolvedValue(false)
  await pressButtons("Add place", "Use current position")
  await expectText(/isn’t allowed to use your location/)

  await pressControl("Pick on the map")
  await pressMap(SYDNEY)
  await fillField("Place name", "Opera House")
  await pressControl("Save")

  await findControl("Place, Opera House")
  expect(await getMemo(database, MEMO_KEY)).toMatchObject(SYDNEY)
})

it("keeps a dropped pin when a position arrives late", async () => {
  const { services } = await openEditor()
  const fix = Promise.withResolvers<Coordinates>()
  services.locator.getCurrentCoordinates.mockReturnValue(fix.promise)
  await pressButtons("Add place", "Pick on the map")
  await expectText("Tap the map to drop a pin.")
  await pressControl("Use current position")

  await pressMap(SYDNEY)
  await act(async () => fix.resolve({ lat: 1, lng: 2 }))
  await pressControl("Save")

  expect(await findControl("Place, 33.86° S, 151.22° E")).toBeOnTheScreen()
})

it("asks before discarding a dropped pin", async () => {
  await openEditor()
  await pressButtons("Add place", "Pick on the map", "Drop the pin at the center")

  await pressButtons("Close", "Discard")

  expect(await findControl("Add place")).toBeOnTheScreen()
})

it("restores a removed location with Undo", async () => {
  const { database } = await openEditor({ ...SYDNEY, placeLabel: "Harbour" })
  await pressButtons("Place, Harbour", "Remove place")
  await findControl("Add place")

  await pressControl("Undo")

  await findControl("Place, Harbour")
  expect(await getMemo(database, MEMO_KEY)).toMatchObject(SYDNEY)
})

it("takes a photo's date and coordinates in one tap", async () => {
  const { database } = await openEditorWithPhoto()

  await pressControl(/^Use the photo’s date and place/)

  await expectNoText(/Use the photo’s/)
  expect(await getMemo(database, MEMO_KEY)).toMatchObject({ ...SYDNEY, eventDate: "2027-04-03" })
})

it("restores the memo's date and location with Undo", async () => {
  const { database } = await openEditorWithPhoto()

  await pressButtons(/^Use the photo’s date and place/, "Undo")

  await waitFor(async () =>
    expect(await getMemo(database, MEMO_KEY)).toMatchObject({ lat: null, eventDate: "2027-04-14" }),
  )
})

it("leaves the memo unchanged when a photo's suggestion is dismissed", async () => {
  const { database } = await openEditorWithPhoto()

  await pressControl("Dismiss suggestion")

  await expectNoText(/Use the photo’s/)
  expect(await getMemo(database, MEMO_KEY)).toMatchObject({ lat: null, eventDate: "2027-04-14" })
})
