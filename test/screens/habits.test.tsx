import { act, screen, waitFor } from "@testing-library/react-native"
import { describe, expect, it } from "vitest"

import type { Database } from "@/lib/database/database"
import { cycleCompletions, memos } from "@/lib/database/schema"

import {
  expectText,
  expectTextOrder,
  findControl,
  findField,
  pressButtons,
  pressControl,
  setAppState,
} from "../interactions"
import {
  buildSchedule,
  insertHabit,
  insertScheduledMemo,
  type ScheduledMemoOptions,
} from "../reminderBuilders"
import { renderApp } from "../renderApp"

function renderWithHabit(options?: ScheduledMemoOptions) {
  return renderApp({
    memos: [{ title: "Groceries" }],
    seedDatabase: database => insertHabit(database, options),
  })
}

async function expectDoneDates(database: Database, expected: string[]) {
  await waitFor(async () => {
    const rows = await database.select().from(cycleCompletions)
    expect(rows.map(row => row.doneOn).sort()).toEqual(expected)
  })
}

describe("Habits tab", () => {
  it("says when the limit leaves out a habit's schedule", async () => {
    const schedules = Array.from({ length: 65 }, () => buildSchedule("daily", "2027-04-10T20:00"))
    await renderWithHabit({ schedules })

    await pressControl("Habits")

    await expectText(/^Waiting for room/)
  })

  it("creates a Cycle memo from the empty state", async () => {
    await renderApp()

    await pressButtons("Habits", "Create a habit")

    expect(await findControl(/^Daily, 8:00/)).toBeOnTheScreen()
  })

  it("groups the habits by today's status, above the other reminders", async () => {
    await renderApp({
      seedDatabase: async database => {
        const mondays = buildSchedule("weekly", "2027-04-01T08:00", [1])
        await insertScheduledMemo(database, { title: "Bins", schedules: [mondays] })
        await insertHabit(database, { title: "Swim", schedules: [mondays] })
        await insertHabit(database, { title: "Read", doneDates: ["2027-04-14"] })
        await insertHabit(database)
      },
    })

    await pressButtons("Habits")

    const expected =
      "1 of 2 done|Still to do|Stretch|Done today|Read|Not due today|Swim|Upcoming reminders|Bins"
    await expectTextOrder(new RegExp(`^(${expected})$`), expected.split("|"))
  })

  it("marks a habit done with one tap", async () => {
    const { services } = await renderWithHabit({ doneDates: ["2027-04-13"] })

    await pressButtons("Habits", "Mark done: Stretch")

    await expectText("2 days")
    expect(services.haptics.playSuccess).toHaveBeenCalledOnce()
  })

  it("undoes Mark done", async () => {
    const { database } = await renderWithHabit()
    await pressButtons("Habits", "Mark done: Stretch")
    await expectText("Done today")

    await pressButtons("Undo")

    await expectDoneDates(database, [])
  })

  it("rolls over at midnight", async () => {
    const { services } = await renderWithHabit({ doneDates: ["2027-04-14"] })
    await pressButtons("Habits")
    await expectText("All done for today")

    services.clock.setTime("2027-04-15T00:00")
    await setAppState("active")

    await expectText("0 of 1 done")
  })
})

describe("Cycle memo", () => {
  it("moves the next reminder to tomorrow once it is done for today", async () => {
    await renderWithHabit()
    await pressButtons(/^Stretch/)

    await pressControl("Done for today", "checkbox")

    await expectText(/^Next: Tomorrow, 8:00/)
  })

  it("stays done when Done for today is pressed twice", async () => {
    const { database } = await renderWithHabit({ doneDates: ["2027-04-14"] })
    await pressButtons(/^Stretch/)

    await pressControl("Done for today", "checkbox")
    await pressButtons("Back")

    await expectDoneDates(database, ["2027-04-14"])
  })

  it("clears today's completion on Undo", async () => {
    const { database } = await renderWithHabit({ doneDates: ["2027-04-14"] })

    await pressButtons(/^Stretch/, "Undo, Done for today")

    await expectDoneDates(database, [])
  })

  it("corrects a past day in the history", async () => {
    await renderWithHabit({ doneDates: ["2027-04-10", "2027-04-11", "2027-04-13"] })
    await pressButtons(/^Stretch/)
    await expectTextOrder(/^\d+( days?|%)$/, ["1 day", "2 days", "75%"])

    await pressControl("Monday, April 12: missed", "checkbox")

    await expectTextOrder(/^\d+( days?|%)$/, ["4 days", "4 days", "100%"])
  })

  it("offers no future day", async () => {
    await renderWithHabit()

    await pressButtons(/^Stretch/)

    expect(await findControl(/^Thursday, April 15/, "checkbox")).toBeDisabled()
  })
})

