import Pin from "lucide-react-native/icons/pin"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import type { Template } from "@/lib/database/schema"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { isMemoPinned } from "@/lib/memos/memoGroups"
import { useSetMemosPinned } from "@/lib/memos/memoQueries"
import type { Memo } from "@/lib/memos/memoRepository"
import { useServices } from "@/lib/services/servicesContext"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { EditorMenu } from "./EditorMenu"
import { SaveStatus } from "./SaveStatus"

function TemplatePill({ template }: { template: Template }) {
  const { t } = useTranslation()
  const { icon, hue } = TEMPLATE_APPEARANCES[template]
  const backgroundColor = useThemeColors()[`${hue}-tint`]
  return (
    <View
      className="min-h-8.5 max-w-full flex-row items-center gap-1.5 rounded-full px-3"
      style={{ backgroundColor }}
    >
      <Icon icon={icon} size={16} color={`${hue}-text`} />
      <Text
        variant="label"
        weight="semibold"
        color={`${hue}-text`}
        numberOfLines={1}
        className="shrink"
      >
        {t(`memos.templates.${template}.shortName`)}
      </Text>
    </View>
  )
}

export function EditorHeader({ memo, draft }: { memo: Memo; draft: MemoDraft }) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const setMemosPinned = useSetMemosPinned()
  const isPinned = isMemoPinned(memo)

  function togglePin(): void {
    haptics.playImpact()
    setMemosPinned.mutate({ memoKeys: [memo.key], isPinned: !isPinned })
  }

  return (
    <ScreenHeader tipsScreenId="editor">
      <View className="flex-1 items-start">
        <TemplatePill template={memo.template} />
      </View>
      <SaveStatus draft={draft} />
      <IconButton
        icon={Pin}
        label={t(isPinned ? "memos.unpin" : "memos.pin")}
        isActive={isPinned}
        onPress={togglePin}
      />
      <EditorMenu draft={draft} />
    </ScreenHeader>
  )
}
