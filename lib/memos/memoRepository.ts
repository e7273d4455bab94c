import { and, eq, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { definePreparedQuery } from "@/lib/database/preparedQuery"
import { MAX_TITLE_LENGTH, memoContents, memos, moneyEntries } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { createEventTime, type EventTime } from "@/lib/dates/eventTime"
import { ValidationError } from "@/lib/errors/validationError"
import { reindexMemos } from "@/lib/search/searchIndex"
import { assertMaxLength } from "@/lib/text/maxLength"

import { createExcerpt } from "./content"

export type Memo = typeof memos.$inferSelect

export interface MemoText {
  title: string
  content: string
}

export type CreateMemoInput = Pick<Memo, "template"> &
  Partial<MemoText & Pick<Memo, "lat" | "lng" | "placeLabel" | "isProvisional">> & {
    /** Defaults to the current time. */
    eventTime?: EventTime
  }

function createMemoNotFoundError(memoKey: number): ValidationError {
  return new ValidationError("memoNotFound", `memoKey ${memoKey} does not exist`)
}

export async function createMemo(database: Database, input: CreateMemoInput): Promise<Memo> {
  const now = database.clock.getCurrentTime()
  const { content = "", eventTime = createEventTime(now), ...fields } = input
  assertMaxLength("title", fields.title ?? "", MAX_TITLE_LENGTH)
  return database.runTransaction(async transaction => {
    const memo = await transaction
      .insert(memos)
      .values({
        ...fields,
        ...eventTime,
        id: database.createId(),
        contentExcerpt: createExcerpt(content),
        createdAt: now,
        updatedAt: now,
      })
      .returning()
      .get()
    await transaction.insert(memoContents).values({ memoKey: memo.key, content })
    await reindexMemos(transaction, [memo.key])
    return memo
  })
}

export async function findMemo(database: Database, memoKey: number): Promise<Memo | null> {
  const [memo] = await database.select().from(memos).where(eq(memos.key, memoKey))
  return memo ?? null
}

export async function getMemo(database: Database, memoKey: number): Promise<Memo> {
  const memo = await findMemo(database, memoKey)
  if (!memo) throw createMemoNotFoundError(memoKey)
  return memo
}

const getTextQuery = definePreparedQuery(database =>
  database
    .select({ title: memos.title, content: memoContents.content })
    .from(memos)
    .innerJoin(memoContents, eq(memoContents.memoKey, memos.key))
    .where(eq(memos.key, sql.placeholder("memoKey")))
    .prepare(),
)

export async function findMemoText(database: Database, memoKey: number): Promise<MemoText | null> {
  return (await getTextQuery(database).get({ memoKey })) ?? null
}

export async function getMemoText(database: Database, memoKey: number): Promise<MemoText> {
  const text = await findMemoText(database, memoKey)
  if (!text) throw createMemoNotFoundError(memoKey)
  return text
}

/** Writes the given fields only. A screen edits text through a `MemoDraft`, which calls this. */
export async function updateMemoText(
  database: Database,
  memoKey: number,
  { title, content }: Partial<MemoText>,
): Promise<void> {
  assertMaxLength("title", title ?? "", MAX_TITLE_LENGTH)
  const excerpt = content === undefined ? null : createExcerpt(content)
  await database.runTransaction(async transaction => {
    // This runs while the user types, and plain SQL costs less than the query builder.
    const updatedRows = await transaction.values(sql`update memos
      set title = coalesce(${title ?? null}, title),
        content_excerpt = coalesce(${excerpt}, content_excerpt),
        updated_at = ${database.clock.getCurrentTime()}
      where key = ${memoKey} returning key`)
    if (updatedRows.length === 0) throw createMemoNotFoundError(memoKey)
    if (content !== undefined) {
      await transaction.run(
        sql`update memo_contents set content = ${content} where memo_key = ${memoKey}`,
      )
    }
    await reindexMemos(transaction, [memoKey])
  })
}

export interface SetEventTimeInput {
  memoKey: number
  eventTime: EventTime
}

/** Moves the memo, and with it each money entry that has no date of its own. */
export function setMemoEventTime(
  database: Database,
  { memoKey, eventTime }: SetEventTimeInput,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction
      .update(memos)
      .set({ ...eventTime, updatedAt: database.clock.getCurrentTime() })
      .where(eq(memos.key, memoKey))
    await transaction
      .update(moneyEntries)
      .set({ occurredOn: eventTime.eventDate })
      .where(and(eq(moneyEntries.memoKey, memoKey), eq(moneyEntries.hasCustomDate, false)))
  })
}

/** Sets `updatedAt`. Call this in the transaction that changes rows that belong to the memos. */
export async function touchMemos(transaction: Database, memoKeys: number[]): Promise<void> {
  await transaction
    .update(memos)
    .set({ updatedAt: transaction.clock.getCurrentTime() })
    .where(isInList(memos.key, memoKeys))
}
