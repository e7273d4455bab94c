import { render, screen } from "@testing-library/react-native"

import { App } from "@/app/App"
import type { Database } from "@/lib/database/database"
import { openDatabase } from "@/lib/database/openDatabase"
import type { DeviceLocale } from "@/lib/services/coreServices"
import { initializeSettings } from "@/lib/settings/settingsRepository"

import { insertMemo, type MemoOptions } from "./builders"
import { createFakeServices, type FakeServices } from "./fakes/services"

interface RenderAppOptions {
  /** Pass the services of an earlier render to relaunch the app on the same storage. */
  services?: FakeServices
  deviceLocale?: DeviceLocale
  memos?: MemoOptions[]
  seedDatabase?: (database: Database, services: FakeServices) => Promise<unknown>
}

/**
 * Launches the whole app on fakes. Use `database` to check what the app stored. Write input files
 * beforehand: startup continues after this resolves, and must not run outside `act` or `waitFor`.
 */
export async function renderApp(options: RenderAppOptions = {}) {
  const { services = createFakeServices(), deviceLocale, memos = [], seedDatabase } = options
  if (deviceLocale) services.getDeviceLocale.mockReturnValue(deviceLocale)

  const database = await openDatabase(services)
  await initializeSettings(database, services.getDeviceLocale())
  for (const memo of memos) await insertMemo(database, memo)
  await seedDatabase?.(database, services)

  await render(<App services={services} />)
  return { services, database }
}

export async function relaunchApp(services: FakeServices) {
  await screen.unmount()
  return renderApp({ services })
}
