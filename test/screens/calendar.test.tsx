import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import type { Database } from "@/lib/database/database"
import { createEventTime } from "@/lib/dates/eventTime"
import { insertDefaultCycleSchedule } from "@/lib/schedules/scheduleRepository"

import { insertMemo, listMemos, type MemoOptions } from "../builders"
import { GERMANY_LOCALE } from "../fakes/coreServices"
import { expectNoText, expectText, findControl, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"
import { setTimeZone } from "../timeZone"

async function openCalendar(memos: MemoOptions[] = []) {
  const app = await renderApp({ memos })
  await pressControl("Calendar", "radio")
  return app
}

async function swipeCalendar(translationX: number) {
  await fireEvent(await findControl(/^Today, /), "deactivate", { translationX, velocityX: 0 })
}

async function expectMemoOnDate(database: Database, eventDate: string) {
  await waitFor(async () => expect(await listMemos(database)).toMatchObject([{ eventDate }]))
}

it("lists only the memos of the selected day", async () => {
  await openCalendar([{ title: "Picnic", localTime: "2027-04-03T12:00" }, { title: "Standup" }])

  await pressControl("Saturday, April 3, 1 memo")

  await expectText("Picnic")
  await expectNoText("Standup")
})

it("lists the reminders of the selected day", async () => {
  await renderApp({
    seedDatabase: async database => {
      const memo = await insertMemo(database, { template: "cycle", title: "Stretch" })
      await insertDefaultCycleSchedule(database, memo.key, memo.eventDate)
    },
  })
  await pressControl("Calendar", "radio")

  await pressControl("Tuesday, April 20")

  await expectText("No memos")
  expect(await findControl(/^Stretch, 8:00/)).toBeOnTheScreen()
})

it("shows the day's net amount per currency", async () => {
  await openCalendar([
    {
      entries: [
        { direction: "income", amountMinor: 5000 },
        { amountMinor: 300, currency: "JPY" },
      ],
    },
    { entries: [{ amountMinor: 1250 }] },
  ])

  expect(await findControl("Net on Apr 14: +$37.50")).toBeOnTheScreen()
  expect(await findControl("Net on Apr 14: −¥300")).toBeOnTheScreen()
})

it("shows a memo from Tokyo at its recorded day and time in Los Angeles", async () => {
  setTimeZone("America/Los_Angeles")
  const eventTime = createEventTime(Date.parse("2027-04-01T08:00+09:00"), 540)
  await openCalendar([{ title: "Breakfast", eventTime }])

  await pressControl("Thursday, April 1, 1 memo")

  await expectText(/^8:00\sAM$/)
})

it("creates a memo on the selected day from the tab bar", async () => {
  const { database } = await openCalendar()

  await pressButtons("Saturday, April 3", "New memo", /^Diary/)

  await expectMemoOnDate(database, "2027-04-03")
})

it("ignores the selected day when a memo is created from another tab", async () => {
  const { database } = await openCalendar()

  await pressButtons("Saturday, April 3", "Money", "New memo", /^Diary/)

  await expectMemoOnDate(database, "2027-04-14")
})

it.each([
  [-120, "May 2027"],
  [120, "March 2027"],
  [-20, "April 2027"],
])("after a horizontal drag of %i pt shows %s", async (translationX, expectedTitle) => {
  await openCalendar()

  await swipeCalendar(translationX)

  await expectText(expectedTitle)
})

it("jumps to a month of another year", async () => {
  await openCalendar([{ title: "First day", localTime: "2019-06-01T09:00" }])

  await pressButtons("April 2027", "2027")
  await pressControl("2019", "radio")
  await pressControl("June", "radio")

  await expectText("First day")
})

it("returns to the current date", async () => {
  await openCalendar()

  await pressButtons("Next month", "Today")

  expect(await findControl("Today, Wednesday, April 14")).toBeSelected()
})

it("lists seven days from the configured week start", async () => {
  await renderApp({ deviceLocale: GERMANY_LOCALE })
  await pressControl("Calendar", "radio")

  await pressControl("Week", "radio")

  const headings = await screen.findAllByRole("heading", { name: /April/ })
  expect(headings).toHaveLength(7)
  expect(headings[0]).toHaveTextContent(/^Monday.*12/)
})

it("opens a day that has more memos than the week lists", async () => {
  await openCalendar(
    Array.from({ length: 6 }, (_, index) => ({
      title: `Memo ${index}`,
      localTime: "2027-04-12T09:00",
    })),
  )
  await pressControl("Week", "radio")

  await pressControl("Show all 6 memos")

  await expectText("Memo 0")
})

it("leads to the latest match when the filter matches nothing in the month", async () => {
  await openCalendar([{ title: "Old idea", template: "idea", localTime: "2025-02-03T09:00" }])
  await pressControl("Filter")
  await pressControl("Idea", "checkbox")

  await pressButtons("Show 1 memo", "Go to latest")

  await expectText("Old idea")
})

it("offers no Create button on a day that the filter leaves empty", async () => {
  await openCalendar([{ title: "Standup" }])
  await pressControl("Filter")
  await pressControl("Idea", "checkbox")

  await pressControl("Show 0 memos")

  await expectText("No matching memos")
  await expectNoText("Create a memo")
})

it("reports a failed read of the day's reminders", async () => {
  const { services } = await renderApp()
  services.setSqlFault(/from "?schedules/)

  await pressControl("Calendar", "radio")

  await expectText("This couldn’t be loaded")
  expect(await findControl("Reminders", "heading")).toBeOnTheScreen()
})

it("loads the grid and the day with one Retry after every read failed", async () => {
  const { services } = await renderApp({ memos: [{ title: "Standup" }] })
  await expectText("Standup")
  services.setSqlFault(/select/)
  await pressControl("Calendar", "radio")
  await screen.findByRole("heading", { name: "This couldn’t be loaded" })
  services.setSqlFault(null)

  await pressControl("Retry")

  expect(await findControl(/^Today, .*1 memo$/)).toBeOnTheScreen()
  expect(await findControl(/^Standup/)).toBeOnTheScreen()
})
