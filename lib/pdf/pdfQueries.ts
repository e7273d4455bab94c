import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDraftRegistry } from "@/lib/drafts/useMemoDraft"

import { listPdfBlocks } from "./pdfBlockRepository"
import type { PdfBlock } from "./pdfBlocks"

/** A read on demand: a query would refetch, and replace the blocks that the user has arranged. */
export function useListPdfBlocks(onLoaded: (blocks: PdfBlock[]) => void): Mutation<number[]> {
  const registry = useDraftRegistry()
  return useDatabaseMutation(async (database, memoKeys: number[]) =>
    onLoaded(await listPdfBlocks(database, registry, memoKeys)),
  )
}
