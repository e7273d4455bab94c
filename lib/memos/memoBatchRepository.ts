import type { Database } from "@/lib/database/database"
import { insertRows, selectRows } from "@/lib/database/insertRows"
import { memoContents, memos } from "@/lib/database/schema"

import { createExcerpt } from "./content"

export type NewMemo = Omit<typeof memos.$inferInsert, "key" | "contentExcerpt"> & {
  content: string
}

/**
 * Inserts memos with their Content, and returns each input with its `memoKey`.
 * The caller adds their child rows and then calls `reindexMemos`.
 */
export async function insertMemoBatch<Input extends NewMemo>(
  transaction: Database,
  inputs: Input[],
): Promise<(Input & { memoKey: number })[]> {
  if (inputs.length === 0) return []
  const rows = inputs.map(input => ({ ...input, contentExcerpt: createExcerpt(input.content) }))
  const insertedRows = await transaction
    .insert(memos)
    .select(selectRows(memos, rows))
    .returning({ key: memos.key })
  // One statement assigns consecutive keys, but RETURNING does not guarantee their order.
  const firstKey = Math.min(...insertedRows.map(row => row.key))
  const insertedMemos = inputs.map((input, index) => ({ ...input, memoKey: firstKey + index }))
  await insertRows(transaction, memoContents, insertedMemos)
  return insertedMemos
}
