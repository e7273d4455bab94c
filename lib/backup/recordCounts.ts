import { eq } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { attachments, budgets, memos, moneyEntries, schedules, tags } from "@/lib/database/schema"

import type { RecordCounts } from "./backupFormat"
import type { MemoRecord } from "./recordSchemas"

export const EMPTY_RECORD_COUNTS: RecordCounts = {
  memos: 0,
  attachments: 0,
  moneyEntries: 0,
  schedules: 0,
  tags: 0,
  budgets: 0,
}

export function addMemoToCounts(counts: RecordCounts, memo: MemoRecord): RecordCounts {
  return {
    ...counts,
    memos: counts.memos + 1,
    attachments: counts.attachments + memo.attachments.length,
    moneyEntries: counts.moneyEntries + memo.moneyEntries.length,
    schedules: counts.schedules + memo.schedules.length,
  }
}

export async function countStoredRecords(database: Database): Promise<RecordCounts> {
  return {
    memos: await database.$count(memos),
    attachments: await database.$count(attachments, eq(attachments.status, "ready")),
    moneyEntries: await database.$count(moneyEntries),
    schedules: await database.$count(schedules),
    tags: await database.$count(tags),
    budgets: await database.$count(budgets),
  }
}
