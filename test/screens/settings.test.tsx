import { waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { COLORS_BY_SCHEME } from "@/lib/theme/colors"

import { GERMANY_LOCALE } from "../fakes/coreServices"
import {
  expectText,
  expectTextOrder,
  fillField,
  findControl,
  pressButtons,
  pressControl,
} from "../interactions"
import { relaunchApp, renderApp } from "../renderApp"

it("takes the currency and week start from the phone on the first launch", async () => {
  await renderApp({ deviceLocale: GERMANY_LOCALE })

  await pressButtons("More", "Settings")

  await expectText("EUR · Euro")
  await expectText("Monday")
})

it("keeps a changed week start after a relaunch", async () => {
  const { services } = await renderApp()
  await pressButtons("More", "Settings", /^Week starts on/)
  await pressControl("Saturday", "radio")
  await findControl("Week starts on, Saturday")

  await relaunchApp(services)
  await pressButtons("More", "Settings")

  await expectText("Saturday")
})

it("lists the default template first in the picker", async () => {
  await renderApp()
  await pressButtons("More", "Settings", /^Default template/)
  await pressControl("Diary", "radio")

  await pressButtons("Back", "New memo")

  await expectTextOrder(/^(Diary|General)$/, ["Diary", "General"])
})

it("changes no entry when the currency changes", async () => {
  await renderApp({ memos: [{ entries: [{ amountMinor: 500 }] }] })
  await pressButtons("More", "Settings", /^Currency/)
  await fillField("Search currencies", "jpy")
  await pressControl(/^JPY/, "radio")
  await findControl(/^Currency, JPY/)

  await pressButtons("Back", "Memos")

  await expectText("−$5.00")
})

it("applies the dark theme", async () => {
  const { services } = await renderApp()
  await pressButtons("More", "Settings")

  await pressControl("Dark", "radio")

  await waitFor(() =>
    expect(services.systemUi.setBackgroundColor).toHaveBeenLastCalledWith(
      COLORS_BY_SCHEME.dark.background,
    ),
  )
})

it("shows the app version in About", async () => {
  await renderApp()

  await pressButtons("More", "About Sheaf")

  await expectText("Version 1.2.3")
})

it("opens the tips of the current screen", async () => {
  await renderApp()

  await pressButtons("More", "Settings", "Tips")

  await expectText(/^System follows your phone/)
})
