import { act, waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { schedules } from "@/lib/database/schema"

import { expectText, fillField, findControl, pressButtons } from "../interactions"
import { renderApp } from "../renderApp"

it("notifies a Cycle memo one minute ahead, and Done marks today", async () => {
  const { database, services } = await renderApp()
  const { clock, datePicker, scheduler } = services
  datePicker.pickDate.mockResolvedValue(new Date("2027-04-14T09:42"))
  await pressButtons("New memo", /^Cycle/)
  await fillField("Title", "Stretch")
  await pressButtons(/^Daily, 8:00/, /^Time/)
  await findControl(/^Time, 9:42/)
  await pressButtons("Save", "Back")
  await waitFor(() => expect(scheduler.getPendingRequests()).toMatchObject([{ title: "Stretch" }]))

  clock.advanceTime(60_000)
  const deliveries = scheduler.deliverDueNotifications()
  expect(deliveries).toMatchObject([{ title: "Stretch", hasDoneAction: true }])
  await act(() => scheduler.emitResponse({ action: "done", notification: deliveries[0]! }))

  await expectText("“Stretch” is done for today")
  expect(await database.select().from(schedules)).toMatchObject([{ lastDoneOn: "2027-04-14" }])
})
