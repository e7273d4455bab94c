import type { ComponentType, PropsWithChildren } from "react"

import type { DatePicker } from "./datePicker"
import type { SqlConnection } from "./sqlConnection"

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getCurrentTime: () => number
}

export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: string[]
  regionCode: string | null
  currencyCode: string | null
  decimalSeparator: string
  groupingSeparator: string
  uses24HourClock: boolean
  /** 0 is Sunday. */
  weekStart: number
}

export interface Haptics {
  playSelection: () => void
  playImpact: () => void
  playSuccess: () => void
}

export interface SystemUi {
  setBackgroundColor: (color: string) => void
  hideSplashScreen: () => void
  openAppSettings: () => Promise<void>
}

export interface CoreServices {
  appVersion: string
  clock: Clock
  createId: () => string
  datePicker: DatePicker
  getDeviceLocale: () => DeviceLocale
  haptics: Haptics
  openSqlConnection: () => Promise<SqlConnection>
  SafeAreaProvider: ComponentType<PropsWithChildren>
  systemUi: SystemUi
}
