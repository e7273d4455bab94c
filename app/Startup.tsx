import { useEffect, useEffectEvent, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { NewerSchemaError } from "@/lib/database/openDatabase"
import { resolveAppLocale } from "@/lib/i18n/appLocale"
import { applyAppLocale } from "@/lib/i18n/i18n"
import { readCachedLanguage } from "@/lib/i18n/languageCache"
import { useServices } from "@/lib/services/servicesContext"
import { startApp, type StartupResult } from "@/lib/workflows/startApp"

import { FailureScreen } from "./screens/FailureScreen"

type StartupState =
  | { status: "starting" }
  | { status: "started"; result: StartupResult }
  | { status: "failed"; error: unknown }

/** Opens the database behind the splash screen, then renders `children` or the reason it failed. */
export function Startup({
  children,
}: {
  children: (result: StartupResult) => ReactNode
}): ReactNode {
  const { i18n } = useTranslation()
  const services = useServices()
  const [state, setState] = useState<StartupState>({ status: "starting" })
  const isStarting = state.status === "starting"

  // The language comes first, so that no screen renders in another one.
  const finishStartup = useEffectEvent((nextState: StartupState, language: string | null) => {
    applyAppLocale(i18n, resolveAppLocale(language, services.getDeviceLocale()))
    setState(nextState)
  })

  useEffect(() => {
    if (!isStarting) return
    startApp(services).then(
      result => finishStartup({ status: "started", result }, result.settings.language),
      async (error: unknown) =>
        finishStartup({ status: "failed", error }, await readCachedLanguage(services.flagStore)),
    )
  }, [isStarting, services])

  if (state.status === "starting") return null
  if (state.status === "started") return children(state.result)
  return (
    <FailureScreen
      kind={state.error instanceof NewerSchemaError ? "newerSchema" : "openFailed"}
      error={state.error}
      onRetry={() => setState({ status: "starting" })}
    />
  )
}
