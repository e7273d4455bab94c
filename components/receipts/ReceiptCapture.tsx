import Camera from "lucide-react-native/icons/camera"
import ImageIcon from "lucide-react-native/icons/image"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { usePickAttachments } from "@/components/attachments/usePickAttachments"
import { TipsButton } from "@/components/tips/TipsButton"
import { ListGroup } from "@/components/ui/ListGroup"
import { MenuRow } from "@/components/ui/MenuRow"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import type { PickOrigin } from "@/lib/attachments/pickAttachments"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import type { Memo } from "@/lib/memos/memoRepository"

import { ReceiptForm } from "./ReceiptForm"

/** Asks for a photo when it mounts, then offers each attached photo as an expense. */
export function ReceiptCapture({ memo, draft }: { memo: Memo; draft: MemoDraft }) {
  const { t } = useTranslation()
  const pickAttachments = usePickAttachments()
  const [originSheet] = useSheet(true)
  const [[attachmentId, ...laterIds], setPendingIds] = useState<string[]>([])
  const [isSingleReceipt, setIsSingleReceipt] = useState(true)

  async function pickReceipts(origin: PickOrigin): Promise<void> {
    originSheet.onClose()
    const attachments = await pickAttachments({ memoKey: memo.key, origin })
    const images = attachments.filter(attachment => attachment.kind === "image")
    setIsSingleReceipt(images.length === 1)
    setPendingIds(images.map(image => image.id))
  }

  function setMissingTitle(title: string): void {
    if (draft.getText().title === "") draft.updateText({ title })
  }

  const showNextReceipt = (): void => setPendingIds(laterIds)

  return (
    <>
      <Sheet {...originSheet}>
        <SheetBody title={t("receipts.title")} titleAction={<TipsButton screenId="receipt" />}>
          <ListGroup>
            <MenuRow
              icon={Camera}
              title={t("attachments.takePhoto")}
              onPress={() => void pickReceipts("photoCamera")}
            />
            <MenuRow
              icon={ImageIcon}
              title={t("receipts.choosePhoto")}
              onPress={() => void pickReceipts("library")}
            />
          </ListGroup>
        </SheetBody>
      </Sheet>
      <Sheet key={laterIds.length} isOpen={attachmentId !== undefined} onClose={showNextReceipt}>
        {attachmentId !== undefined && (
          <ReceiptForm
            memo={memo}
            attachmentId={attachmentId}
            onMerchantFound={isSingleReceipt ? setMissingTitle : undefined}
            onCancel={showNextReceipt}
            onDone={showNextReceipt}
          />
        )}
      </Sheet>
    </>
  )
}
