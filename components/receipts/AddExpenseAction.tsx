import ReceiptText from "lucide-react-native/icons/receipt-text"
import { useTranslation } from "react-i18next"

import { BottomBarItem } from "@/components/ui/BottomBar"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { useShowToast } from "@/components/ui/Toast"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { useStoredMemo } from "@/lib/memos/memoQueries"

import { ReceiptForm } from "./ReceiptForm"

/** The viewer's bottom bar item that reads a photo as a receipt. */
export function AddExpenseAction({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const memo = useStoredMemo(attachment.memoKey).data
  const [sheet, openSheet] = useSheet()
  if (attachment.kind !== "image") return null

  function confirmExpense(): void {
    sheet.onClose()
    showToast({ message: t("receipts.expenseAdded") })
  }

  return (
    <>
      <BottomBarItem icon={ReceiptText} label={t("receipts.addAsExpense")} onPress={openSheet} />
      <Sheet {...sheet}>
        {memo && (
          <ReceiptForm
            memo={memo}
            attachmentId={attachment.id}
            onCancel={sheet.onClose}
            onDone={confirmExpense}
          />
        )}
      </Sheet>
    </>
  )
}
