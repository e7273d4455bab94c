import { useState, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

import { useShowToast } from "@/components/ui/Toast"
import { useDatabase } from "@/lib/database/databaseContext"
import { createDraftRegistry } from "@/lib/drafts/draftRegistry"
import { DraftRegistryContext } from "@/lib/drafts/useMemoDraft"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { finishEditingSession, startEditingSession } from "@/lib/workflows/editingSession"

export function DraftProvider({ children }: PropsWithChildren) {
  const { i18n } = useTranslation()
  const database = useDatabase()
  const showToast = useShowToast()

  const [registry] = useState(() =>
    createDraftRegistry({
      loadDraft: memoKey => startEditingSession(database, memoKey),
      finishSession: async memoKey => {
        const count = (await finishEditingSession(database, memoKey)).length
        if (count > 0) showToast({ message: i18n.t("editor.contentContinued", { count }) })
      },
      onCloseError: (error, retryClose) =>
        showToast({
          message: i18n.t("editor.saveFailed", { reason: getErrorMessage(error, i18n.t) }),
          action: { label: i18n.t("common.retry"), onPress: () => void retryClose() },
        }),
    }),
  )

  // Leaving the foreground can end the process, and a return retries a save that failed.
  useAppStateChange(() => void registry.flushDrafts())

  return <DraftRegistryContext value={registry}>{children}</DraftRegistryContext>
}
