import ImageIcon from "lucide-react-native/icons/image"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useShowToast } from "@/components/ui/Toast"
import { Touchable } from "@/components/ui/Touchable"
import { createEventTime } from "@/lib/dates/eventTime"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { toCoordinates } from "@/lib/location/coordinates"
import {
  useClearPhotoMetadata,
  usePhotoMetadata,
  useSetTimeAndCoordinates,
} from "@/lib/location/locationQueries"
import { createPhotoSuggestion } from "@/lib/location/photoSuggestion"
import type { Memo } from "@/lib/memos/memoRepository"

import { useFormatCoordinates } from "./useFormatCoordinates"

/** Offers the date and coordinates of an attached photo where they differ from the memo's. */
export function PhotoMetadataSuggestion({ memo }: { memo: Memo }) {
  const { t } = useTranslation()
  const { formatDateAndTime } = useFormatter()
  const formatCoordinates = useFormatCoordinates()
  const showToast = useShowToast()
  const updateMemo = useSetTimeAndCoordinates()
  const clearMetadata = useClearPhotoMetadata()
  const suggestion = createPhotoSuggestion(memo, usePhotoMetadata(memo.key).data ?? [])
  if (!suggestion) return null

  const { eventTime, coordinates } = suggestion
  const dateTitleKey = coordinates ? "useDateAndPlace" : "useDate"
  const details = [
    eventTime && formatDateAndTime(eventTime),
    coordinates && formatCoordinates(coordinates, 2),
  ]

  function applySuggestion(): void {
    const previousValues = {
      memoKey: memo.key,
      eventTime: eventTime && createEventTime(memo.eventAt, memo.eventUtcOffsetMinutes),
      coordinates: coordinates && toCoordinates(memo),
    }
    const action = { label: t("common.undo"), onPress: () => updateMemo.mutate(previousValues) }
    updateMemo.mutate(
      { memoKey: memo.key, eventTime, coordinates },
      { onSuccess: () => showToast({ message: t("location.photoSuggestion.applied"), action }) },
    )
  }

  return (
    <View className="mx-4 mt-3 flex-row items-center rounded-control bg-brand-tint">
      <Touchable
        onPress={applySuggestion}
        className="min-h-11 flex-1 flex-row items-center gap-3 py-2.5 pl-3.5"
      >
        <Icon icon={ImageIcon} size={20} color="brand-text" />
        <View className="flex-1">
          <Text variant="label" weight="semibold" color="brand-text">
            {t(`location.photoSuggestion.${eventTime ? dateTitleKey : "usePlace"}`)}
          </Text>
          <Text variant="caption" color="brand-text">
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        color="brand-text"
        label={t("location.photoSuggestion.dismiss")}
        onPress={() => clearMetadata.mutate(memo.key)}
      />
    </View>
  )
}
