import { screen } from "@testing-library/react-native"
import { expect, it, vi } from "vitest"

import { DayCell } from "@/components/calendar/DayCell"
import { MoneyEntryRow } from "@/components/money/MoneyEntryRow"
import { Text } from "@/components/ui/Text"

import { createFakeServices } from "../fakes/services"
import { expectText, fillField, findControl, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

vi.mock("@/components/calendar/DayCell", { spy: true })
vi.mock("@/components/money/MoneyEntryRow", { spy: true })
// Every row and section renders a Text, so its calls show what rendered.
vi.mock("@/components/ui/Text", { spy: true })

const HIDDEN_SCREEN_QUERY_PATTERNS = [/memos_list_order/, /occurred_on" >=/, /template = 'cycle'/]

function listRenderedTexts() {
  return vi.mocked(Text).mock.calls.map(([props]) => props.children)
}

async function openMemoOverAllTabs() {
  const services = createFakeServices()
  const executeQuery = vi.spyOn(await services.openSqlConnection(), "executeQuery")
  await renderApp({ services, memos: [{ title: "Trip", tagPaths: ["Travel"], entries: [{}] }] })
  await pressButtons(/^Money/, /^Habits/, /^Memos/, /^Trip/)
  await expectText("Amounts")
  await findControl(/Travel/)

  function listExecutedPatterns() {
    return HIDDEN_SCREEN_QUERY_PATTERNS.filter(pattern =>
      executeQuery.mock.calls.some(([sql]) => pattern.test(sql)),
    )
  }
  return { executeQuery, listExecutedPatterns }
}

it("renders only the save status on a keystroke", async () => {
  await openMemoOverAllTabs()
  vi.mocked(Text).mockClear()

  await fillField("Content", "a")

  expect(listRenderedTexts()).toEqual(["Saving…"])
})

it("does not render the covered list while a search is typed", async () => {
  await renderApp({ memos: [{ title: "Trip" }] })
  await findControl(/^Trip/)
  await pressControl("Search")

  await fillField("Search", "tri")
  await expectText("Tri")

  expect(screen.getAllByText("Tri", { includeHiddenElements: true })).toHaveLength(1)
})

it("does not render the hidden calendar and Money tab while a search is typed", async () => {
  await renderApp({ memos: [{ title: "Trip", entries: [{}] }] })
  await pressControl("Calendar", "radio")
  await pressControl(/^Money/)
  await findControl(/^Trip/)
  await pressButtons(/^Memos/, "Search")
  await findControl(/^Trip/)
  vi.clearAllMocks()

  await fillField("Search", "tri")
  await expectText("Tri")

  expect(DayCell).not.toHaveBeenCalled()
  expect(MoneyEntryRow).not.toHaveBeenCalled()
})

it("highlights a search term only once its results have arrived", async () => {
  await renderApp({ memos: [{ title: "Trip" }] })
  await pressControl("Search")
  await fillField("Search", "t")
  await expectText("T")
  vi.mocked(Text).mockClear()

  await fillField("Search", "tr")
  await expectText("Tr")

  expect(listRenderedTexts().filter(text => text === "Tr")).toHaveLength(1)
})

it("refetches no hidden screen after an autosave", async () => {
  const { executeQuery, listExecutedPatterns } = await openMemoOverAllTabs()
  expect(listExecutedPatterns()).toEqual(HIDDEN_SCREEN_QUERY_PATTERNS)
  executeQuery.mockClear()

  await fillField("Content", "Packed")
  await expectText("Saved")

  expect(executeQuery).toHaveBeenCalledWith("commit", [])
  expect(listExecutedPatterns()).toEqual([])
})

it("refetches only the list when the editor closes", async () => {
  const { executeQuery, listExecutedPatterns } = await openMemoOverAllTabs()
  executeQuery.mockClear()

  await fillField("Content", "Packed")
  await pressControl("Back")
  await expectText("Packed")

  expect(listExecutedPatterns()).toEqual([/memos_list_order/])
})
