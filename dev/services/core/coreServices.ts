import type { CoreServices } from "@/lib/services/coreServices"
import { version } from "@/package.json"
import { getDeviceLocale } from "@/platform/core/deviceLocale"

import { BrowserDatePicker } from "./BrowserDatePicker"
import { applyDatabaseFaults } from "./databaseFaults"
import { PhoneSafeAreaProvider } from "./PhoneSafeAreaProvider"
import { hideSplashScreen } from "./splashScreen"
import { openWorkerConnection } from "./sqlConnection"

const ignoreCall = (): void => undefined

function simulateRenderFault(): void {
  if (localStorage.getItem("renderFault") === "error") throw new Error('renderFault is "error"')
}

export function createCoreServices(storageName: string): CoreServices {
  return {
    appVersion: version,
    clock: { getCurrentTime: () => Date.now() },
    createId: () => crypto.randomUUID(),
    datePicker: { presentation: "inline", View: BrowserDatePicker },
    getDeviceLocale,
    haptics: { playSelection: ignoreCall, playImpact: ignoreCall, playSuccess: ignoreCall },
    openSqlConnection: () => openWorkerConnection(storageName).then(applyDatabaseFaults),
    SafeAreaProvider: PhoneSafeAreaProvider,
    systemUi: {
      setBackgroundColor: simulateRenderFault,
      hideSplashScreen,
      openAppSettings: () => Promise.resolve(),
    },
  }
}
