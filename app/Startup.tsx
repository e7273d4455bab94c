import { useEffect, useState, type ReactNode } from "react"

import { NewerSchemaError } from "@/lib/database/openDatabase"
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
  const services = useServices()
  const [state, setState] = useState<StartupState>({ status: "starting" })
  const isStarting = state.status === "starting"

  useEffect(() => {
    if (!isStarting) return
    startApp(services).then(
      result => setState({ status: "started", result }),
      (error: unknown) => setState({ status: "failed", error }),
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
