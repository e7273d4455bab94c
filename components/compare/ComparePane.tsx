import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MemoPicker } from "@/components/memos/MemoPicker"
import { Sheet, useSheet } from "@/components/ui/Sheet"

import { EmptyPane } from "./EmptyPane"
import { MemoPane } from "./MemoPane"

interface ComparePaneProps {
  memoKey: number | undefined
  /** The memo of the other pane, which this pane's picker omits. */
  excludedKey: number | undefined
  emptyLabel: string
  hasDismissButton: boolean
  onChangeMemo: (memoKey: number) => void
}

export function ComparePane({
  memoKey,
  excludedKey,
  emptyLabel,
  hasDismissButton,
  onChangeMemo,
}: ComparePaneProps) {
  const { t } = useTranslation()
  const [sheet, openSheet] = useSheet()

  function pickMemo(pickedKey: number): void {
    sheet.onClose()
    onChangeMemo(pickedKey)
  }

  return (
    <View className="flex-1">
      {memoKey === undefined ? (
        <EmptyPane label={emptyLabel} onOpenPicker={openSheet} />
      ) : (
        <MemoPane memoKey={memoKey} hasDismissButton={hasDismissButton} onOpenPicker={openSheet} />
      )}
      <Sheet {...sheet} isFullHeight>
        <MemoPicker
          title={t("compare.chooseMemo")}
          tipsScreenId="compare"
          excludedKey={excludedKey}
          onPick={pickMemo}
        />
      </Sheet>
    </View>
  )
}
