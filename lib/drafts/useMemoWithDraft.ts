import { useStoredMemo } from "@/lib/memos/memoQueries"
import type { Memo } from "@/lib/memos/memoRepository"

import type { MemoDraft } from "./memoDraft"
import { useMemoDraft } from "./useMemoDraft"

interface MemoWithDraftResult {
  /** Null if the memo does not exist. */
  data: { memo: Memo; draft: MemoDraft } | null | undefined
  error: unknown
  refetch: () => void
}

/** Combines both reads into one result, so that one retry repeats each read that failed. */
export function useMemoWithDraft(memoKey: number): MemoWithDraftResult {
  const { data: memo, error: memoError, refetch: refetchMemo } = useStoredMemo(memoKey)
  const { data: draft, error: draftError, refetch: refetchDraft } = useMemoDraft(memoKey)
  return {
    data: memo && draft && { memo, draft },
    error: memoError ?? draftError,
    refetch: () => {
      if (memoError) void refetchMemo()
      if (draftError) refetchDraft()
    },
  }
}
