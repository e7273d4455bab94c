import { render, screen, waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { App } from "@/app/App"
import { updateSettings } from "@/lib/settings/settingsRepository"

import { GERMANY_LOCALE, US_LOCALE } from "../fakes/coreServices"
import { createFakeServices, type FakeServices } from "../fakes/services"
import {
  expectText,
  fillField,
  findControl,
  pressButtons,
  pressControl,
  setAppState,
} from "../interactions"
import { insertHabit } from "../reminderBuilders"
import { relaunchApp, renderApp } from "../renderApp"

const GERMAN_PHONE_LOCALE = { ...GERMANY_LOCALE, languageCodes: ["de"] }

async function selectLanguage(name: string) {
  await pressButtons("More", "Settings", "Language, System (English)")
  await pressControl(name, "radio")
}

async function renderFailedStartup(services: FakeServices) {
  services.openSqlConnection.mockRejectedValueOnce(new Error("unable to open database file"))
  await render(<App services={services} />)
}

it("starts in the phone's language, with its dates and amounts", async () => {
  await renderApp({
    deviceLocale: GERMAN_PHONE_LOCALE,
    memos: [{ localTime: "2020-03-05T08:00", entries: [{ amountMinor: 123450, currency: "EUR" }] }],
  })

  await findControl("Neues Memo")
  await expectText("März 2020")
  await expectText("−1.234,50 €")
})

it("applies the language from Settings at once", async () => {
  await renderApp()

  await selectLanguage("日本語")

  await findControl("言語, 日本語")
  await findControl("週の始まり, 日曜日")
})

it("keeps the selected language after a relaunch", async () => {
  const { services } = await renderApp()
  await selectLanguage("Español")
  await findControl("Idioma, Español")

  await relaunchApp(services)

  await findControl("Nueva nota")
})

it("returns to the phone's language", async () => {
  await renderApp({
    deviceLocale: GERMAN_PHONE_LOCALE,
    seedDatabase: database => updateSettings(database, { language: "en" }),
  })
  await pressButtons("More", "Settings", "Language, English")

  await pressControl("System (Deutsch)", "radio")

  await findControl("Sprache, System (Deutsch)")
})

it("follows a change of the phone's language while running", async () => {
  const { services } = await renderApp()
  await findControl("New memo")

  await setAppState("background")
  services.getDeviceLocale.mockReturnValue({ ...US_LOCALE, languageCodes: ["fr"] })
  await setAppState("active")

  await findControl("Nouvelle note")
})

it("reports a failed first startup in the phone's language", async () => {
  const services = createFakeServices()
  services.getDeviceLocale.mockReturnValue(GERMAN_PHONE_LOCALE)

  await renderFailedStartup(services)

  await expectText("Sheaf konnte deine Memos nicht öffnen")
})

it("reports a failed startup in the selected language", async () => {
  const { services } = await renderApp()
  await selectLanguage("Français")
  await findControl("Langue, Français")
  await screen.unmount()

  await renderFailedStartup(services)

  await expectText("Sheaf n’a pas pu ouvrir vos notes")
})

it("finds a currency by its translated name", async () => {
  await renderApp({ deviceLocale: GERMAN_PHONE_LOCALE })
  await pressButtons("Mehr", "Einstellungen", /^Währung/)

  await fillField("Währung suchen", "schweizer")

  await findControl("CHF · Schweizer Franken", "radio")
})

it("reschedules pending notifications in the selected language", async () => {
  const { services } = await renderApp({
    seedDatabase: database => insertHabit(database, { title: "Swim" }),
  })
  const listBodies = () => services.scheduler.getPendingRequests().map(request => request.body)
  await waitFor(() => expect(listBodies()).toEqual(["It’s time for your habit."]))

  await selectLanguage("Deutsch")

  await waitFor(() => expect(listBodies()).toEqual(["Zeit für deine Routine."]))
})
