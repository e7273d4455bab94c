import "@/global.css"

import { Provider as JotaiProvider } from "jotai"
import { useState } from "react"
import { I18nextProvider } from "react-i18next"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"

import { applyServiceTimeouts } from "@/lib/async/serviceTimeouts"
import { createI18n } from "@/lib/i18n/i18n"
import type { Services } from "@/lib/services/services"
import { ServicesContext } from "@/lib/services/servicesContext"
import type { StartupResult } from "@/lib/workflows/startApp"

import { ErrorBoundary } from "./ErrorBoundary"
import { NavigationRoot } from "./navigation/NavigationRoot"
import { DatabaseProvider } from "./providers/DatabaseProvider"
import { DraftProvider } from "./providers/DraftProvider"
import { LocaleProvider } from "./providers/LocaleProvider"
import { SettingsProvider } from "./providers/SettingsProvider"
import { TodayProvider } from "./providers/TodayProvider"
import { Startup } from "./Startup"

export function App({ services: deviceServices }: { services: Services }) {
  const [services] = useState(() => applyServiceTimeouts(deviceServices))
  const [i18n] = useState(createI18n)
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <JotaiProvider>
          <GestureHandlerRootView>
            <services.SafeAreaProvider>
              <KeyboardProvider>
                <Startup>{result => <StartedApp {...result} />}</Startup>
              </KeyboardProvider>
            </services.SafeAreaProvider>
          </GestureHandlerRootView>
        </JotaiProvider>
      </I18nextProvider>
    </ServicesContext>
  )
}

function StartedApp({ database, settings }: StartupResult) {
  // Drafts live above the error boundary, so that a render error loses no typed text.
  return (
    <DatabaseProvider database={database}>
      <DraftProvider>
        <ErrorBoundary>
          <SettingsProvider initialSettings={settings}>
            <TodayProvider>
              <LocaleProvider>
                <NavigationRoot />
              </LocaleProvider>
            </TodayProvider>
          </SettingsProvider>
        </ErrorBoundary>
      </DraftProvider>
    </DatabaseProvider>
  )
}
