import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { RaisedTouchable } from "@/components/ui/RaisedTouchable"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useServices } from "@/lib/services/servicesContext"
import { useSettings } from "@/lib/settings/settingsQueries"

import { useOpenTemplatePicker } from "./TemplatePickerHost"
import { useOpenNewMemo } from "./useOpenNewMemo"

/** Without `eventDate`, the memo is created at the current time. */
export function NewMemoButton({ eventDate }: { eventDate?: IsoDate }) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const { defaultTemplate } = useSettings()
  const openNewMemo = useOpenNewMemo()
  const openTemplatePicker = useOpenTemplatePicker()

  return (
    <View className="flex-1 items-center pt-1.5">
      <RaisedTouchable
        aria-label={t("memos.newMemo")}
        faceClassName="h-11 w-14 items-center justify-center"
        onPress={() => openTemplatePicker(eventDate)}
        onLongPress={() => {
          haptics.playImpact()
          openNewMemo({ template: defaultTemplate, eventDate })
        }}
      >
        <Icon icon={Plus} size={24} strokeWidth={2.4} color="on-brand" />
      </RaisedTouchable>
    </View>
  )
}
