import type { Memo } from "@/lib/memos/memoRepository"

export function PhotoMetadataSuggestion(_props: { memo: Memo }) {
  return null
}
