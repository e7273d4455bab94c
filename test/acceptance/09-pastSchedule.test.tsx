import { expect, it } from "vitest"

import { schedules } from "@/lib/database/schema"

import { expectText, findControl, pressButtons } from "../interactions"
import { renderApp } from "../renderApp"

it("blocks saving a one-off in the past", async () => {
  const { database, services } = await renderApp({ memos: [{ title: "Renew passport" }] })
  services.datePicker.pickDate.mockResolvedValue(new Date("2027-04-13T09:00"))
  await pressButtons(/^Renew passport/, "Add reminder", /^When/)
  await findControl(/^When, Yesterday/)

  await pressButtons("Set reminder")

  await expectText("Pick a future time.")
  expect(await database.$count(schedules)).toBe(0)
})
