import type { TFunction } from "i18next"
import { useTranslation } from "react-i18next"

import { useShowToast } from "@/components/ui/Toast"
import { useConfirmDeletion } from "@/components/ui/useConfirmDeletion"
import type { DependentCounts } from "@/lib/workflows/deleteMemos"
import { useCountDependents, useDeleteMemos } from "@/lib/workflows/memoWorkflowQueries"

function describeDeletion(counts: DependentCounts, t: TFunction): string {
  const items = [
    counts.attachmentCount > 0 && t("memos.attachmentCount", { count: counts.attachmentCount }),
    counts.moneyEntryCount > 0 && t("memos.moneyEntryCount", { count: counts.moneyEntryCount }),
    counts.scheduleCount > 0 && t("memos.scheduleCount", { count: counts.scheduleCount }),
  ].filter(item => item !== false)
  const lastItem = items.pop()
  if (lastItem === undefined) return t("memos.deleteMessage")
  const list =
    items.length === 0
      ? lastItem
      : t("common.listEnd", { items: items.join(t("common.listSeparator")), lastItem })
  return t("memos.deleteMessageWithItems", { items: list })
}

/** Returns a function that deletes memos after a dialog that says what goes with them. */
export function useConfirmMemoDeletion(): (memoKeys: number[], onDeleted: () => void) => void {
  const { t } = useTranslation()
  const confirmDeletion = useConfirmDeletion()
  const showToast = useShowToast()
  const countDependents = useCountDependents()
  const deleteMemos = useDeleteMemos()

  return (memoKeys, onDeleted) => {
    const count = memoKeys.length

    function handleDeleted(): void {
      showToast({ message: t("memos.deleted", { count }) })
      onDeleted()
    }

    function requestDeletion(counts: DependentCounts): void {
      confirmDeletion(
        { title: t("memos.deleteTitle", { count }), message: describeDeletion(counts, t) },
        () => deleteMemos.mutate(memoKeys, { onSuccess: handleDeleted }),
      )
    }

    countDependents.mutate(memoKeys, { onSuccess: requestDeletion })
  }
}
