import type { Database } from "@/lib/database/database"
import type { Direction } from "@/lib/database/schema"
import type { IsoDate } from "@/lib/dates/isoDate"
import { yieldToEventLoop } from "@/lib/jobs/job"
import { sumByCurrency, type Money } from "@/lib/money/amounts"
import type { FileStore } from "@/lib/services/fileServices"
import { normalizeName } from "@/lib/text/names"

import {
  createItemName,
  getAttachmentName,
  isSkippedItem,
  type ImportedMemo,
  type ImportFormat,
  type ImportItem,
  type SkippedItem,
} from "./importItem"
import { partitionByPresence } from "./importRepository"
import { applyMemoLimits } from "./memoLimits"

const MAX_BATCH_MEMO_COUNT = 1000
const MAX_BATCH_TEXT_LENGTH = 1_000_000
const PREVIEW_MEMO_COUNT = 3

/** What an import would add. Its memos wait in files, so that memory does not grow with them. */
export interface ImportPlan {
  batchUris: string[]
  formats: Set<ImportFormat>
  memoCount: number
  attachmentCount: number
  tagPaths: Set<string>
  dates: Set<IsoDate>
  totals: Record<Direction, Money[]>
  previewMemos: ImportedMemo[]
  skippedItems: SkippedItem[]
  duplicates: SkippedItem[]
}

function addToPlan(plan: ImportPlan, memo: ImportedMemo): void {
  plan.memoCount += 1
  if (plan.previewMemos.length < PREVIEW_MEMO_COUNT) plan.previewMemos.push(memo)
  if (memo.eventTime) plan.dates.add(memo.eventTime.eventDate)
  for (const path of memo.tagPaths) plan.tagPaths.add(normalizeName(path.join("/")))
  for (const entry of memo.moneyEntries) {
    plan.totals[entry.direction] = sumByCurrency([...plan.totals[entry.direction], entry], "")
  }
  for (const { uri, fileName } of memo.attachments) {
    if (uri) plan.attachmentCount += 1
    else
      plan.skippedItems.push({
        name: getAttachmentName(memo, fileName),
        code: "importAttachmentMissing",
      })
  }
}

/** Reads all of `items` without changing the library, and stores the new memos under `directoryUri`. */
export async function createImportPlan(
  database: Database,
  fileStore: FileStore,
  items: Iterable<ImportItem> | AsyncIterable<ImportItem>,
  { directoryUri, signal }: { directoryUri: string; signal: AbortSignal },
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    batchUris: [],
    formats: new Set(),
    memoCount: 0,
    attachmentCount: 0,
    tagPaths: new Set(),
    dates: new Set(),
    totals: { income: [], expense: [] },
    previewMemos: [],
    skippedItems: [],
    duplicates: [],
  }
  const seenImportKeys = new Set<string>()
  let batch: ImportedMemo[] = []
  let textLength = 0

  function addDuplicate(memo: ImportedMemo): void {
    plan.duplicates.push({
      name: createItemName(memo.title, memo.content),
      code: "importDuplicate",
    })
  }

  async function flushBatch(): Promise<void> {
    const { newMemos, duplicates } = await partitionByPresence(database, batch)
    const batchUri = `${directoryUri}${plan.batchUris.length}.json`
    await fileStore.writeFile(batchUri, JSON.stringify(newMemos))
    plan.batchUris.push(batchUri)
    for (const memo of newMemos) addToPlan(plan, memo)
    duplicates.forEach(addDuplicate)
    batch = []
    textLength = 0
  }

  async function addMemo(item: ImportedMemo): Promise<void> {
    seenImportKeys.add(item.importKey)
    plan.formats.add(item.format)
    for (const memo of applyMemoLimits(item)) {
      batch.push(memo)
      textLength += memo.content.length
      if (batch.length >= MAX_BATCH_MEMO_COUNT || textLength >= MAX_BATCH_TEXT_LENGTH)
        await flushBatch()
    }
  }

  for await (const item of items) {
    await yieldToEventLoop(signal)
    if (isSkippedItem(item)) plan.skippedItems.push(item)
    else if (seenImportKeys.has(item.importKey)) addDuplicate(item)
    else await addMemo(item)
  }
  await flushBatch()
  return plan
}
