import { and, eq } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { attachments, memoContents, memos } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import type { DraftRegistry } from "@/lib/drafts/draftRegistry"

import { createMemoBlocks, type BlockImage, type PdfBlock } from "./pdfBlocks"

async function listImagesByMemoKey(
  database: Database,
  memoKeys: number[],
): Promise<Partial<Record<number, BlockImage[]>>> {
  const { id, memoKey, kind, status, fileUri, mime, bytes, width, height } = attachments
  const rows = await database
    .select({ id, memoKey, kind, status, fileUri, mime, bytes, width, height })
    .from(attachments)
    .where(and(isInList(memoKey, memoKeys), isInList(kind, ["image", "drawing"])))
    .orderBy(attachments.sortIndex)
  // In SQL, this condition would let the planner scan the status index of the whole library.
  const readyRows = rows.filter(row => row.status === "ready")
  return Object.groupBy(readyRows, row => row.memoKey)
}

/** Returns the blocks of the memos, oldest memo first. */
export async function listPdfBlocks(
  database: Database,
  registry: Pick<DraftRegistry, "flushDrafts" | "findDraft">,
  memoKeys: number[],
): Promise<PdfBlock[]> {
  await registry.flushDrafts()
  const { key, template, title, eventDate, placeLabel } = memos
  const rows = await database
    .select({ key, template, title, eventDate, placeLabel, content: memoContents.content })
    .from(memos)
    .innerJoin(memoContents, eq(memoContents.memoKey, key))
    .where(isInList(key, memoKeys))
    .orderBy(memos.eventAt, key)
  const imagesByMemoKey = await listImagesByMemoKey(database, memoKeys)

  return rows.flatMap(row => {
    // After a failed save, only the draft has the latest text.
    const { content, ...memo } = { ...row, ...registry.findDraft(row.key)?.getText() }
    return createMemoBlocks(memo, content, imagesByMemoKey[memo.key] ?? [])
  })
}