describe("notification response", () => {
  /** Delivers the habit's notification on May 10 at 22:30. */
  async function deliverNotification() {
    const { database, services } = await renderWithHabit({
      schedules: [buildSchedule("daily", "2027-05-10T22:30")],
    })
    const { clock, scheduler } = services
    await waitFor(() => expect(scheduler.getPendingRequests()).not.toEqual([]))
    clock.setTime("2027-05-10T22:30")
    const notification = scheduler.deliverDueNotifications()[0]!
    const sendResponse = (action: "open" | "done") =>
      act(() => scheduler.emitResponse({ action, notification }))
    return { database, services, sendResponse }
  }

  async function expectOpenMemo(title: string) {
    await waitFor(async () => expect(await findField("Title")).toHaveDisplayValue(title))
  }

  it("marks the day of delivery when Done is pressed after midnight", async () => {
    const { database, services, sendResponse } = await deliverNotification()
    await setAppState("background")

    services.clock.setTime("2027-05-11T00:15")
    await sendResponse("done")
    await setAppState("active")

    await expectDoneDates(database, ["2027-05-10"])
    await pressButtons("Habits")
    await expectText("Still to do")
  })

  it("marks the day once when Done arrives twice", async () => {
    const { database, sendResponse } = await deliverNotification()

    await sendResponse("done")
    await sendResponse("done")

    await expectText("“Stretch” is done for today")
    await expectDoneDates(database, ["2027-05-10"])
  })

  it("applies a Done that launched the app", async () => {
    const { database, services, sendResponse } = await deliverNotification()
    await screen.unmount()

    await sendResponse("done")
    await renderApp({ services })

    await expectDoneDates(database, ["2027-05-10"])
  })

  it("opens the memo of a tap that launched the app", async () => {
    const { services, sendResponse } = await deliverNotification()
    await screen.unmount()

    await sendResponse("open")
    await renderApp({ services })

    await expectOpenMemo("Stretch")
  })

  it("schedules no catch-up for a tap that launched the app with inexact alarms", async () => {
    const { services } = await renderWithHabit()
    const { clock, scheduler } = services
    await waitFor(() => expect(scheduler.getPendingRequests()).not.toEqual([]))
    await screen.unmount()
    scheduler.state.permissions.exactAlarms = "denied"
    clock.setTime("2027-04-14T20:05")
    scheduler.scheduleNotification.mockClear()

    scheduler.emitResponse({
      action: "open",
      notification: scheduler.deliverDueNotifications()[0]!,
    })
    await renderApp({ services })

    await expectOpenMemo("Stretch")
    await waitFor(() => {
      expect(scheduler.scheduleNotification).toHaveBeenCalled()
      expect(scheduler.getPendingRequests()).toMatchObject([{ trigger: { type: "daily" } }])
    })
  })

  it("pushes one editor above another memo's editor", async () => {
    const { sendResponse } = await deliverNotification()
    await pressButtons(/^Groceries/)

    await sendResponse("open")
    await expectOpenMemo("Stretch")
    await sendResponse("open")
    await pressButtons("Back")

    await expectOpenMemo("Groceries")
  })

  it("says so when the memo has been deleted", async () => {
    const { database, sendResponse } = await deliverNotification()
    await database.delete(memos)

    await sendResponse("done")

    await expectText("This memo has been deleted.")
  })
})
