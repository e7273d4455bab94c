import Constants from "expo-constants"
import { Platform } from "react-native"

import type { LocationServices } from "@/lib/services/locationServices"

import { locator } from "./locator"
import { NativeMap } from "./NativeMap"

export function createLocationServices(): LocationServices {
  // Google Maps crashes the app if it mounts without an API key.
  const hasMapProvider =
    Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true
  return { locator, NativeMap: hasMapProvider ? NativeMap : null }
}
