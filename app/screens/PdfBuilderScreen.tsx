import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import Animated, { useAnimatedRef } from "react-native-reanimated"

import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { useDiscardConfirmation } from "@/components/navigation/useDiscardConfirmation"
import { BlockSection } from "@/components/pdf/BlockSection"
import { DocumentSettings } from "@/components/pdf/DocumentSettings"
import { GenerateBar } from "@/components/pdf/GenerateBar"
import { PdfMemoSheet } from "@/components/pdf/PdfMemoSheet"
import { useIsPdfShared } from "@/components/pdf/pdfSharing"
import { usePdfDocument } from "@/components/pdf/usePdfDocument"
import { Screen } from "@/components/ui/Screen"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useSheet } from "@/components/ui/Sheet"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import { useIsTablet } from "@/components/ui/useIsTablet"

export function PdfBuilderScreen({ route }: RootScreenProps<"PdfBuilder">) {
  const { t } = useTranslation()
  const scrollableRef = useAnimatedRef<Animated.ScrollView>()
  const [pickerSheet, openPicker] = useSheet()
  const state = usePdfDocument(route.params.memoKeys)
  const isShared = useIsPdfShared(state.pdfDocument)
  const isTablet = useIsTablet()
  const isSideBySide = useIsShortWindow() || isTablet
  const settings = <DocumentSettings state={state} onOpenPicker={openPicker} />

  useDiscardConfirmation(state.isCustomized && !isShared, {
    title: t("pdf.discardTitle"),
    message: t("pdf.discardMessage"),
    cancelLabel: t("common.keepEditing"),
  })

  return (
    <Screen isWide={isTablet} bottomBar={<GenerateBar pdfDocument={state.pdfDocument} />}>
      <ScreenHeader title={t("more.makePdf")} tipsScreenId="pdfBuilder" />
      <View className="flex-1 flex-row">
        {isSideBySide && (
          <View className="w-2/5 max-w-100 min-w-65">
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="pb-4 pl-4"
            >
              <SectionHeader title={t("pdf.shortName")} />
              {settings}
            </ScrollView>
          </View>
        )}
        <Animated.ScrollView
          ref={scrollableRef}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom: 16 }}
        >
          {!isSideBySide && settings}
          <BlockSection state={state} scrollableRef={scrollableRef} onOpenPicker={openPicker} />
        </Animated.ScrollView>
      </View>
      <PdfMemoSheet {...pickerSheet} state={state} />
    </Screen>
  )
}
