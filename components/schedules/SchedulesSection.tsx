import type { Memo } from "@/lib/memos/memoRepository"

export function SchedulesSection(_props: {
  memo: Memo
  isAdding: boolean
  onChangeAdding: (isAdding: boolean) => void
}) {
  return null
}
