import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Dialog } from "@/components/ui/Dialog"
import { Spinner } from "@/components/ui/Spinner"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import type { ActiveImport } from "@/lib/attachments/importState"
import { useFormatter } from "@/lib/i18n/formatterContext"

const PICKER_PRESENTATION_MS = 1200

/**
 * Blocks the app during a write. A picker goes on copying after it has closed and gives no sign of
 * that, so the dialog also appears without `progress`, once the picker covers it.
 */
export function SavingDialog({ progress, onCancel }: ActiveImport) {
  const { t } = useTranslation()
  const { formatByteCount } = useFormatter()
  const [isPickerPresented, setIsPickerPresented] = useState(false)
  useAnnouncement(progress && t("attachments.saving"))

  useEffect(() => {
    const timer = setTimeout(() => setIsPickerPresented(true), PICKER_PRESENTATION_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!progress && !isPickerPresented) return null
  return (
    <Dialog label={t("attachments.saving")} onDismiss={() => undefined}>
      <View className="items-center gap-1 py-1">
        <Spinner size="large" color="foreground" />
        <Text weight="semibold" className="pt-2 text-center">
          {t("attachments.saving")}
        </Text>
        {progress && (
          <Text variant="label" color="secondary" isTabular className="text-center">
            {t("attachments.savingProgress", {
              position: progress.fileNumber,
              total: progress.fileCount,
              size: formatByteCount(progress.byteCount),
            })}
          </Text>
        )}
      </View>
      {onCancel && (
        <Button
          variant="secondary"
          label={t("common.cancel")}
          onPress={onCancel}
          className="mt-2"
        />
      )}
    </Dialog>
  )
}
