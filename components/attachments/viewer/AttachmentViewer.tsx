import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { Screen } from "@/components/ui/Screen"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import type { Attachment } from "@/lib/attachments/attachmentRepository"

import { Filmstrip } from "./Filmstrip"
import { ViewerActions } from "./ViewerActions"
import { ViewerPager } from "./ViewerPager"

interface AttachmentViewerProps {
  attachments: Attachment[]
  initialAttachmentId: string
  onClose: () => void
}

export function AttachmentViewer({
  attachments,
  initialAttachmentId,
  onClose,
}: AttachmentViewerProps) {
  const { t } = useTranslation()
  const isCompact = useIsShortWindow()
  const [selectedIndex, setSelectedIndex] = useState(() =>
    attachments.findIndex(({ id }) => id === initialAttachmentId),
  )
  const total = attachments.length
  // Deleting the last attachment leaves `selectedIndex` past the end.
  const index = Math.max(0, Math.min(selectedIndex, total - 1))
  const attachment = attachments[index]
  const selection = { attachments, index, onChangeIndex: setSelectedIndex }
  const filmstrip = total > 1 && <Filmstrip {...selection} isCompact={isCompact} />

  return (
    <Screen isWide bottomBar={attachment && <ViewerActions attachment={attachment} />}>
      <ScreenHeader
        title={t("attachments.viewer.position", { position: index + 1, total })}
        tipsScreenId="viewer"
        onClose={onClose}
      >
        {isCompact && filmstrip}
      </ScreenHeader>
      <ViewerPager {...selection} />
      {!isCompact && filmstrip}
    </Screen>
  )
}
