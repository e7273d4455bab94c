import { and, eq, notInArray, sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { contentRevisions } from "@/lib/database/schema"

export const MAX_REVISION_COUNT = 20

const NEWEST_FIRST = sql`created_at desc, rowid desc`

export type Revision = typeof contentRevisions.$inferSelect
export type RevisionInput = Pick<Revision, "memoKey" | "content">

function hasSameContent({ memoKey, content }: RevisionInput): SQL | undefined {
  return and(eq(contentRevisions.memoKey, memoKey), eq(contentRevisions.content, content))
}

async function pruneRevisions(
  transaction: Database,
  memoKey: number,
  retainedCount: number,
): Promise<void> {
  const belongsToMemo = eq(contentRevisions.memoKey, memoKey)
  const retainedIds = transaction
    .select({ id: contentRevisions.id })
    .from(contentRevisions)
    .where(belongsToMemo)
    .orderBy(NEWEST_FIRST)
    .limit(retainedCount)
  await transaction
    .delete(contentRevisions)
    .where(and(belongsToMemo, notInArray(contentRevisions.id, retainedIds)))
}

/** Lists the memo's revisions, newest first. */
export async function listRevisions(database: Database, memoKey: number): Promise<Revision[]> {
  return database
    .select()
    .from(contentRevisions)
    .where(eq(contentRevisions.memoKey, memoKey))
    .orderBy(NEWEST_FIRST)
}

/** Stores `content` as the newest revision, replacing an equal one. Blank content is skipped. */
export async function saveRevision(database: Database, input: RevisionInput): Promise<void> {
  if (input.content.trim() === "") return
  await database.runTransaction(async transaction => {
    await transaction.delete(contentRevisions).where(hasSameContent(input))
    // Pruning first retains the new row even if the clock was set back.
    await pruneRevisions(transaction, input.memoKey, MAX_REVISION_COUNT - 1)
    await transaction
      .insert(contentRevisions)
      .values({ ...input, id: database.createId(), createdAt: database.clock.getCurrentTime() })
  })
}
