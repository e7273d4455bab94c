import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { useFormatter } from "@/lib/i18n/formatterContext"

import { ATTACHMENT_APPEARANCES } from "../attachmentAppearance"

/** A page for a file without a preview. `children` go beside it if they fit, else below. */
export function FileSummary({
  attachment,
  children,
}: PropsWithChildren<{ attachment: Attachment }>) {
  const { t } = useTranslation()
  const { formatByteCount } = useFormatter()
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow justify-center px-7 py-3"
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-8 gap-y-5">
        <View className="w-full max-w-80 items-center">
          <IconTile {...ATTACHMENT_APPEARANCES[attachment.kind]} size={104} />
          <Text variant="heading" numberOfLines={3} className="pt-3 text-center">
            {attachment.fileName ?? t(`attachments.kinds.${attachment.kind}`)}
          </Text>
          <Text variant="label" color="secondary">
            {formatByteCount(attachment.bytes)}
          </Text>
        </View>
        {children ? <View className="w-full max-w-80 gap-3">{children}</View> : null}
      </View>
    </ScrollView>
  )
}
