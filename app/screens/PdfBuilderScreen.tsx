import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, { useAnimatedRef } from "react-native-reanimated"

import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { useDiscardConfirmation } from "@/components/navigation/useDiscardConfirmation"
import { BlockList } from "@/components/pdf/BlockList"
import { DocumentSettings } from "@/components/pdf/DocumentSettings"
import { GenerateBar } from "@/components/pdf/GenerateBar"
import { NoBlocksState } from "@/components/pdf/NoBlocksState"
import { PdfMemoSheet } from "@/components/pdf/PdfMemoSheet"
import { useIsPdfShared } from "@/components/pdf/pdfSharing"
import { usePdfDocument } from "@/components/pdf/usePdfDocument"
import { Screen } from "@/components/ui/Screen"
import { useSheet } from "@/components/ui/Sheet"
import { Skeleton } from "@/components/ui/Skeleton"

export function PdfBuilderScreen({ route }: RootScreenProps<"PdfBuilder">) {
  const { t } = useTranslation()
  const scrollableRef = useAnimatedRef<Animated.ScrollView>()
  const [pickerSheet, openPicker] = useSheet()
  const state = usePdfDocument(route.params.memoKeys)
  const { blocks } = state.pdfDocument
  const isShared = useIsPdfShared(state.pdfDocument)

  useDiscardConfirmation(state.isCustomized && !isShared, {
    title: t("pdf.discardTitle"),
    message: t("pdf.discardMessage"),
    cancelLabel: t("common.keepEditing"),
  })

  return (
    <Screen bottomBar={<GenerateBar pdfDocument={state.pdfDocument} />}>
      <ScreenHeader title={t("more.makePdf")} tipsScreenId="pdfBuilder" />
      <Animated.ScrollView
        ref={scrollableRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom: 16 }}
      >
        <DocumentSettings state={state} onOpenPicker={openPicker} />
        {blocks.length > 0 && (
          <BlockList blocks={blocks} dispatch={state.dispatch} scrollableRef={scrollableRef} />
        )}
        {blocks.length === 0 &&
          (state.isLoading ? (
            <View className="-mx-4">
              <Skeleton />
            </View>
          ) : (
            <NoBlocksState onOpenPicker={openPicker} />
          ))}
      </Animated.ScrollView>
      <PdfMemoSheet {...pickerSheet} state={state} />
    </Screen>
  )
}
