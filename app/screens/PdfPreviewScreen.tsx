import Share from "lucide-react-native/icons/share"
import { useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { PdfView } from "@/components/attachments/viewer/PdfView"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { useSharePdf } from "@/components/pdf/pdfSharing"
import { Button } from "@/components/ui/Button"
import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { Screen } from "@/components/ui/Screen"
import { logError } from "@/lib/errors/logError"
import { useServices } from "@/lib/services/servicesContext"

export function PdfPreviewScreen({ navigation, route }: RootScreenProps<"PdfPreview">) {
  const { t } = useTranslation()
  const { fileStore } = useServices()
  const insets = useSafeAreaInsets()
  const sharePdf = useSharePdf()
  const isSharedRef = useRef(false)
  const { uri } = route.params

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        // The receiving app may still be reading a shared file, so the next launch deletes it.
        if (!isSharedRef.current) fileStore.deleteEntry(uri).catch(logError)
      }),
    [navigation, fileStore, uri],
  )

  function shareFile(): void {
    isSharedRef.current = true
    sharePdf.mutate(uri)
  }

  return (
    <Screen>
      <ScreenHeader title={t("pdf.preview")} tipsScreenId="pdfPreview">
        <Button
          isCompact
          maxFontScale={MAX_HEADER_FONT_SCALE}
          icon={Share}
          label={t("common.share")}
          disabled={sharePdf.isPending}
          onPress={shareFile}
        />
      </ScreenHeader>
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        <PdfView uri={uri} />
      </View>
    </Screen>
  )
}
