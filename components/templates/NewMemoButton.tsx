import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { mergeClassNames } from "@/components/ui/classNames"
import { Icon } from "@/components/ui/Icon"
import { RaisedTouchable } from "@/components/ui/RaisedTouchable"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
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
  const isShortWindow = useIsShortWindow()

  return (
    <View className={mergeClassNames("flex-1 items-center", isShortWindow ? "pt-1" : "pt-1.5")}>
      <RaisedTouchable
        aria-label={t("memos.newMemo")}
        hitSlop={2}
        faceClassName={mergeClassNames(
          "w-14 items-center justify-center",
          isShortWindow ? "h-9" : "h-11",
        )}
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
