import { useSetAtom } from "jotai"
import Columns2 from "lucide-react-native/icons/columns-2"
import FileDown from "lucide-react-native/icons/file-down"
import { useTranslation } from "react-i18next"

import { useRootNavigation } from "@/components/navigation/routes"
import { BottomBarItem } from "@/components/ui/BottomBar"
import { useShowToast } from "@/components/ui/Toast"
import { memoSelectionAtom } from "@/lib/memos/selectionState"
import { MAX_PDF_MEMO_COUNT } from "@/lib/pdf/pdfLimits"

const COMPARE_PANE_COUNT = 2

/** Opens the selection in Compare or the PDF Builder. A selection that is too large is kept. */
export function DocumentItems({ memoKeys }: { memoKeys: number[] }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const showToast = useShowToast()
  const setSelection = useSetAtom(memoSelectionAtom)

  function openScreen(name: "Compare" | "PdfBuilder"): void {
    navigation.navigate(name, { memoKeys })
    setSelection(null)
  }

  function openCompare(): void {
    if (memoKeys.length <= COMPARE_PANE_COUNT) openScreen("Compare")
    else showToast({ message: t("compare.tooManySelected") })
  }

  function openPdfBuilder(): void {
    if (memoKeys.length <= MAX_PDF_MEMO_COUNT) openScreen("PdfBuilder")
    else showToast({ message: t("pdf.tooManyMemos", { limit: MAX_PDF_MEMO_COUNT }) })
  }

  const disabled = memoKeys.length === 0
  return (
    <>
      <BottomBarItem
        icon={Columns2}
        label={t("more.compare")}
        disabled={disabled}
        onPress={openCompare}
      />
      <BottomBarItem
        icon={FileDown}
        label={t("pdf.shortName")}
        disabled={disabled}
        onPress={openPdfBuilder}
      />
    </>
  )
}
