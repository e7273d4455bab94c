import Constants from "expo-constants"
import { randomUUID } from "expo-crypto"
import { SafeAreaProvider } from "react-native-safe-area-context"

import type { CoreServices } from "@/lib/services/coreServices"

import { createDatePicker } from "./datePicker"
import { getDeviceLocale } from "./deviceLocale"
import { haptics } from "./haptics"
import { openSqlConnection } from "./sqlConnection"
import { createSystemUi } from "./systemUi"

export function createCoreServices(): CoreServices {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    clock: { getCurrentTime: Date.now },
    createId: randomUUID,
    datePicker: createDatePicker(),
    getDeviceLocale,
    haptics,
    openSqlConnection,
    SafeAreaProvider,
    systemUi: createSystemUi(),
  }
}
