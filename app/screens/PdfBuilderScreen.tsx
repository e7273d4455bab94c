import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SplitLayout } from "@/components/layout/SplitLayout"
import { usePaneLayout } from "@/components/layout/usePaneLayout"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { useDiscardConfirmation } from "@/components/navigation/useDiscardConfirmation"
import { BlockPane } from "@/components/pdf/BlockPane"
import { DocumentSettings } from "@/components/pdf/DocumentSettings"
import { GenerateBar } from "@/components/pdf/GenerateBar"
import { PdfMemoSheet } from "@/components/pdf/PdfMemoSheet"
import { useIsPdfShared } from "@/components/pdf/pdfSharing"
import { usePdfDocument } from "@/components/pdf/usePdfDocument"
import { Screen } from "@/components/ui/Screen"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useSheet } from "@/components/ui/Sheet"
import { useIsTablet } from "@/components/ui/useIsTablet"

export function PdfBuilderScreen({ route }: RootScreenProps<"PdfBuilder">) {
  const { t } = useTranslation()
  const [pickerSheet, openPicker] = useSheet()
  const state = usePdfDocument(route.params.memoKeys)
  const isShared = useIsPdfShared(state.pdfDocument)
  const isTablet = useIsTablet()
  const { isSplit } = usePaneLayout()

  useDiscardConfirmation(state.isCustomized && !isShared, {
    title: t("pdf.discardTitle"),
    message: t("pdf.discardMessage"),
    cancelLabel: t("common.keepEditing"),
  })

  return (
    <Screen isWide={isTablet} bottomBar={<GenerateBar pdfDocument={state.pdfDocument} />}>
      <ScreenHeader title={t("more.makePdf")} tipsScreenId="pdfBuilder" />
      <SplitLayout
        overview={
          <View className="px-4">
            {isSplit && <SectionHeader title={t("pdf.shortName")} />}
            <DocumentSettings state={state} onOpenPicker={openPicker} />
          </View>
        }
        renderList={inlineSettings => (
          <BlockPane state={state} header={inlineSettings} onOpenPicker={openPicker} />
        )}
      />
      <PdfMemoSheet {...pickerSheet} state={state} />
    </Screen>
  )
}
