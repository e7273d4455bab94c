import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location"

import type { Locator } from "@/lib/services/locationServices"

export const locator: Locator = {
  isServiceEnabled: hasServicesEnabledAsync,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  getCurrentCoordinates: async () => {
    const { coords } = await getCurrentPositionAsync({
      // Lower accuracies skip GPS on Android, so they get no fix without a network.
      accuracy: Accuracy.High,
      // That dialog asks to turn on Google's network location.
      mayShowUserSettingsDialog: false,
    })
    return { lat: coords.latitude, lng: coords.longitude }
  },
}
