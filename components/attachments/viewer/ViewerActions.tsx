import { useMutation } from "@tanstack/react-query"
import Share from "lucide-react-native/icons/share"
import Trash from "lucide-react-native/icons/trash"
import { Fragment } from "react"
import { useTranslation } from "react-i18next"

import { AddExpenseAction } from "@/components/receipts/AddExpenseAction"
import { RecognitionActions } from "@/components/recognition/RecognitionActions"
import { BottomBar, BottomBarItem } from "@/components/ui/BottomBar"
import { useConfirmDeletion } from "@/components/ui/useConfirmDeletion"
import { useDeleteAttachment, useIsFileMissing } from "@/lib/attachments/attachmentQueries"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { shareAttachment } from "@/lib/attachments/shareAttachment"
import { useServices } from "@/lib/services/servicesContext"

export function ViewerActions({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation()
  const services = useServices()
  const confirmDeletion = useConfirmDeletion()
  const isFileMissing = useIsFileMissing(attachment)
  const deleteAttachment = useDeleteAttachment()
  const shareFile = useMutation({ mutationFn: () => shareAttachment(services, attachment) })

  function requestDeletion(): void {
    const title = t(`attachments.deleteTitles.${attachment.kind}`)
    const message = t("attachments.deleteMessage")
    confirmDeletion({ title, message }, () => deleteAttachment.mutate(attachment.id))
  }

  return (
    <BottomBar>
      {!isFileMissing && (
        <Fragment key={attachment.id}>
          <RecognitionActions attachment={attachment} />
          <AddExpenseAction attachment={attachment} />
        </Fragment>
      )}
      <BottomBarItem
        icon={Share}
        label={t("common.share")}
        // Android rejects a second share while the first is open.
        disabled={isFileMissing || shareFile.isPending}
        onPress={shareFile.mutate}
      />
      <BottomBarItem
        icon={Trash}
        label={t("common.delete")}
        color="red-text"
        onPress={requestDeletion}
      />
    </BottomBar>
  )
}
