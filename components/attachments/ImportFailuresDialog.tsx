import { useMutation } from "@tanstack/react-query"
import Share from "lucide-react-native/icons/share"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Dialog } from "@/components/ui/Dialog"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import type { ImportFailure } from "@/lib/attachments/importAttachments"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { useServices } from "@/lib/services/servicesContext"

function FailureDetails({ failure }: { failure: ImportFailure }) {
  const { t } = useTranslation()
  const { shareSheet } = useServices()
  const { fileName, error, retainedUri } = failure
  const shareFile = useMutation({
    mutationFn: (uri: string) => shareSheet.shareFile({ uri, mime: "video/*" }),
  })

  return (
    <View className="gap-0.5 rounded-control bg-field px-3.5 py-3">
      {fileName !== null && (
        <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
      )}
      <Text variant="label" color="secondary">
        {getErrorMessage(error, t)}
      </Text>
      {retainedUri !== undefined && (
        <Button
          isCompact
          variant="inverse"
          icon={Share}
          label={t("attachments.saveElsewhere")}
          disabled={shareFile.isPending}
          onPress={() => shareFile.mutate(retainedUri)}
          className="mt-2"
        />
      )}
    </View>
  )
}

interface ImportFailuresDialogProps {
  failures: ImportFailure[]
  onDismiss: () => void
}

export function ImportFailuresDialog({ failures, onDismiss }: ImportFailuresDialogProps) {
  const { t } = useTranslation()
  const title = t("attachments.failuresTitle", { count: failures.length })
  useAnnouncement(title)

  return (
    <Dialog label={title} onDismiss={onDismiss}>
      <Text role="heading" variant="heading" className="pb-1">
        {title}
      </Text>
      {failures.map((failure, index) => (
        <FailureDetails key={index} failure={failure} />
      ))}
      <Button label={t("common.gotIt")} onPress={onDismiss} className="mt-2" />
    </Dialog>
  )
}
