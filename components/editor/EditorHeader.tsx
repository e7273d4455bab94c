import Pin from "lucide-react-native/icons/pin"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { IconButton } from "@/components/ui/IconButton"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { isMemoPinned } from "@/lib/memos/memoGroups"
import { useSetMemosPinned } from "@/lib/memos/memoQueries"
import type { Memo } from "@/lib/memos/memoRepository"
import { useServices } from "@/lib/services/servicesContext"

import { EditorMenu } from "./EditorMenu"
import { SaveStatus } from "./SaveStatus"
import { TemplatePill } from "./TemplatePill"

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
