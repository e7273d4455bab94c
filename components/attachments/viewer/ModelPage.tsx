import { useMutation } from "@tanstack/react-query"
import Rotate3d from "lucide-react-native/icons/rotate-3d"
import Share from "lucide-react-native/icons/share"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { shareAttachment } from "@/lib/attachments/shareAttachment"
import { useServices } from "@/lib/services/servicesContext"

import { FileSummary } from "./FileSummary"
import type { PageProps } from "./pageProps"

export function ModelPage({ attachment, uri }: PageProps) {
  const { t } = useTranslation()
  const services = useServices()
  const { modelPreview } = services
  const openModel = useMutation({
    mutationFn: () =>
      modelPreview
        ? modelPreview.previewModel(uri, attachment.fileName ?? t("attachments.kinds.usdz"))
        : shareAttachment(services, attachment),
  })

  return (
    <FileSummary attachment={attachment}>
      {!modelPreview && (
        <Text color="secondary" className="text-center">
          {t("attachments.viewer.modelHint")}
        </Text>
      )}
      <Button
        icon={modelPreview ? Rotate3d : Share}
        label={t(modelPreview ? "attachments.viewer.viewModel" : "attachments.viewer.shareModel")}
        disabled={openModel.isPending}
        onPress={openModel.mutate}
        className="min-w-56 self-center"
      />
    </FileSummary>
  )
}
