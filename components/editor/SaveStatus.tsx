import Check from "lucide-react-native/icons/check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { useSaveState } from "@/lib/drafts/useMemoDraft"
import { getErrorMessage } from "@/lib/errors/errorMessage"

export function SaveStatus({ draft }: { draft: MemoDraft }) {
  const { t } = useTranslation()
  const { status } = useSaveState(draft)
  return (
    <View className="flex-row items-center gap-1 px-1">
      {status === "saved" && <Icon icon={Check} size={15} color="secondary" />}
      <Text
        variant="label"
        color={status === "failed" ? "red-text" : "secondary"}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {t(`editor.saveStatuses.${status}`)}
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
      className="mx-4 mb-2"
    />
  )
}
