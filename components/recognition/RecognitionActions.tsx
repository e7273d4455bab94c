import Captions from "lucide-react-native/icons/captions"
import ScanText from "lucide-react-native/icons/scan-text"
import { useTranslation } from "react-i18next"

import { BottomBarItem } from "@/components/ui/BottomBar"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { useShowToast } from "@/components/ui/Toast"
import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { useMemoDraft } from "@/lib/drafts/useMemoDraft"
import { useExtractText } from "@/lib/recognition/useExtractText"
import { useServices } from "@/lib/services/servicesContext"

import { TranscriptPanel } from "./TranscriptPanel"

interface RecognitionActionsProps {
  attachment: Attachment
}

function ExtractTextItem({ attachment }: RecognitionActionsProps) {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const extractText = useExtractText(hasText =>
    showToast({ message: t(hasText ? "recognition.textAdded" : "recognition.noTextFound") }),
  )
  return (
    <BottomBarItem
      icon={ScanText}
      label={t(extractText.isPending ? "recognition.extracting" : "recognition.extractText")}
      disabled={extractText.isPending}
      onPress={() => extractText.mutate(attachment)}
    />
  )
}

function TranscribeItem({ attachment }: RecognitionActionsProps) {
  const { t } = useTranslation()
  const audioUri = resolveStoredPath(useServices().fileStore, attachment.fileUri)
  const draft = useMemoDraft(attachment.memoKey).data
  const [sheet, openSheet] = useSheet()
  return (
    <>
      <BottomBarItem
        icon={Captions}
        label={t("recognition.transcribe")}
        disabled={!draft}
        onPress={openSheet}
      />
      <Sheet {...sheet}>
        {draft && <TranscriptPanel draft={draft} audioUri={audioUri} onClose={sheet.onClose} />}
      </Sheet>
    </>
  )
}

/** The viewer's bottom bar item that turns `attachment` into text, if its kind has one. */
export function RecognitionActions({ attachment }: RecognitionActionsProps) {
  const { kind } = attachment
  if (kind === "audio") return <TranscribeItem attachment={attachment} />
  if (kind === "image" || kind === "drawing") return <ExtractTextItem attachment={attachment} />
  return null
}
