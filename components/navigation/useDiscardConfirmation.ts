import { usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { useRequestConfirmation } from "@/components/ui/ConfirmDialog"

import { useRootNavigation } from "./routes"

/** While `hasUnsavedWork`, asks before the screen closes by any button or gesture. */
export function useDiscardConfirmation(
  hasUnsavedWork: boolean,
  texts: { title: string; message: string; cancelLabel: string },
): void {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const requestConfirmation = useRequestConfirmation()

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    const confirmation = { ...texts, confirmLabel: t("common.discard"), isDestructive: true }
    void requestConfirmation(confirmation).then(
      isConfirmed => isConfirmed && navigation.dispatch(data.action),
    )
  })
}
