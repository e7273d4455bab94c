import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { useRequestConfirmation } from "./ConfirmDialog"
import { IconButton } from "./IconButton"

interface DeleteButtonProps {
  label: string
  confirmation: { title: string; message: string }
  onConfirm: () => void
}

export function DeleteButton({ label, confirmation, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation()
  const requestConfirmation = useRequestConfirmation()

  async function confirmDeletion(): Promise<void> {
    const request = { ...confirmation, confirmLabel: t("common.delete"), isDestructive: true }
    if (await requestConfirmation(request)) onConfirm()
  }

  return (
    <IconButton
      icon={Trash}
      color="red-text"
      label={label}
      onPress={() => void confirmDeletion()}
    />
  )
}
