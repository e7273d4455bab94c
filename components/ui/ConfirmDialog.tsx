import { atom, useAtom, useStore } from "jotai"
import { useTranslation } from "react-i18next"

import { Button } from "./Button"
import { ButtonRow } from "./ButtonRow"
import { Dialog } from "./Dialog"
import { Text } from "./Text"
import { useAnnouncement } from "./useAnnouncement"

interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

const confirmationAtom = atom<(Confirmation & { onAnswer: (isConfirmed: boolean) => void }) | null>(
  null,
)

/** Returns a function that asks the user, and resolves to true if they confirm. */
export function useRequestConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const store = useStore()
  return confirmation =>
    new Promise(resolve => {
      store.get(confirmationAtom)?.onAnswer(false)
      store.set(confirmationAtom, { ...confirmation, onAnswer: resolve })
    })
}

export function ConfirmDialogHost() {
  const { t } = useTranslation()
  const [confirmation, setConfirmation] = useAtom(confirmationAtom)
  useAnnouncement(confirmation?.title)
  if (!confirmation) return null

  function submitAnswer(isConfirmed: boolean): void {
    setConfirmation(null)
    confirmation?.onAnswer(isConfirmed)
  }

  return (
    <Dialog label={confirmation.title} onDismiss={() => submitAnswer(false)}>
      <Text role="heading" variant="heading">
        {confirmation.title}
      </Text>
      <Text color="secondary">{confirmation.message}</Text>
      <ButtonRow className="pt-3">
        <Button
          variant="secondary"
          label={confirmation.cancelLabel ?? t("common.cancel")}
          onPress={() => submitAnswer(false)}
          className="grow"
        />
        <Button
          variant={confirmation.isDestructive ? "destructive" : "primary"}
          label={confirmation.confirmLabel}
          onPress={() => submitAnswer(true)}
          className="grow"
        />
      </ButtonRow>
    </Dialog>
  )
}
