import { useState } from "react"
import { useTranslation } from "react-i18next"

import { TipsButton } from "@/components/tips/TipsButton"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Sheet, type SheetState } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import { useShowToast } from "@/components/ui/Toast"
import { useRestoreContent, useRevisions } from "@/lib/revisions/revisionQueries"
import type { Revision } from "@/lib/revisions/revisionRepository"

import { RevisionList } from "./RevisionList"
import { RevisionPreview } from "./RevisionPreview"

interface RevisionBrowserProps {
  memoKey: number
  onRestore: (revision: Revision) => void
}

function RevisionBrowser({ memoKey, onRestore }: RevisionBrowserProps) {
  const { t } = useTranslation()
  const query = useRevisions(memoKey)
  const [selectedRevision, setSelectedRevision] = useState<Revision | null>(null)

  if (selectedRevision) {
    return (
      <RevisionPreview
        revision={selectedRevision}
        onBack={() => setSelectedRevision(null)}
        onRestore={() => onRestore(selectedRevision)}
      />
    )
  }
  return (
    <SheetBody title={t("revisions.title")} titleAction={<TipsButton screenId="revisions" />}>
      <QueryBoundary query={query}>
        {revisions => <RevisionList revisions={revisions} onSelect={setSelectedRevision} />}
      </QueryBoundary>
    </SheetBody>
  )
}

export function RevisionSheet({ memoKey, ...sheet }: SheetState & { memoKey: number }) {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const restoreContent = useRestoreContent()

  function offerUndo(replacedContent: string): void {
    showToast({
      message: t("revisions.restored"),
      action: {
        label: t("common.undo"),
        onPress: () => restoreContent.mutate({ memoKey, content: replacedContent }),
      },
    })
  }

  function restoreRevision({ content }: Revision): void {
    sheet.onClose()
    restoreContent.mutate({ memoKey, content }, { onSuccess: offerUndo })
  }

  return (
    <Sheet {...sheet}>
      <RevisionBrowser memoKey={memoKey} onRestore={restoreRevision} />
    </Sheet>
  )
}
