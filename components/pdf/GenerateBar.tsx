import Eye from "lucide-react-native/icons/eye"
import Share from "lucide-react-native/icons/share"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useRootNavigation } from "@/components/navigation/routes"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { ButtonRow } from "@/components/ui/ButtonRow"
import { ProgressDialog } from "@/components/ui/ProgressDialog"
import { useIsNarrowWindow } from "@/components/ui/useIsNarrowWindow"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { JobContext } from "@/lib/jobs/job"
import { useJob } from "@/lib/jobs/useJob"
import type { PdfDocument } from "@/lib/pdf/documentLayout"
import { generatePdf } from "@/lib/pdf/generatePdf"
import { findSelectionError } from "@/lib/pdf/pdfLimits"
import { useServices } from "@/lib/services/servicesContext"

import { useSharePdf } from "./pdfSharing"

export function GenerateBar({ pdfDocument }: { pdfDocument: PdfDocument }) {
  const { t } = useTranslation()
  const services = useServices()
  const { locale, formatDate } = useFormatter()
  const navigation = useRootNavigation()
  const insets = useSafeAreaInsets()
  const hasIcons = !useIsNarrowWindow()
  const sharePdf = useSharePdf()

  async function exportDocument(
    destination: "preview" | "share",
    context: JobContext,
  ): Promise<void> {
    const uri = await generatePdf(services, pdfDocument, { ...context, locale, formatDate })
    if (destination === "preview") navigation.navigate("PdfPreview", { uri })
    else sharePdf.mutate(uri)
  }

  const job = useJob(exportDocument, { hasInlineError: true })
  const selectionError = findSelectionError(pdfDocument.blocks)
  // Without blocks, the screen's empty state gives the reason.
  const error = pdfDocument.blocks.length > 0 ? (selectionError ?? job.error) : null

  return (
    <View
      className="items-center border-t border-border pt-3"
      style={{
        paddingBottom: Math.max(insets.bottom, 12),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="w-full max-w-readable gap-2 px-4">
        {error && <Banner isError icon={TriangleAlert} message={getErrorMessage(error, t)} />}
        <ButtonRow>
          <Button
            variant="secondary"
            icon={hasIcons ? Eye : undefined}
            label={t("pdf.preview")}
            disabled={selectionError !== null}
            onPress={() => job.startJob("preview")}
            className="grow"
          />
          <Button
            icon={hasIcons ? Share : undefined}
            label={t("pdf.createAndShare")}
            disabled={selectionError !== null}
            onPress={() => job.startJob("share")}
            className="grow"
          />
        </ButtonRow>
      </View>
      <ProgressDialog job={job} title={t("pdf.creating")} fraction={job.progress} />
    </View>
  )
}
