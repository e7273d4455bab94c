import { useTranslation } from "react-i18next"

import { useRequestConfirmation } from "./ConfirmDialog"

export interface DeletionQuestion {
  title: string
  message: string
}

/** Returns a function that asks `question`, and calls `onConfirm` if the user chooses Delete. */
export function useConfirmDeletion(): (question: DeletionQuestion, onConfirm: () => void) => void {
  const { t } = useTranslation()
  const requestConfirmation = useRequestConfirmation()
  return (question, onConfirm) => {
    const confirmation = { ...question, confirmLabel: t("common.delete"), isDestructive: true }
    void requestConfirmation(confirmation).then(isConfirmed => isConfirmed && onConfirm())
  }
}
