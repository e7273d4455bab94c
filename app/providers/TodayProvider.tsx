import { useEffect, useState, type PropsWithChildren } from "react"

import { toIsoDate } from "@/lib/dates/isoDate"
import { TodayContext } from "@/lib/dates/todayContext"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { useServices } from "@/lib/services/servicesContext"

/** Polling also follows a change of the clock or the time zone, which a midnight timer misses. */
const POLL_INTERVAL_MS = 5000

export function TodayProvider({ children }: PropsWithChildren) {
  const { clock } = useServices()
  const [today, setToday] = useState(() => toIsoDate(clock.getCurrentTime()))

  useAppStateChange(() => setToday(toIsoDate(clock.getCurrentTime())))
  useEffect(() => {
    const timer = setInterval(() => setToday(toIsoDate(clock.getCurrentTime())), POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [clock])

  return <TodayContext value={today}>{children}</TodayContext>
}
