import type { Memo } from "@/lib/memos/memoRepository"

export function LocationChip(_props: { memo: Memo }) {
  return null
}
