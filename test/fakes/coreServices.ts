import { randomUUID } from "node:crypto"

import type { PropsWithChildren } from "react"
import { vi } from "vitest"

import type { CoreServices, DeviceLocale } from "@/lib/services/coreServices"
import type { DatePickerOptions } from "@/lib/services/datePicker"
import type { SqlConnection } from "@/lib/services/sqlConnection"

import { createFakeClock } from "./clock"
import { openNodeSqlConnection } from "../node/sqlConnection"

export const US_LOCALE: DeviceLocale = {
  languageCodes: ["en"],
  regionCode: "US",
  currencyCode: "USD",
  decimalSeparator: ".",
  groupingSeparator: ",",
  uses24HourClock: false,
  weekStart: 0,
}

export const GERMANY_LOCALE: DeviceLocale = {
  languageCodes: ["en"],
  regionCode: "DE",
  currencyCode: "EUR",
  decimalSeparator: ",",
  groupingSeparator: ".",
  uses24HourClock: true,
  weekStart: 1,
}

/** The database outlives a close, so rendering again with the same services is a relaunch. */
export function createFakeCoreServices() {
  const storage = openNodeSqlConnection()
  const sqlFault: { pattern: RegExp | null } = { pattern: null }
  const connection: SqlConnection = {
    executeQuery: async (sql, parameters) => {
      if (sqlFault.pattern?.test(sql)) throw new Error("database or disk is full")
      return storage.executeQuery(sql, parameters)
    },
    closeConnection: async () => undefined,
  }

  const services = {
    appVersion: "1.2.3",
    clock: createFakeClock(),
    createId: (): string => randomUUID(),
    datePicker: {
      presentation: "dialog" as const,
      pickDate: vi.fn<(options: DatePickerOptions) => Promise<Date | null>>(async () => null),
    },
    getDeviceLocale: vi.fn(() => US_LOCALE),
    haptics: { playSelection: vi.fn(), playImpact: vi.fn(), playSuccess: vi.fn() },
    openSqlConnection: vi.fn(async () => connection),
    SafeAreaProvider: ({ children }: PropsWithChildren) => children,
    systemUi: {
      setBackgroundColor: vi.fn(),
      hideSplashScreen: vi.fn(),
      openAppSettings: vi.fn(async () => undefined),
    },
  } satisfies CoreServices

  return {
    ...services,
    /** Makes statements that match `pattern` fail as on a full disk. Null ends the fault. */
    setSqlFault: (pattern: RegExp | null) => {
      sqlFault.pattern = pattern
    },
  }
}
