import { act, fireEvent, screen } from "@testing-library/react-native"
import { afterEach, expect, it, vi } from "vitest"

import { MemoRow } from "@/components/memos/MemoRow"
import { MoneyEntryRow } from "@/components/money/MoneyEntryRow"
import { MEMO_PAGE_SIZE } from "@/lib/memos/memoListRepository"

import { createFakeServices } from "../fakes/services"
import {
  expectText,
  fillField,
  findControl,
  findField,
  pressButtons,
  pressControl,
} from "../interactions"
import { renderApp } from "../renderApp"

vi.mock("@/components/memos/MemoRow", { spy: true })
vi.mock("@/components/money/MoneyEntryRow", { spy: true })

const TRIP_MEMO = { title: "Trip", tagPaths: ["Travel"], entries: [{}] }
const TEN_MINUTES_MS = 600_000

afterEach(() => {
  vi.useRealTimers()
})

it("renders no row when the user switches between visited tabs", async () => {
  await renderApp({ memos: [TRIP_MEMO] })
  await findControl(/^Trip.*Travel/)
  await pressControl(/^Money/)
  await findControl(/^Trip/)
  vi.clearAllMocks()

  await pressButtons(/^Memos/, /^Money/)

  expect(MemoRow).not.toHaveBeenCalled()
  expect(MoneyEntryRow).not.toHaveBeenCalled()
})

it("keeps the list's rows mounted while the calendar shows", async () => {
  await renderApp({ memos: [TRIP_MEMO] })
  const row = await findControl(/^Trip/)

  await pressControl("Calendar", "radio")
  await pressControl("List", "radio")

  expect(row).toBeOnTheScreen()
})

it("shows in the list an edit that was made while the calendar hid it", async () => {
  await renderApp({ memos: [TRIP_MEMO] })
  await findControl(/^Trip/)
  await pressControl("Calendar", "radio")
  await pressControl(/^Trip/)
  await fillField("Title", "Voyage")
  await pressControl("Back")
  await findControl(/^Voyage/)

  await pressControl("List", "radio")

  await expectText("Voyage")
})

it("shows an edit after the covered list has loaded another page", async () => {
  const olderMemos = Array.from({ length: MEMO_PAGE_SIZE }, () => ({ title: "Older" }))
  await renderApp({ memos: [{ title: "Oldest" }, ...olderMemos, TRIP_MEMO] })
  const row = await findControl(/^Trip/)
  const scrollList = (y: number) =>
    fireEvent.scroll(row, { nativeEvent: { contentOffset: { x: 0, y } } })
  await pressControl(/^Trip/)
  await fillField("Title", "Voyage")
  await expectText("Saved")

  await scrollList(3000)
  await screen.findByText("Oldest", { includeHiddenElements: true })
  await pressControl("Back")
  await scrollList(0)

  await expectText("Voyage")
})

it("renders no list row when a memo opens and closes", async () => {
  await renderApp({ memos: [TRIP_MEMO] })
  await findControl(/^Trip.*Travel/)
  vi.clearAllMocks()

  await pressControl(/^Trip/)
  await findField("Content")
  await pressControl("Back")
  await findControl(/^Trip/)

  expect(MemoRow).not.toHaveBeenCalled()
})

it("commits nothing when an unchanged memo closes", async () => {
  const services = createFakeServices()
  const executeQuery = vi.spyOn(await services.openSqlConnection(), "executeQuery")
  await renderApp({ services, memos: [TRIP_MEMO] })
  await pressControl(/^Trip/)
  await findField("Content")
  executeQuery.mockClear()

  // A memo reopens only after its previous editing session has finished.
  await pressButtons("Back", /^Trip/)
  await findField("Content")

  expect(executeQuery).not.toHaveBeenCalledWith("commit", [])
})

it("shows a memo's tags and amounts together with its text", async () => {
  const services = createFakeServices()
  const connection = await services.openSqlConnection()
  const { executeQuery } = connection
  // A phone answers each statement in a later task.
  vi.spyOn(connection, "executeQuery").mockImplementation(async (sql, parameters) => {
    await new Promise(resolve => setTimeout(resolve, 5))
    return executeQuery(sql, parameters)
  })
  await renderApp({ services, memos: [TRIP_MEMO] })

  await pressControl(/^Trip/)
  await screen.findByLabelText("Content", {}, { interval: 1 })

  expect(screen.getByText("Travel")).toBeOnTheScreen()
  expect(screen.getByText("Amounts")).toBeOnTheScreen()
})

it("keeps the editor mounted while another screen covers it for ten minutes", async () => {
  vi.useFakeTimers({ shouldAdvanceTime: true })
  await renderApp({ memos: [TRIP_MEMO] })
  await pressControl(/^Trip/)
  const contentField = await findField("Content")

  await pressControl(/drawing/i)
  await act(() => vi.advanceTimersByTimeAsync(TEN_MINUTES_MS))
  await pressControl("Close")
  await findField("Content")

  expect(contentField).toBeOnTheScreen()
})
