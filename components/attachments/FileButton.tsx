import Paperclip from "lucide-react-native/icons/paperclip"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"

import { usePickAttachments } from "./usePickAttachments"

export function FileButton({ memoKey }: { memoKey: number }) {
  const { t } = useTranslation()
  const pickAttachments = usePickAttachments()
  return (
    <IconButton
      icon={Paperclip}
      label={t("attachments.addFile")}
      onPress={() => void pickAttachments({ memoKey, origin: "files" })}
    />
  )
}
