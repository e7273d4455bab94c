import { describe, expect, it, vi } from "vitest"

import { getDayMarkers, listDayMemoPage } from "@/lib/calendar/calendarRepository"
import type { Database } from "@/lib/database/database"
import { getMonthPeriod } from "@/lib/dates/period"
import { EMPTY_FILTER } from "@/lib/filter/memoFilter"
import { listHabits } from "@/lib/habits/habitRepository"
import { createClusterGrid } from "@/lib/map/clusters"
import { listMemoClusters } from "@/lib/map/mapRepository"
import { listMemoPage } from "@/lib/memos/memoListRepository"
import { createTextWriter } from "@/lib/revisions/textWriter"
import type { Services } from "@/lib/services/services"
import { getPeriodStatistics } from "@/lib/statistics/periodStatistics"
import { startApp } from "@/lib/workflows/startApp"

import { insertMemo, listMemos } from "../builders"
import { createFakeServices } from "../fakes/services"

type Operation = (database: Database, services: Services) => Promise<unknown>

const DATE = "2027-04-14"
const GRID = createClusterGrid({ south: 30, north: 40, west: 130, east: 140 }, 390)
/** The tables that grow with the library. */
const TABLE_SCAN_PATTERN =
  /^SCAN (memos|memo_contents|memo_search_texts|search_words|memo_tags|money_entries|attachments|content_revisions|cycle_completions)\b/
/** A scan in list order stops after a page, and a partial index holds only its few rows. */
const BOUNDED_SCAN_PATTERN = /memos_list_order|memos_cycle|memos_provisional|attachments_original/

/** Returns the steps of the query plans of all statements that `runOperation` executes. */
async function explainOperation(runOperation: Operation) {
  const services = createFakeServices()
  const connection = await services.openSqlConnection()
  const executeQuery = vi.spyOn(connection, "executeQuery")
  const { database } = await startApp(services)
  await insertMemo(database, { content: "Kyoto", tagPaths: ["Travel"], entries: [{}] })
  executeQuery.mockClear()

  await runOperation(database, services)

  const statements = executeQuery.mock.calls.filter(([sql]) =>
    /^\s*(select|with|insert|update|delete)/.test(sql),
  )
  const plans = statements.map(([sql, parameters]) =>
    connection.executeQuery(`explain query plan ${sql}`, parameters),
  )
  return (await Promise.all(plans)).flat().map(row => String(row.at(-1)))
}

describe.each<[string, string, Operation]>([
  ["startup", "memos_provisional", (_, services) => startApp(services)],
  ["the first list page", "COVERING INDEX memos_list_order", database => listMemos(database)],
  [
    "a later list page",
    "SEARCH memos USING COVERING INDEX memos_list_order",
    database => listMemoPage(database, EMPTY_FILTER, { pinnedAt: 0, eventAt: 1, key: 1 }),
  ],
  [
    "a search",
    "memo_search_index VIRTUAL TABLE INDEX 0:M",
    database => listMemos(database, { query: "kyoto" }),
  ],
  [
    "a tag filter",
    "COVERING INDEX memo_tags_tag",
    database => listMemos(database, { tagIds: ["id"] }),
  ],
  [
    "a calendar month",
    "COVERING INDEX memos_event_date",
    database => getDayMarkers(database, getMonthPeriod(DATE), EMPTY_FILTER),
  ],
  [
    "a calendar day",
    "INDEX memos_event_date",
    database => listDayMemoPage(database, DATE, EMPTY_FILTER),
  ],
  [
    "year statistics",
    "COVERING INDEX money_entries_period",
    database =>
      getPeriodStatistics(database, {
        unit: "year",
        date: DATE,
        currency: "USD",
        filter: EMPTY_FILTER,
      }),
  ],
  [
    "the map",
    "COVERING INDEX memos_coordinates",
    database => listMemoClusters(database, EMPTY_FILTER, GRID),
  ],
  ["the habit list", "INDEX memos_cycle", database => listHabits(database, DATE)],
  [
    "an autosave",
    "INDEX content_revisions_memo",
    database => createTextWriter(database, 1)({ content: "Nara" }),
  ],
])("%s", (_, expectedStep, runOperation) => {
  it(`uses ${expectedStep}`, async () => {
    expect(await explainOperation(runOperation)).toContainEqual(
      expect.stringContaining(expectedStep),
    )
  })

  it("scans no table that grows with the library", async () => {
    const scans = (await explainOperation(runOperation)).filter(step =>
      TABLE_SCAN_PATTERN.test(step),
    )

    expect(scans.filter(step => !BOUNDED_SCAN_PATTERN.test(step))).toEqual([])
  })
})
