import Constants from "expo-constants"
import { getCurrentPositionAsync } from "expo-location"
import { Platform } from "react-native"
import { expect, it, vi } from "vitest"

import { createLocationServices } from "./locationServices"
import { NativeMap } from "./NativeMap"

vi.mock("expo-constants", () => ({ default: { expoConfig: { extra: {} } } }))
vi.mock("react-native-maps", () => ({ default: "MapView", Marker: "Marker" }))
vi.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: vi.fn(async () => ({ coords: { latitude: 35, longitude: 135 } })),
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: async () => ({ granted: false, status: "denied" }),
}))

function getNativeMap(hasGoogleMapsApiKey: boolean) {
  Constants.expoConfig!.extra = { hasGoogleMapsApiKey }
  return createLocationServices().NativeMap
}

it("has a native map without a Google Maps key on iOS only", () => {
  expect(getNativeMap(false)).toBe(Platform.OS === "ios" ? NativeMap : null)
})

it("has a native map with a Google Maps key", () => {
  expect(getNativeMap(true)).toBe(NativeMap)
})

it("reports a denied permission", async () => {
  expect(await createLocationServices().locator.requestPermission()).toBe(false)
})

it("requests a GPS fix without the network location dialog", async () => {
  const coordinates = await createLocationServices().locator.getCurrentCoordinates()

  expect(coordinates).toEqual({ lat: 35, lng: 135 })
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  })
})
