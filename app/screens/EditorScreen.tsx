import FileX from "lucide-react-native/icons/file-x"
import { useTranslation } from "react-i18next"

import { MemoEditor } from "@/components/editor/MemoEditor"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { EmptyState } from "@/components/ui/EmptyState"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Screen } from "@/components/ui/Screen"
import { useMemoDraft } from "@/lib/drafts/useMemoDraft"
import { useStoredMemo } from "@/lib/memos/memoQueries"

export function EditorScreen({ route }: RootScreenProps<"Editor">) {
  const { t } = useTranslation()
  const { memoKey, isNew = false, captureAction } = route.params
  const memoQuery = useStoredMemo(memoKey)
  const draftQuery = useMemoDraft(memoKey)

  if (memoQuery.data && draftQuery.data) {
    return (
      <Screen surface="card">
        <MemoEditor
          key={memoKey}
          memo={memoQuery.data}
          draft={draftQuery.data}
          isNew={isNew}
          captureAction={captureAction}
        />
      </Screen>
    )
  }
  return (
    <Screen surface="card">
      <ScreenHeader tipsScreenId="editor" />
      {memoQuery.data === null ? (
        <EmptyState
          illustration={{ center: { icon: FileX, hue: "blue" } }}
          title={t("editor.missingTitle")}
          message={t("errors.memoNotFound")}
        />
      ) : (
        <QueryBoundary<unknown> query={memoQuery.data ? draftQuery : memoQuery}>
          {() => null}
        </QueryBoundary>
      )}
    </Screen>
  )
}
