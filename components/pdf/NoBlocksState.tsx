import FileDown from "lucide-react-native/icons/file-down"
import Image from "lucide-react-native/icons/image"
import TextAlignStart from "lucide-react-native/icons/text-align-start"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Text } from "@/components/ui/Text"

/** At 100% text size. A shorter window fits only the message and the button below the settings. */
const MIN_ILLUSTRATED_HEIGHT = 740

export function NoBlocksState({ onOpenPicker }: { onOpenPicker: () => void }) {
  const { t } = useTranslation()
  const { height } = useSafeAreaFrame()
  const { fontScale } = useWindowDimensions()
  const button = (
    <Button
      variant="inverse"
      label={t("pdf.chooseMemos")}
      onPress={onOpenPicker}
      className="min-w-56"
    />
  )

  if (height / fontScale < MIN_ILLUSTRATED_HEIGHT) {
    return (
      <View className="grow items-center justify-center gap-3 pt-4">
        <Text variant="label" color="secondary" className="text-center">
          {t("errors.pdfEmpty")}
        </Text>
        {button}
      </View>
    )
  }
  return (
    <EmptyState
      illustration={{
        left: { icon: TextAlignStart, hue: "blue" },
        center: { icon: FileDown, hue: "pink" },
        right: { icon: Image, hue: "green" },
      }}
      title={t("pdf.emptyTitle")}
      message={t("errors.pdfEmpty")}
    >
      {button}
    </EmptyState>
  )
}
