import { useMutation } from "@tanstack/react-query"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useRequestConfirmation } from "@/components/ui/ConfirmDialog"
import { Icon, type IconComponent } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable, type TouchableProps } from "@/components/ui/Touchable"
import { findSourceUri } from "@/lib/attachments/attachmentFiles"
import { useDeleteAttachment } from "@/lib/attachments/attachmentQueries"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { isLostRecording } from "@/lib/recorder/recordingRecovery"
import { useServices } from "@/lib/services/servicesContext"

import { useRetryAttachment } from "./useRetryAttachment"

function TileAction({
  icon,
  label,
  ...props
}: TouchableProps & { icon: IconComponent; label: string }) {
  return (
    <Touchable
      {...props}
      hitSlop={4}
      className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-card px-3"
    >
      <Icon icon={icon} size={16} color="red-text" />
      <Text variant="label" weight="semibold" color="red-text">
        {label}
      </Text>
    </Touchable>
  )
}

export function FailedAttachmentTile({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation()
  const { fileStore } = useServices()
  const requestConfirmation = useRequestConfirmation()
  const deleteAttachment = useDeleteAttachment()
  const retryAttachment = useMutation({ mutationFn: useRetryAttachment() })
  // The kind of an interrupted pick, which has no source, is only a guess.
  const kind = attachment.sourceUri === null ? "unknown" : attachment.kind

  async function removeAttachment(): Promise<void> {
    // While its source exists, the attachment may be the user's only copy.
    const isConfirmed =
      !(await findSourceUri(fileStore, attachment)) ||
      (await requestConfirmation({
        title: t("attachments.removeTitle"),
        message: t("attachments.removeMessage"),
        confirmLabel: t("common.remove"),
        isDestructive: true,
      }))
    if (isConfirmed) deleteAttachment.mutate(attachment.id)
  }

  return (
    <View className="min-h-28 items-center justify-center rounded-control bg-red-tint px-4 py-2">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={TriangleAlert} size={16} color="red-text" />
        <Text variant="label" weight="semibold" color="red-text">
          {t(`attachments.failedTitles.${kind}`)}
        </Text>
      </View>
      {attachment.fileName !== null && (
        <Text variant="caption" color="red-text" numberOfLines={1} className="max-w-48">
          {attachment.fileName}
        </Text>
      )}
      <View className="flex-row gap-2 pt-2">
        {!isLostRecording(attachment) && (
          <TileAction
            icon={RotateCw}
            label={t("common.retry")}
            disabled={retryAttachment.isPending}
            onPress={() => retryAttachment.mutate(attachment)}
          />
        )}
        <TileAction icon={X} label={t("common.remove")} onPress={() => void removeAttachment()} />
      </View>
    </View>
  )
}
