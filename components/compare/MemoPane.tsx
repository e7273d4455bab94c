import KeyboardOff from "lucide-react-native/icons/keyboard-off"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { ContentInput } from "@/components/editor/ContentInput"
import { ContentLimitBanner } from "@/components/editor/ContentLimitBanner"
import { SaveFailureBanner, SaveStatus } from "@/components/editor/SaveStatus"
import { useContentStatistics } from "@/components/editor/useContentStatistics"
import { Card } from "@/components/ui/Card"
import { mergeClassNames } from "@/components/ui/classNames"
import { IconButton } from "@/components/ui/IconButton"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { useMemoWithDraft } from "@/lib/drafts/useMemoWithDraft"
import type { Memo } from "@/lib/memos/memoRepository"
import { getDisplayTitle } from "@/lib/memos/memoTitle"

import { EmptyPane } from "./EmptyPane"
import { PaneHeader } from "./PaneHeader"
import { useCursorVisibility } from "./useCursorVisibility"

interface PaneControls {
  /** Adds a button that dismisses the keyboard while this pane has the focus. */
  hasDismissButton: boolean
  onOpenPicker: () => void
}

interface PaneEditorProps extends PaneControls {
  memo: Memo
  draft: MemoDraft
}

function PaneEditor({ memo, draft, hasDismissButton, onOpenPicker }: PaneEditorProps) {
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)
  const { exceedsLimit } = useContentStatistics(draft)
  const cursorVisibilityProps = useCursorVisibility()
  const title = getDisplayTitle(memo, t)

  return (
    <Card
      className={mergeClassNames(
        "flex-1 border-2",
        isFocused ? "border-foreground" : "border-card",
      )}
    >
      <PaneHeader title={title} template={memo.template} onOpenPicker={onOpenPicker}>
        <SaveStatus draft={draft} />
        {hasDismissButton && isFocused && (
          <IconButton
            icon={KeyboardOff}
            label={t("compare.hideKeyboard")}
            onPress={() => Keyboard.dismiss()}
          />
        )}
      </PaneHeader>
      <ContentInput
        {...cursorVisibilityProps}
        draft={draft}
        aria-label={t("compare.contentOf", { title })}
        placeholder={t(`editor.contentPlaceholders.${memo.template}`)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="flex-1 px-3.5 py-3"
      />
      <SaveFailureBanner draft={draft} />
      {exceedsLimit && <ContentLimitBanner className="mx-4 mb-2" />}
    </Card>
  )
}

export function MemoPane({ memoKey, ...controls }: PaneControls & { memoKey: number }) {
  const { t } = useTranslation()
  const query = useMemoWithDraft(memoKey)

  return (
    <QueryBoundary query={query} skeletonShape="text">
      {memoWithDraft =>
        memoWithDraft ? (
          <PaneEditor key={memoKey} {...controls} {...memoWithDraft} />
        ) : (
          <EmptyPane label={t("compare.chooseMemo")} onOpenPicker={controls.onOpenPicker} />
        )
      }
    </QueryBoundary>
  )
}
