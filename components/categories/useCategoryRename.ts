import { useTranslation } from "react-i18next"

import { useRequestConfirmation } from "@/components/ui/ConfirmDialog"
import { useShowToast } from "@/components/ui/Toast"
import { useRenameCategory } from "@/lib/categories/categoryQueries"

export interface CategoryFormProps {
  category: string
  onRenamed: (storedName: string) => void
}

interface CategoryRename {
  mutation: ReturnType<typeof useRenameCategory>
  submitName: (targetName: string) => void
}

/** A merge cannot be undone, so a name that another category has needs confirmation. */
export function useCategoryRename({ category, onRenamed }: CategoryFormProps): CategoryRename {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const requestConfirmation = useRequestConfirmation()
  const mutation = useRenameCategory(({ sourceName, targetName }) =>
    requestConfirmation({
      title: t("statistics.categories.mergeTitle", { sourceName, targetName }),
      message: t("statistics.categories.mergeMessage", { sourceName, targetName }),
      confirmLabel: t("statistics.categories.merge"),
    }),
  )

  function handleSuccess(storedName: string | null): void {
    if (storedName === null) return
    if (storedName !== category) {
      showToast({
        message: t("statistics.categories.renamed", {
          sourceName: category,
          targetName: storedName,
        }),
      })
    }
    onRenamed(storedName)
  }

  return {
    mutation,
    submitName: targetName =>
      mutation.mutate({ sourceName: category, targetName }, { onSuccess: handleSuccess }),
  }
}
