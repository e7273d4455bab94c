import ChevronLeft from "lucide-react-native/icons/chevron-left"
import X from "lucide-react-native/icons/x"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { TipsButton, type TipsScreenId } from "@/components/tips/TipsButton"
import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"

import { useRootNavigation } from "./routes"

interface ScreenHeaderProps extends PropsWithChildren {
  /** Without a title, `children` fill the header. */
  title?: string
  tipsScreenId: TipsScreenId
  /** A tab has a large title and no Back button. */
  isTab?: boolean
  /** Replaces Back with a Close button. */
  onClose?: () => void
}

export function ScreenHeader({ title, tipsScreenId, isTab, onClose, children }: ScreenHeaderProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const leadingButton = onClose ? (
    <IconButton icon={X} label={t("common.close")} onPress={onClose} />
  ) : (
    <IconButton icon={ChevronLeft} label={t("common.back")} onPress={() => navigation.goBack()} />
  )

  return (
    <View className="min-h-14 flex-row items-center justify-between gap-0.5 py-1.5 pr-2 pl-1">
      {!isTab && leadingButton}
      {Boolean(title) && (
        <Text
          role="heading"
          variant={isTab ? "title" : "heading"}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className={isTab ? "flex-1 pl-3" : "flex-1"}
        >
          {title}
        </Text>
      )}
      {children}
      <TipsButton screenId={tipsScreenId} />
    </View>
  )
}
