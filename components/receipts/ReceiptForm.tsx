import ScanLine from "lucide-react-native/icons/scan-line"
import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AmountForm } from "@/components/money/AmountForm"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { SheetBody } from "@/components/ui/SheetBody"
import { Spinner } from "@/components/ui/Spinner"
import { Text } from "@/components/ui/Text"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import type { Memo } from "@/lib/memos/memoRepository"
import { createEmptyExpense, type MoneyEntryFields } from "@/lib/money/moneyEntry"
import { useScannedReceipt, type ScannedReceipt } from "@/lib/receipts/receiptQueries"
import { useSettings } from "@/lib/settings/settingsQueries"

interface ReceiptFormProps {
  memo: Memo
  attachmentId: string
  /** Takes the merchant for the memo's title. Without it, the merchant becomes the note. */
  onMerchantFound?: (merchant: string) => void
  onCancel: () => void
  onDone: () => void
}

function createExpense(receipt: ScannedReceipt, memo: Memo, note: string): MoneyEntryFields {
  return {
    ...createEmptyExpense(receipt.currency),
    amountMinor: receipt.totals[0] ?? 0,
    category: receipt.category,
    customDate: receipt.date === memo.eventDate ? null : receipt.date,
    note,
  }
}

function ScanProgress({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation()
  return (
    <SheetBody
      title={t("receipts.title")}
      footer={<Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />}
    >
      <View className="items-center gap-3 py-8">
        <Spinner size="large" color="foreground" />
        <Text color="secondary">{t("receipts.scanning")}</Text>
      </View>
    </SheetBody>
  )
}

/** The amount sheet, prefilled from a photo. Nothing is saved until the user confirms it. */
export function ReceiptForm({
  memo,
  attachmentId,
  onMerchantFound,
  onCancel,
  onDone,
}: ReceiptFormProps) {
  const { t } = useTranslation()
  const { currency } = useSettings()
  const { data, error, isPending } = useScannedReceipt(attachmentId)
  // Without a total the photo is probably no receipt, and its first line no merchant.
  const receipt = data && data.totals.length > 0 ? data : null
  const merchant = receipt?.merchant ?? ""

  const reportMerchant = useEffectEvent(() => onMerchantFound?.(merchant))
  useEffect(() => {
    if (merchant !== "") reportMerchant()
  }, [merchant])

  if (isPending) return <ScanProgress onCancel={onCancel} />
  if (!receipt) {
    const message = error ? getErrorMessage(error, t) : t("receipts.noTotal")
    return (
      <AmountForm
        memo={memo}
        initialFields={createEmptyExpense(currency)}
        notice={<Banner icon={ScanLine} message={message} />}
        onDone={onDone}
      />
    )
  }
  return (
    <AmountForm
      memo={memo}
      initialFields={createExpense(
        receipt,
        memo,
        onMerchantFound || memo.title === merchant ? "" : merchant,
      )}
      suggestions={receipt.totals.map(amountMinor => ({ amountMinor, currency: receipt.currency }))}
      onDone={onDone}
    />
  )
}
