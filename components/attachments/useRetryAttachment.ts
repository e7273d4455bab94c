import { useTranslation } from "react-i18next"

import { useRequestConfirmation } from "@/components/ui/ConfirmDialog"
import { findSourceUri } from "@/lib/attachments/attachmentFiles"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { completeAttachment } from "@/lib/attachments/importAttachments"
import { useRunImport } from "@/lib/attachments/importState"
import type { PickOrigin } from "@/lib/attachments/pickAttachments"
import { useDatabase } from "@/lib/database/databaseContext"
import { useServices } from "@/lib/services/servicesContext"

import { usePickAttachments } from "./usePickAttachments"

/** Returns null for a drawing or a recording, which no picker can offer again. */
function getPickOrigin({ kind, fileName }: Attachment): PickOrigin | null {
  if (kind === "image" || kind === "video") return "library"
  return kind === "drawing" || (kind === "audio" && !fileName) ? null : "files"
}

/** Returns a function that writes a failed attachment again, or asks for its file if it is gone. */
export function useRetryAttachment(): (attachment: Attachment) => Promise<void> {
  const { t } = useTranslation()
  const database = useDatabase()
  const services = useServices()
  const runImport = useRunImport()
  const pickAttachments = usePickAttachments()
  const requestConfirmation = useRequestConfirmation()

  return async attachment => {
    const origin = getPickOrigin(attachment)
    if (!origin || (await findSourceUri(services.fileStore, attachment))) {
      await runImport(async onProgress => {
        onProgress({ fileNumber: 1, fileCount: 1, byteCount: attachment.bytes })
        const readyAttachment = await completeAttachment(database, services, attachment)
        return { attachments: [readyAttachment], failures: [] }
      })
      return
    }
    const isConfirmed = await requestConfirmation({
      title: t("attachments.sourceMissingTitle"),
      message: t("errors.attachmentSourceMissing"),
      confirmLabel: t("attachments.chooseAgain"),
    })
    const { memoKey, id: replacedAttachmentId } = attachment
    if (isConfirmed) await pickAttachments({ memoKey, origin, replacedAttachmentId })
  }
}
