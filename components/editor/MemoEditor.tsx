import Banknote from "lucide-react-native/icons/banknote"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextInputInstance } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "@/components/ui/IconButton"
import type { Template } from "@/lib/database/schema"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import type { Memo } from "@/lib/memos/memoRepository"

import { AmountsSection, type EditedEntry } from "./AmountsSection"
import { ContentSection } from "./ContentSection"
import { EditorHeader } from "./EditorHeader"
import { EditorToolbar, TOOLBAR_CLEARANCE } from "./EditorToolbar"
import { EventTimeChip } from "./EventTimeChip"
import { SaveFailureBanner } from "./SaveStatus"
import { TagChips } from "./TagChips"
import { TitleInput } from "./TitleInput"

const INITIAL_FOCUS_BY_TEMPLATE: Record<Template, "title" | "content" | "amount"> = {
  idea: "content",
  finance: "amount",
  diary: "content",
  general: "content",
  cycle: "title",
}

interface MemoEditorProps {
  memo: Memo
  draft: MemoDraft
  isNew: boolean
}

export function MemoEditor({ memo, draft, isNew }: MemoEditorProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const contentRef = useRef<TextInputInstance>(null)
  const initialFocus = isNew ? INITIAL_FOCUS_BY_TEMPLATE[memo.template] : null
  const [editedEntry, setEditedEntry] = useState<EditedEntry>(
    initialFocus === "amount" ? "new" : null,
  )

  return (
    <>
      <EditorHeader memo={memo} draft={draft} />
      <SaveFailureBanner draft={draft} />
      <KeyboardAwareScrollView
        bottomOffset={TOOLBAR_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + TOOLBAR_CLEARANCE }}
      >
        <TitleInput
          draft={draft}
          placeholder={t(memo.template === "cycle" ? "editor.habitPlaceholder" : "editor.title")}
          autoFocus={initialFocus === "title"}
          onSubmit={() => contentRef.current?.focus()}
        />
        <View className="flex-row flex-wrap gap-2 px-5 pt-1.5">
          <EventTimeChip memo={memo} />
          <TagChips memoKey={memo.key} />
        </View>
        <ContentSection
          inputRef={contentRef}
          draft={draft}
          placeholder={t(`editor.contentPlaceholders.${memo.template}`)}
          autoFocus={initialFocus === "content"}
        />
        <AmountsSection memo={memo} editedEntry={editedEntry} onEditEntry={setEditedEntry} />
      </KeyboardAwareScrollView>
      <EditorToolbar>
        <IconButton
          icon={Banknote}
          label={t("money.addAmount")}
          onPress={() => setEditedEntry("new")}
        />
      </EditorToolbar>
    </>
  )
}
