import type { Ref } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextInputInstance } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { DictationBar } from "@/components/recognition/DictationBar"
import { Text } from "@/components/ui/Text"
import type { MemoDraft } from "@/lib/drafts/memoDraft"

import { ContentInput } from "./ContentInput"
import { ContentLimitBanner } from "./ContentLimitBanner"
import { useToolbarClearance } from "./toolbarPlacement"
import { useContentStatistics } from "./useContentStatistics"

const MIN_INPUT_HEIGHT = 44
/** The header, and a margin by which the page around the input can be scrolled. */
const RESERVED_HEIGHT = 106

interface ContentSectionProps {
  inputRef: Ref<TextInputInstance>
  draft: MemoDraft
  placeholder: string
  autoFocus: boolean
}

function ContentFooter({ draft }: { draft: MemoDraft }) {
  const { t } = useTranslation()
  const { wordCount, exceedsLimit } = useContentStatistics(draft)
  return (
    <View className="gap-2 px-4">
      {exceedsLimit && <ContentLimitBanner />}
      <DictationBar draft={draft}>
        <Text variant="caption" color="secondary" className="px-1">
          {t("editor.wordCount", { count: wordCount })}
        </Text>
      </DictationBar>
    </View>
  )
}

export function ContentSection({ inputRef, ...inputProps }: ContentSectionProps) {
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => state.height)
  const toolbarClearance = useToolbarClearance()
  const visibleHeight = frame.height - insets.top - Math.max(insets.bottom, keyboardHeight)
  const maxHeight = Math.max(MIN_INPUT_HEIGHT, visibleHeight - toolbarClearance - RESERVED_HEIGHT)

  return (
    <View className="pt-4">
      <ContentInput
        {...inputProps}
        ref={inputRef}
        className="px-5"
        style={{ minHeight: MIN_INPUT_HEIGHT, maxHeight }}
      />
      <ContentFooter draft={inputProps.draft} />
    </View>
  )
}
