import { useTranslation } from "react-i18next"

import { useRequestConfirmation } from "@/components/ui/ConfirmDialog"
import { useDeleteMoneyEntry } from "@/lib/money/moneyEntryQueries"

export function useConfirmEntryDeletion(): (
  entryId: string,
  onDeleted: () => void,
) => Promise<void> {
  const { t } = useTranslation()
  const requestConfirmation = useRequestConfirmation()
  const deleteMoneyEntry = useDeleteMoneyEntry()

  return async (entryId, onDeleted) => {
    const isConfirmed = await requestConfirmation({
      title: t("money.deleteTitle"),
      message: t("money.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (isConfirmed) deleteMoneyEntry.mutate(entryId, { onSuccess: onDeleted })
  }
}
