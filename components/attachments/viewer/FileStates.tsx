import FileX from "lucide-react-native/icons/file-x"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"

export function MissingFileState() {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={{ center: { icon: FileX, hue: "red" } }}
      title={t("attachments.viewer.missingTitle")}
      message={t("attachments.viewer.missingMessage")}
    />
  )
}

export function UnreadableFileState() {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={{ center: { icon: TriangleAlert, hue: "red" } }}
      title={t("attachments.viewer.unreadableTitle")}
      message={t("attachments.viewer.unreadableMessage")}
    />
  )
}
