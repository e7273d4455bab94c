import { startOfMinute } from "date-fns/startOfMinute"
import { useEffect, useState } from "react"

import { useAppStateChange } from "@/lib/react/useAppStateChange"
import type { Clock } from "@/lib/services/coreServices"
import { useServices } from "@/lib/services/servicesContext"

const POLL_INTERVAL_MS = 5000

function getCurrentMinute(clock: Clock): number {
  return startOfMinute(clock.getCurrentTime()).getTime()
}

/** Returns the instant at which the current minute began, and renders again for the next one. */
export function useCurrentMinute(): number {
  const { clock } = useServices()
  const [minute, setMinute] = useState(() => getCurrentMinute(clock))

  useAppStateChange(() => setMinute(getCurrentMinute(clock)))
  useEffect(() => {
    const timer = setInterval(() => setMinute(getCurrentMinute(clock)), POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [clock])

  return minute
}
