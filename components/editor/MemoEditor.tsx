import Banknote from "lucide-react-native/icons/banknote"
import Bell from "lucide-react-native/icons/bell"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextInputInstance } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { AttachmentStrip } from "@/components/attachments/AttachmentStrip"
import { CameraButton } from "@/components/attachments/CameraButton"
import { FileButton } from "@/components/attachments/FileButton"
import { LibraryButton } from "@/components/attachments/LibraryButton"
import { DrawingButton } from "@/components/drawing/DrawingButton"
import { LocationChip } from "@/components/location/LocationChip"
import { PhotoMetadataSuggestion } from "@/components/location/PhotoMetadataSuggestion"
import type { CaptureAction } from "@/components/navigation/routes"
import { ReceiptCapture } from "@/components/receipts/ReceiptCapture"
import { RecorderButton } from "@/components/recorder/RecorderButton"
import { SchedulesSection } from "@/components/schedules/SchedulesSection"
import { IconButton } from "@/components/ui/IconButton"
import { Touchable } from "@/components/ui/Touchable"
import type { Template } from "@/lib/database/schema"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import type { Memo } from "@/lib/memos/memoRepository"

import { AmountsSection, type EditedEntry } from "./AmountsSection"
import { ContentSection } from "./ContentSection"
import { EditorHeader } from "./EditorHeader"
import { EditorToolbar } from "./EditorToolbar"
import { EventTimeChip } from "./EventTimeChip"
import { SaveFailureBanner } from "./SaveStatus"
import { TagChips } from "./TagChips"
import { TitleInput } from "./TitleInput"
import { useToolbarClearance } from "./toolbarPlacement"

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
  captureAction?: CaptureAction
}

export function MemoEditor({ memo, draft, isNew, captureAction }: MemoEditorProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const toolbarClearance = useToolbarClearance()
  const contentRef = useRef<TextInputInstance>(null)
  const initialFocus = isNew && !captureAction ? INITIAL_FOCUS_BY_TEMPLATE[memo.template] : null
  const [editedEntry, setEditedEntry] = useState<EditedEntry>(
    initialFocus === "amount" ? "new" : null,
  )
  const [isAddingSchedule, setIsAddingSchedule] = useState(false)
  const focusContent = (): void => contentRef.current?.focus()

  return (
    <>
      <EditorHeader memo={memo} draft={draft} />
      <SaveFailureBanner draft={draft} />
      <KeyboardAwareScrollView
        bottomOffset={toolbarClearance}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + toolbarClearance }}
      >
        <TitleInput
          draft={draft}
          placeholder={t(memo.template === "cycle" ? "editor.habitPlaceholder" : "editor.title")}
          autoFocus={initialFocus === "title"}
          onSubmit={focusContent}
        />
        <View className="flex-row flex-wrap gap-2 px-5 pt-1.5">
          <EventTimeChip memo={memo} />
          <LocationChip memo={memo} />
          <TagChips memoKey={memo.key} />
        </View>
        <ContentSection
          inputRef={contentRef}
          draft={draft}
          placeholder={t(`editor.contentPlaceholders.${memo.template}`)}
          autoFocus={initialFocus === "content"}
        />
        <AttachmentStrip memoKey={memo.key} />
        <PhotoMetadataSuggestion memo={memo} />
        <AmountsSection memo={memo} editedEntry={editedEntry} onEditEntry={setEditedEntry} />
        <SchedulesSection
          memo={memo}
          isAdding={isAddingSchedule}
          onChangeAdding={setIsAddingSchedule}
        />
        {/* The blank rest of the page acts as part of Content. */}
        <Touchable
          role="none"
          accessible={false}
          focusable={false}
          className="grow"
          onPress={focusContent}
        />
      </KeyboardAwareScrollView>
      <EditorToolbar>
        <LibraryButton memoKey={memo.key} />
        <CameraButton memoKey={memo.key} startsOnMount={captureAction === "photo"} />
        <DrawingButton memoKey={memo.key} />
        <RecorderButton memoKey={memo.key} startsOnMount={captureAction === "voice"} />
        <FileButton memoKey={memo.key} />
        <IconButton
          icon={Banknote}
          label={t("money.addAmount")}
          onPress={() => setEditedEntry("new")}
        />
        <IconButton
          icon={Bell}
          label={t("editor.addReminder")}
          onPress={() => setIsAddingSchedule(true)}
        />
      </EditorToolbar>
      {captureAction === "receipt" && <ReceiptCapture memo={memo} draft={draft} />}
    </>
  )
}
