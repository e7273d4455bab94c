import Trash from "lucide-react-native/icons/trash"

import { IconButton } from "./IconButton"
import { useConfirmDeletion, type DeletionQuestion } from "./useConfirmDeletion"

interface DeleteButtonProps {
  label: string
  confirmation: DeletionQuestion
  onConfirm: () => void
}

export function DeleteButton({ label, confirmation, onConfirm }: DeleteButtonProps) {
  const confirmDeletion = useConfirmDeletion()
  return (
    <IconButton
      icon={Trash}
      color="red-text"
      label={label}
      onPress={() => confirmDeletion(confirmation, onConfirm)}
    />
  )
}
