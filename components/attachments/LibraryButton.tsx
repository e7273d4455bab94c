import ImageIcon from "lucide-react-native/icons/image"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"

import { usePickAttachments } from "./usePickAttachments"

export function LibraryButton({ memoKey }: { memoKey: number }) {
  const { t } = useTranslation()
  const pickAttachments = usePickAttachments()
  return (
    <IconButton
      icon={ImageIcon}
      label={t("attachments.addFromLibrary")}
      onPress={() => void pickAttachments({ memoKey, origin: "library" })}
    />
  )
}
