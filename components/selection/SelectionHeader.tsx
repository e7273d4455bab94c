import { useAtomValue, useSetAtom } from "jotai"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { Button } from "@/components/ui/Button"
import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { useAndroidBack } from "@/components/ui/useAndroidBack"
import { memoFilterAtom } from "@/lib/filter/filterState"
import { useListMemoKeys, useMemoCount } from "@/lib/memos/memoQueries"
import { memoSelectionAtom, selectedMemoKeysAtom } from "@/lib/memos/selectionState"
import { useIsScreenFocused } from "@/lib/react/screenFocusContext"

export function SelectionHeader() {
  const { t } = useTranslation()
  const filter = useAtomValue(memoFilterAtom)
  const selectedCount = useAtomValue(selectedMemoKeysAtom).length
  const setSelection = useSetAtom(memoSelectionAtom)
  const listMemoKeys = useListMemoKeys()
  const memoCount = useMemoCount(filter).data
  const isEverythingSelected = selectedCount > 0 && selectedCount === memoCount

  useAndroidBack(useIsScreenFocused(), () => setSelection(null))

  function toggleAllMemos(): void {
    if (isEverythingSelected) setSelection(new Set())
    else listMemoKeys.mutate(filter, { onSuccess: memoKeys => setSelection(new Set(memoKeys)) })
  }

  return (
    <ScreenHeader
      title={t("selection.selectedCount", { count: selectedCount })}
      tipsScreenId="selection"
      onClose={() => setSelection(null)}
    >
      <Button
        isCompact
        maxFontScale={MAX_HEADER_FONT_SCALE}
        variant="plain"
        label={t(isEverythingSelected ? "selection.selectNone" : "selection.selectAll")}
        onPress={toggleAllMemos}
      />
    </ScreenHeader>
  )
}
