import { and, eq, max, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { attachments } from "@/lib/database/schema"
import { getMemo, touchMemos } from "@/lib/memos/memoRepository"
import { reindexMemos } from "@/lib/search/searchIndex"
import type { RecognizedLine } from "@/lib/services/textRecognizer"

export type Attachment = typeof attachments.$inferSelect
export type NewAttachment = Omit<
  typeof attachments.$inferInsert,
  "memoKey" | "sortIndex" | "createdAt"
>

/** Returns the memo's attachments of every status, in the user's order. */
export async function listAttachments(database: Database, memoKey: number): Promise<Attachment[]> {
  return database
    .select()
    .from(attachments)
    .where(eq(attachments.memoKey, memoKey))
    .orderBy(attachments.sortIndex)
}

/** Inserts `rows` after the memo's other attachments. */
export function appendAttachments(
  database: Database,
  memoKey: number,
  rows: NewAttachment[],
): Promise<Attachment[]> {
  return database.runTransaction(async transaction => {
    await getMemo(transaction, memoKey)
    const [last] = await transaction
      .select({ sortIndex: max(attachments.sortIndex) })
      .from(attachments)
      .where(eq(attachments.memoKey, memoKey))
    const firstIndex = (last?.sortIndex ?? -1) + 1
    const createdAt = database.clock.getCurrentTime()
    const insertedRows: Attachment[] = []
    for (const [index, row] of rows.entries()) {
      const values = { ...row, memoKey, createdAt, sortIndex: firstIndex + index }
      insertedRows.push(await transaction.insert(attachments).values(values).returning().get())
    }
    await touchMemos(transaction, [memoKey])
    return insertedRows
  })
}

export function updateAttachment(
  database: Database,
  attachmentId: string,
  changes: Partial<NewAttachment>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.update(attachments).set(changes).where(eq(attachments.id, attachmentId))
  })
}

/** Deletes the row. A trigger queues its files for deletion. */
export function deleteAttachment(database: Database, attachmentId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    const deletedRows = await transaction
      .delete(attachments)
      .where(eq(attachments.id, attachmentId))
      .returning({ memoKey: attachments.memoKey })
    const memoKeys = deletedRows.map(row => row.memoKey)
    await touchMemos(transaction, memoKeys)
    await reindexMemos(transaction, memoKeys)
  })
}

export interface ReorderAttachmentsInput {
  memoKey: number
  attachmentIds: string[]
}

export function reorderAttachments(
  database: Database,
  { memoKey, attachmentIds }: ReorderAttachmentsInput,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const [sortIndex, id] of attachmentIds.entries()) {
      await transaction.update(attachments).set({ sortIndex }).where(eq(attachments.id, id))
    }
    await touchMemos(transaction, [memoKey])
  })
}

/** Call this only at launch, when no write is running. */
export function failInterruptedWrites(database: Database): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction
      .update(attachments)
      .set({ status: "failed" })
      .where(eq(attachments.status, "writing"))
  })
}

/** Matches the photos whose full-size original awaits text recognition. */
export const AWAITS_RECOGNITION = and(
  // A literal selects the partial index, and the unary plus rules out the index on status.
  sql`original_uri is not null`,
  sql`+status = 'ready'`,
)

/** Stores the lines, makes them searchable, and queues the full-size original for deletion. */
export function storeRecognizedLines(
  database: Database,
  attachmentId: string,
  recognizedLines: RecognizedLine[] | null,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const updatedRows = await transaction
      .update(attachments)
      .set({ recognizedLines, originalUri: null })
      .where(eq(attachments.id, attachmentId))
      .returning({ memoKey: attachments.memoKey })
    await reindexMemos(
      transaction,
      updatedRows.map(row => row.memoKey),
    )
  })
}
