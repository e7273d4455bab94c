import type { Database } from "@/lib/database/database"
import { createEventTime } from "@/lib/dates/eventTime"
import { addDaysToIsoDate, toIsoDate } from "@/lib/dates/isoDate"
import { createMemo, type Memo } from "@/lib/memos/memoRepository"
import { setMemosPinned } from "@/lib/memos/pinRepository"
import { saveMoneyEntry } from "@/lib/money/moneyEntryRepository"
import type { Services } from "@/lib/services/services"
import { setTagLinks } from "@/lib/tags/memoTagRepository"
import { ensureTagPath } from "@/lib/tags/tagRepository"
import { parseTagPath } from "@/lib/tags/tagSearch"

import { seedSampleAttachments } from "./sampleAttachments"
import { seedSampleBudgets } from "./sampleBudgets"
import { SAMPLE_MEMOS, SAMPLE_TAG_PATHS, type SampleMemo } from "./sampleMemos"
import { seedSampleReminders } from "./sampleReminders"
import { seedSampleRevisions } from "./sampleRevisions"

async function seedMemo(database: Database, sample: SampleMemo): Promise<Memo> {
  const { template, title, content, location } = sample
  const date = addDaysToIsoDate(toIsoDate(database.clock.getCurrentTime()), -sample.daysAgo)
  const eventTime = createEventTime(Date.parse(`${date}T${sample.time}`))
  const memo = await createMemo(database, { template, title, content, eventTime, ...location })

  for (const path of sample.tagPaths) {
    const tag = await ensureTagPath(database, parseTagPath(path))
    await setTagLinks(database, { tagId: tag.id, memoKeys: [memo.key], isLinked: true })
  }
  for (const fields of sample.entries) await saveMoneyEntry(database, { memoKey: memo.key, fields })
  if (sample.isPinned) await setMemosPinned(database, { memoKeys: [memo.key], isPinned: true })
  return memo
}

/** Writes the sample library through the app's own repositories, dated relative to today. */
export async function seedSampleLibrary(database: Database, services: Services): Promise<void> {
  for (const path of SAMPLE_TAG_PATHS) await ensureTagPath(database, parseTagPath(path))
  const memos: Memo[] = []
  for (const sample of SAMPLE_MEMOS.toReversed()) memos.push(await seedMemo(database, sample))

  function getMemoByTitle(title: string): Memo {
    const memo = memos.find(candidate => candidate.title === title)
    if (!memo) throw new Error(`no sample memo has title "${title}"`)
    return memo
  }

  const context = { database, services, getMemoByTitle }
  await seedSampleAttachments(context)
  await seedSampleReminders(context)
  await seedSampleBudgets(context)
  await seedSampleRevisions(context)
}
