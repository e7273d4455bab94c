import { useTranslation } from "react-i18next"

import { MemoPicker } from "@/components/memos/MemoPicker"
import { Button } from "@/components/ui/Button"
import { Sheet, type SheetState } from "@/components/ui/Sheet"
import { useShowToast } from "@/components/ui/Toast"
import { MAX_PDF_MEMO_COUNT } from "@/lib/pdf/pdfLimits"

import type { PdfDocumentState } from "./usePdfDocument"

export function PdfMemoSheet({ state, ...sheet }: SheetState & { state: PdfDocumentState }) {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const { memoKeys, addMemos, dispatch } = state

  function toggleMemo(memoKey: number): void {
    if (memoKeys.includes(memoKey)) dispatch({ type: "removeMemo", memoKey })
    else if (memoKeys.length < MAX_PDF_MEMO_COUNT) addMemos([memoKey])
    else showToast({ message: t("pdf.tooManyMemos", { limit: MAX_PDF_MEMO_COUNT }) })
  }

  return (
    <Sheet {...sheet} isFullHeight>
      <MemoPicker
        title={t("pdf.chooseMemos")}
        tipsScreenId="pdfBuilder"
        selectedKeys={memoKeys}
        footer={<Button label={t("common.done")} onPress={sheet.onClose} />}
        onPick={toggleMemo}
      />
    </Sheet>
  )
}
