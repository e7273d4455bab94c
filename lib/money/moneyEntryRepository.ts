import { and, count, desc, eq, max, ne } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { moneyEntries, type Direction } from "@/lib/database/schema"
import { getMemo, touchMemos } from "@/lib/memos/memoRepository"
import { reindexMemos } from "@/lib/search/searchIndex"
import { normalizeName } from "@/lib/text/names"

import { validateMoneyEntry, type MoneyEntry, type MoneyEntryFields } from "./moneyEntry"

/** Suggestions come from the latest entries, so their cost does not grow with the library. */
const SUGGESTION_SAMPLE_SIZE = 2000
const MAX_CATEGORY_SUGGESTIONS = 20
const MAX_RECENT_CURRENCIES = 4

export interface SaveMoneyEntryInput {
  memoKey: number
  /** The entry to replace. Without it, a new entry is added. */
  entryId?: string
  fields: MoneyEntryFields
}

export async function listMoneyEntries(database: Database, memoKey: number): Promise<MoneyEntry[]> {
  return database
    .select()
    .from(moneyEntries)
    .where(eq(moneyEntries.memoKey, memoKey))
    .orderBy(moneyEntries.key)
}

/** Returns the spelling that other entries use for `category`, so that it reads as one. */
export async function resolveCategorySpelling(
  database: Database,
  category: string,
  entryId: string,
): Promise<string> {
  const [existing] = await database
    .select({ category: moneyEntries.category })
    .from(moneyEntries)
    .where(
      and(
        eq(moneyEntries.normalizedCategory, normalizeName(category)),
        ne(moneyEntries.id, entryId),
      ),
    )
    .limit(1)
  return existing?.category ?? category
}

export async function saveMoneyEntry(
  database: Database,
  input: SaveMoneyEntryInput,
): Promise<void> {
  const { memoKey, entryId = database.createId() } = input
  const { customDate, ...fields } = validateMoneyEntry(input.fields)
  await database.runTransaction(async transaction => {
    const memo = await getMemo(transaction, memoKey)
    const values = {
      ...fields,
      category: await resolveCategorySpelling(transaction, fields.category, entryId),
      normalizedCategory: normalizeName(fields.category),
      occurredOn: customDate ?? memo.eventDate,
      hasCustomDate: customDate !== null,
    }
    await transaction
      .insert(moneyEntries)
      .values({ ...values, id: entryId, memoKey })
      .onConflictDoUpdate({ target: moneyEntries.id, set: values })
    await touchMemos(transaction, [memoKey])
    await reindexMemos(transaction, [memoKey])
  })
}

export function deleteMoneyEntry(database: Database, entryId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    const deletedRows = await transaction
      .delete(moneyEntries)
      .where(eq(moneyEntries.id, entryId))
      .returning({ memoKey: moneyEntries.memoKey })
    const memoKeys = deletedRows.map(row => row.memoKey)
    await touchMemos(transaction, memoKeys)
    await reindexMemos(transaction, memoKeys)
  })
}

function selectLatestEntries(database: Database) {
  return database
    .select()
    .from(moneyEntries)
    .orderBy(desc(moneyEntries.key))
    .limit(SUGGESTION_SAMPLE_SIZE)
    .as("latest_entries")
}

export async function listMostUsedCategories(
  database: Database,
  direction: Direction,
): Promise<string[]> {
  const entries = selectLatestEntries(database)
  const rows = await database
    .select({ category: entries.category })
    .from(entries)
    .where(and(eq(entries.direction, direction), ne(entries.category, "")))
    .groupBy(entries.normalizedCategory)
    .orderBy(desc(count()), desc(max(entries.key)))
    .limit(MAX_CATEGORY_SUGGESTIONS)
  return rows.map(row => row.category)
}

export async function listRecentCurrencies(database: Database): Promise<string[]> {
  const entries = selectLatestEntries(database)
  const rows = await database
    .select({ currency: entries.currency })
    .from(entries)
    .groupBy(entries.currency)
    .orderBy(desc(max(entries.key)))
    .limit(MAX_RECENT_CURRENCIES)
  return rows.map(row => row.currency)
}
