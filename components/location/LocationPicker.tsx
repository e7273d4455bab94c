import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { usePaneLayout } from "@/components/layout/usePaneLayout"
import { useRootNavigation } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { useDiscardConfirmation } from "@/components/navigation/useDiscardConfirmation"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { Button } from "@/components/ui/Button"
import { mergeClassNames } from "@/components/ui/classNames"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { toCoordinates } from "@/lib/location/coordinates"
import { useSetMemoLocation } from "@/lib/location/locationQueries"
import { MAX_PLACE_LABEL_LENGTH } from "@/lib/location/locationRepository"
import type { Memo } from "@/lib/memos/memoRepository"
import type { Coordinates } from "@/lib/services/locationServices"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { PickerMap } from "./PickerMap"
import { useFormatCoordinates } from "./useFormatCoordinates"

interface LocationPickerProps {
  memo: Memo
  /** Where the map opens if the memo has no coordinates. */
  defaultCenter: Coordinates | null
}

export function LocationPicker({ memo, defaultCenter }: LocationPickerProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const colors = useThemeColors()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => state.height)
  const isFormInOneRow = usePaneLayout().isSplit
  const formatCoordinates = useFormatCoordinates()
  const setLocation = useSetMemoLocation()
  const storedLabel = memo.placeLabel ?? ""
  const [pickedCoordinates, setPickedCoordinates] = useState<Coordinates | null>(null)
  const [placeLabel, setPlaceLabel] = useState(storedLabel)
  const coordinates = pickedCoordinates ?? toCoordinates(memo)
  const statusText = coordinates ? formatCoordinates(coordinates, 4) : t("location.pickerHint")
  const hasChanges = pickedCoordinates !== null || placeLabel !== storedLabel
  const isSaved = setLocation.isSuccess

  useDiscardConfirmation(hasChanges && !isSaved, {
    title: t("common.discardTitle"),
    message: t("common.discardMessage"),
    cancelLabel: t("common.keepEditing"),
  })
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])
  useAnnouncement(statusText)

  return (
    <>
      <ScreenHeader
        title={t("location.pickerTitle")}
        tipsScreenId="location"
        onClose={() => navigation.goBack()}
      />
      <PickerMap
        initialCenter={coordinates ?? defaultCenter}
        coordinates={coordinates}
        pinColor={colors[`${TEMPLATE_APPEARANCES[memo.template].hue}-solid`]}
        onChange={setPickedCoordinates}
      />
      <View
        className={isFormInOneRow ? "flex-row items-center gap-4 px-4 pt-2" : "gap-2 px-4 pt-3"}
        style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight + 12) }}
      >
        <Text
          isTabular
          variant="label"
          color="secondary"
          className={mergeClassNames("px-1", isFormInOneRow && "flex-1")}
        >
          {statusText}
        </Text>
        <View className={mergeClassNames("flex-row items-start gap-2", isFormInOneRow && "flex-1")}>
          <TextField
            label={t("location.name")}
            initialText={storedLabel}
            characterLimit={MAX_PLACE_LABEL_LENGTH}
            enterKeyHint="done"
            onChangeText={setPlaceLabel}
            className="flex-1"
          />
          <Button
            isCompact
            label={t("common.save")}
            disabled={!coordinates || setLocation.isPending || isSaved}
            onPress={() => setLocation.mutate({ memoKey: memo.key, coordinates, placeLabel })}
            className="min-w-20"
          />
        </View>
      </View>
    </>
  )
}
