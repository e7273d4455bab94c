import { fireEvent, screen } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { COLORS_BY_SCHEME } from "@/lib/theme/colors"

import type { MemoOptions } from "../builders"
import { createServicesWithFakeMap } from "../fakes/FakeMap"
import { expectNoText, expectText, findControl, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

const SHRINE: MemoOptions = { title: "Shrine", template: "diary", lat: 34.9671, lng: 135.7727 }
const STATION: MemoOptions = { title: "Station", lat: 34.9858, lng: 135.7588 }
const MUSEUM: MemoOptions = { title: "Museum", lat: 35.7141, lng: 139.7774 }

async function openMap(memos: MemoOptions[]) {
  const result = await renderApp({ services: createServicesWithFakeMap(), memos })
  await pressControl("Map", "radio")
  return result
}

it("says so when no memo has coordinates", async () => {
  await openMap([{ title: "Idea", placeLabel: "Home" }])

  await expectText("No memos have a place yet.")
})

it("draws a pin in its template's color", async () => {
  await openMap([SHRINE])

  expect(await findControl("Pin: Shrine")).toHaveStyle({
    backgroundColor: COLORS_BY_SCHEME.light["pink-solid"],
  })
})

it("opens a memo from its pin's callout", async () => {
  await openMap([SHRINE, MUSEUM])

  await pressButtons("Pin: Shrine", /^Shrine/)

  expect(await findControl("Place, 34.97° N, 135.77° E")).toBeOnTheScreen()
})

it("closes the callout on a tap on the map", async () => {
  await openMap([SHRINE])
  await pressControl("Pin: Shrine")
  await expectText("Shrine")

  await fireEvent.press(screen.getByTestId("map"), { lat: 35, lng: 135 })

  await expectNoText("Shrine")
})

it("zooms in on a cluster until its pins separate", async () => {
  await openMap([SHRINE, STATION, MUSEUM])

  await pressControl("2 memos here")

  expect(await findControl("Pin: Shrine")).toBeOnTheScreen()
  expect(await findControl("Pin: Station")).toBeOnTheScreen()
})

it("lists all memos at the same coordinates", async () => {
  await openMap([SHRINE, { ...SHRINE, title: "Second visit" }])

  await pressControl("2 memos here")

  await expectText("Shrine")
  await expectText("Second visit")
})

it("moves to the memos of a new filter", async () => {
  await openMap([SHRINE, MUSEUM, { title: "Tram", lat: 38.71, lng: -9.13, tagPaths: ["Lisbon"] }])
  await findControl("Pin: Shrine")

  await pressControl("Filter")
  await pressControl(/^Lisbon/, "checkbox")
  await pressControl("Show 1 memo")

  expect(await findControl("Pin: Tram")).toBeOnTheScreen()
})

it("offers to clear a filter whose memos have no coordinates", async () => {
  await openMap([SHRINE, { title: "Report", tagPaths: ["Work"] }])
  await pressControl("Filter")
  await pressControl(/^Work/, "checkbox")

  await pressButtons("Show 1 memo", "Clear search and filters")

  expect(await findControl("Pin: Shrine")).toBeOnTheScreen()
})

it("moves to the current position on request", async () => {
  const { services } = await openMap([SHRINE, MUSEUM, { title: "Cafe", lat: 45.52, lng: -122.67 }])
  await findControl("Pin: Shrine")
  expect(services.locator.requestPermission).not.toHaveBeenCalled()

  await pressControl("Show my position")

  expect(await findControl("Pin: Cafe")).toBeOnTheScreen()
})

it("shows pins on the offline map in a build without a map provider", async () => {
  await renderApp({ memos: [SHRINE] })
  await pressControl("Map", "radio")
  const layout = { x: 0, y: 0, width: 390, height: 540 }
  await fireEvent(await screen.findByTestId("offline-map"), "layout", { nativeEvent: { layout } })

  await pressControl("Pin: Shrine")

  expect(await findControl(/^Shrine/)).toBeOnTheScreen()
})
