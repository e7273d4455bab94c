import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { useRequestConfirmation } from "@/components/ui/ConfirmDialog"
import { IconButton } from "@/components/ui/IconButton"
import { useDeleteBudget } from "@/lib/budgets/budgetQueries"

interface DeleteBudgetButtonProps {
  budgetId: string
  onDeleted: () => void
}

export function DeleteBudgetButton({ budgetId, onDeleted }: DeleteBudgetButtonProps) {
  const { t } = useTranslation()
  const requestConfirmation = useRequestConfirmation()
  const deleteBudget = useDeleteBudget()

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("statistics.budgets.deleteTitle"),
      message: t("statistics.budgets.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (isConfirmed) deleteBudget.mutate(budgetId, { onSuccess: onDeleted })
  }

  return (
    <IconButton
      icon={Trash}
      color="red-text"
      label={t("statistics.budgets.delete")}
      onPress={() => void confirmDeletion()}
    />
  )
}
