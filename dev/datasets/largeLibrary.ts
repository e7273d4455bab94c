import type { Database } from "@/lib/database/database"
import { memoContents, memos, memoTags, moneyEntries, NOT_PINNED } from "@/lib/database/schema"
import { createEventTime } from "@/lib/dates/eventTime"
import { createExcerpt } from "@/lib/memos/content"
import { reindexMemos } from "@/lib/search/searchIndex"
import { ensureTagPath } from "@/lib/tags/tagRepository"
import { parseTagPath } from "@/lib/tags/tagSearch"
import { normalizeName } from "@/lib/text/names"

import { SAMPLE_MEMOS, SAMPLE_TAG_PATHS, type SampleMemo } from "./sampleMemos"

const MEMO_COUNT = 10_000
const BATCH_SIZE = 500
const TEN_YEARS_MS = 10 * 365 * 24 * 60 * 60 * 1000

interface MemoCopy {
  sample: SampleMemo
  row: typeof memos.$inferInsert & { key: number }
}

function createMemoCopy(database: Database, sample: SampleMemo, index: number): MemoCopy {
  const time = database.clock.getCurrentTime() - (index * TEN_YEARS_MS) / MEMO_COUNT
  const { location } = sample
  const row = {
    key: MEMO_COUNT - index,
    id: database.createId(),
    template: sample.template,
    title: sample.title && `${sample.title} ${MEMO_COUNT - index}`,
    contentExcerpt: createExcerpt(sample.content),
    ...createEventTime(time),
    // Scatters the copies of one location over its region.
    ...(location && {
      ...location,
      lat: location.lat + Math.sin(index) / 2,
      lng: location.lng + Math.cos(index * 7) / 2,
    }),
    pinnedAt: sample.isPinned && index < SAMPLE_MEMOS.length ? time : NOT_PINNED,
    createdAt: time,
    updatedAt: time,
  }
  return { sample, row }
}

async function insertCopies(
  database: Database,
  copies: MemoCopy[],
  tagIdsByPath: Map<string, string>,
): Promise<void> {
  await database.insert(memos).values(copies.map(({ row }) => row))
  await database
    .insert(memoContents)
    .values(copies.map(({ row, sample }) => ({ memoKey: row.key, content: sample.content })))
  await database
    .insert(memoTags)
    .values(
      copies.flatMap(({ row, sample }) =>
        sample.tagPaths
          .flatMap(path => tagIdsByPath.get(path) ?? [])
          .map(tagId => ({ memoKey: row.key, tagId })),
      ),
    )
  await database.insert(moneyEntries).values(
    copies.flatMap(({ row, sample }) =>
      sample.entries.map(entry => ({
        ...entry,
        id: database.createId(),
        memoKey: row.key,
        normalizedCategory: normalizeName(entry.category),
        occurredOn: row.eventDate,
        hasCustomDate: false,
      })),
    ),
  )
  await reindexMemos(
    database,
    copies.map(({ row }) => row.key),
  )
}

/** Repeats the sample memos over ten years, with bulk inserts so that it takes seconds. */
export async function seedLargeLibrary(database: Database): Promise<void> {
  const tagIdsByPath = new Map<string, string>()
  for (const path of SAMPLE_TAG_PATHS) {
    tagIdsByPath.set(path, (await ensureTagPath(database, parseTagPath(path))).id)
  }
  const samples = SAMPLE_MEMOS.filter(sample => sample.template !== "cycle")
  const copies = Array.from({ length: Math.ceil(MEMO_COUNT / samples.length) }, () => samples)
    .flat()
    .slice(0, MEMO_COUNT)
    .map((sample, index) => createMemoCopy(database, sample, index))
    .reverse()
  for (let start = 0; start < MEMO_COUNT; start += BATCH_SIZE) {
    await insertCopies(database, copies.slice(start, start + BATCH_SIZE), tagIdsByPath)
  }
}
