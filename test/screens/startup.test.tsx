import { render } from "@testing-library/react-native"
import { sql } from "drizzle-orm"
import { expect, it, vi } from "vitest"

import { App } from "@/app/App"
import { openDatabase } from "@/lib/database/openDatabase"

import { createFakeServices } from "../fakes/services"
import { expectText, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

it("starts on Retry after the database failed to open", async () => {
  const services = createFakeServices()
  services.openSqlConnection.mockRejectedValueOnce(new Error("unable to open database file"))
  await render(<App services={services} />)
  await expectText("Sheaf couldn’t open your memos")
  expect(services.systemUi.hideSplashScreen).toHaveBeenCalled()

  await pressControl("Retry")

  await expectText("No memos yet")
})

it("asks for an update when a newer version wrote the database", async () => {
  const services = createFakeServices()
  const database = await openDatabase(services)
  await database.run(sql`update __drizzle_migrations set created_at = created_at + 1`)

  await render(<App services={services} />)

  await expectText("Update Sheaf to continue")
})

it("recovers from a render error on Retry", async () => {
  vi.spyOn(console, "error").mockImplementationOnce(() => undefined)
  const services = createFakeServices()
  services.systemUi.setBackgroundColor.mockImplementationOnce(() => {
    throw new Error("injected failure")
  })
  await renderApp({ services })
  await expectText("Something went wrong")

  await pressControl("Retry")

  await expectText("No memos yet")
})

it("discards an empty new memo that was open when the app was killed", async () => {
  await renderApp({ memos: [{ isProvisional: true }] })

  await expectText("No memos yet")
})
