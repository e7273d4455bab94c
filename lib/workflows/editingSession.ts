import { and, eq, sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos } from "@/lib/database/schema"
import { createEventTime } from "@/lib/dates/eventTime"
import { createMemoDraft, type MemoDraft } from "@/lib/drafts/memoDraft"
import { exceedsContentLimit, splitContent } from "@/lib/memos/content"
import {
  createMemo,
  findMemo,
  findMemoText,
  getMemoText,
  updateMemoText,
  type Memo,
} from "@/lib/memos/memoRepository"
import { createContinuationTitle } from "@/lib/memos/memoTitle"
import { createTextWriter } from "@/lib/revisions/textWriter"
import { countTagLinks, setTagLinks } from "@/lib/tags/memoTagRepository"

import { deleteMemos } from "./deleteMemos"

// A literal, because SQLite matches a partial index against the text of the condition.
const IS_PROVISIONAL = sql`is_provisional = 1`

const IS_EMPTY = sql`trim(title) = '' and content_excerpt = '' and lat is null
  and place_label is null
  and not exists (select 1 from memo_tags where memo_key = memos.key)
  and not exists (select 1 from money_entries where memo_key = memos.key)
  and not exists (select 1 from attachments where memo_key = memos.key)
  and not exists (select 1 from schedules where memo_key = memos.key)`

export async function startEditingSession(database: Database, memoKey: number): Promise<MemoDraft> {
  const storedText = await getMemoText(database, memoKey)
  return createMemoDraft(memoKey, storedText, createTextWriter(database, memoKey))
}

/** Discards the provisional memos that are empty, and makes the others permanent. */
export function resolveProvisionalMemos(database: Database, condition?: SQL): Promise<void> {
  return database.runTransaction(async transaction => {
    const emptyMemos = await transaction
      .select({ key: memos.key })
      .from(memos)
      .where(and(IS_PROVISIONAL, condition, IS_EMPTY))
    await deleteMemos(
      transaction,
      emptyMemos.map(memo => memo.key),
    )
    await transaction
      .update(memos)
      .set({ isProvisional: false })
      .where(and(IS_PROVISIONAL, condition))
  })
}

/** Moves Content past the limit into new memos with the same time, location and tags. */
async function splitOversizedMemo(transaction: Database, memo: Memo): Promise<Memo[]> {
  const { content } = await getMemoText(transaction, memo.key)
  const [firstPart, ...laterParts] = splitContent(content)
  if (laterParts.length === 0) return []

  await updateMemoText(transaction, memo.key, { content: firstPart })
  const continuations: Memo[] = []
  for (const [index, part] of laterParts.entries()) {
    const continuation = await createMemo(transaction, {
      // A second Cycle memo would be a second habit.
      template: memo.template === "cycle" ? "general" : memo.template,
      title: createContinuationTitle(memo.title, index + 2),
      content: part,
      eventTime: createEventTime(memo.eventAt, memo.eventUtcOffsetMinutes),
      lat: memo.lat,
      lng: memo.lng,
      placeLabel: memo.placeLabel,
    })
    continuations.push(continuation)
  }
  const memoKeys = continuations.map(continuation => continuation.key)
  for (const tagId of Object.keys(await countTagLinks(transaction, [memo.key]))) {
    await setTagLinks(transaction, { tagId, memoKeys, isLinked: true })
  }
  return continuations
}

async function isProvisionalOrOversized(database: Database, memoKey: number): Promise<boolean> {
  if ((await findMemo(database, memoKey))?.isProvisional) return true
  return exceedsContentLimit((await findMemoText(database, memoKey))?.content ?? "")
}

/** Applies the rules for leaving a memo. Returns the memos in which its Content continues. */
export async function finishEditingSession(database: Database, memoKey: number): Promise<Memo[]> {
  // Even a commit that changes nothing would refetch every loaded page of the list.
  if (!(await isProvisionalOrOversized(database, memoKey))) return []
  return database.runTransaction(async transaction => {
    await resolveProvisionalMemos(transaction, eq(memos.key, memoKey))
    const memo = await findMemo(transaction, memoKey)
    return memo ? splitOversizedMemo(transaction, memo) : []
  })
}
