import FileX from "lucide-react-native/icons/file-x"
import { useTranslation } from "react-i18next"

import { MemoEditor } from "@/components/editor/MemoEditor"
import { useAreSectionsLoaded } from "@/components/editor/useAreSectionsLoaded"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { EmptyState } from "@/components/ui/EmptyState"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Screen } from "@/components/ui/Screen"
import { useMemoWithDraft } from "@/lib/drafts/useMemoWithDraft"

export function EditorScreen({ route }: RootScreenProps<"Editor">) {
  const { t } = useTranslation()
  const { memoKey, isNew = false, captureAction } = route.params
  const areSectionsLoaded = useAreSectionsLoaded(memoKey)
  const query = useMemoWithDraft(memoKey)

  if (query.data && areSectionsLoaded) {
    return (
      <Screen surface="card">
        <MemoEditor key={memoKey} {...query.data} isNew={isNew} captureAction={captureAction} />
      </Screen>
    )
  }
  return (
    <Screen surface="card">
      <ScreenHeader tipsScreenId="editor" />
      {query.data === null ? (
        <EmptyState
          illustration={{ center: { icon: FileX, hue: "blue" } }}
          title={t("editor.missingTitle")}
          message={t("errors.memoNotFound")}
        />
      ) : (
        <QueryBoundary query={query} skeletonShape="text">
          {() => null}
        </QueryBoundary>
      )}
    </Screen>
  )
}
