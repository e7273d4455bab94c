import type { Database } from "@/lib/database/database"
import { createEventTime } from "@/lib/dates/eventTime"
import { EMPTY_FILTER, type MemoFilter } from "@/lib/filter/memoFilter"
import { listMemoPage } from "@/lib/memos/memoListRepository"
import { createMemo, type CreateMemoInput } from "@/lib/memos/memoRepository"
import { setMemosPinned } from "@/lib/memos/pinRepository"
import { createEmptyExpense, type MoneyEntryFields } from "@/lib/money/moneyEntry"
import { saveMoneyEntry } from "@/lib/money/moneyEntryRepository"
import { setTagLinks } from "@/lib/tags/memoTagRepository"
import { ensureTagPath, getTagTree } from "@/lib/tags/tagRepository"
import { getTagPath } from "@/lib/tags/tagTree"

export interface MemoOptions extends Partial<CreateMemoInput> {
  /** A date and time in the current time zone, such as "2027-04-01T08:00". */
  localTime?: string
  tagPaths?: string[]
  entries?: Partial<MoneyEntryFields>[]
  isPinned?: boolean
}

/** Inserts a tag such as "Travel/Japan", with any missing ancestors. */
export function insertTag(database: Database, path: string) {
  return ensureTagPath(database, path.split("/"))
}

export function buildMoneyEntry(fields: Partial<MoneyEntryFields> = {}) {
  return { ...createEmptyExpense("USD"), amountMinor: 1000, ...fields }
}

export async function insertMemo(database: Database, options: MemoOptions = {}) {
  const { localTime, tagPaths = [], entries = [], isPinned, ...fields } = options
  const eventTime = localTime ? createEventTime(Date.parse(localTime)) : undefined
  const memo = await createMemo(database, { template: "general", eventTime, ...fields })
  for (const path of tagPaths) {
    const tag = await insertTag(database, path)
    await setTagLinks(database, { tagId: tag.id, memoKeys: [memo.key], isLinked: true })
  }
  for (const entry of entries) {
    await saveMoneyEntry(database, { memoKey: memo.key, fields: buildMoneyEntry(entry) })
  }
  if (isPinned) await setMemosPinned(database, { memoKeys: [memo.key], isPinned })
  return memo
}

/** Returns the first page of the list. */
export async function listMemos(database: Database, filter: Partial<MemoFilter> = {}) {
  return (await listMemoPage(database, { ...EMPTY_FILTER, ...filter })).items
}

export async function listTitles(database: Database, filter: Partial<MemoFilter> = {}) {
  return (await listMemos(database, filter)).map(memo => memo.title)
}

export async function listTagPaths(database: Database) {
  const { nodesById } = await getTagTree(database)
  return Array.from(nodesById.values(), node => getTagPath(node).join("/"))
}
