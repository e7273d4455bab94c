import Check from "lucide-react-native/icons/check"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useIsNarrowWindow } from "@/components/ui/useIsNarrowWindow"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { useSaveState } from "@/lib/drafts/useMemoDraft"
import { getErrorMessage } from "@/lib/errors/errorMessage"

const STATUS_ICONS = { saved: Check, saving: RefreshCw, failed: TriangleAlert }

/** Shrinks to an icon wherever its header has no width to spare. */
export function SaveStatus({ draft }: { draft: MemoDraft }) {
  const { t } = useTranslation()
  const { status } = useSaveState(draft)
  const isLargeText = useIsLargeText()
  const isNarrowWindow = useIsNarrowWindow()
  const isShortWindow = useIsShortWindow()
  const label = t(`editor.saveStatuses.${status}`)
  const color = status === "failed" ? "red-text" : "secondary"

  if (isLargeText || isNarrowWindow || isShortWindow) {
    return (
      <View accessible role="img" aria-label={label} className="px-2">
        <Icon icon={STATUS_ICONS[status]} size={18} color={color} />
      </View>
    )
  }
  return (
    <View className="flex-row items-center gap-1 px-1">
      {status === "saved" && <Icon icon={Check} size={15} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  )
}

export function SaveFailureBanner({ draft }: { draft: MemoDraft }) {
  const { t } = useTranslation()
  const saveState = useSaveState(draft)
  if (saveState.status !== "failed") return null
  return (
    <Banner
      isError
      icon={TriangleAlert}
      message={t("editor.saveFailed", { reason: getErrorMessage(saveState.error, t) })}
      action={{ label: t("common.retry"), onPress: () => void draft.flushChanges() }}
      maxFontScale={MAX_HEADER_FONT_SCALE}
      className="mx-4 mb-2"
    />
  )
}
