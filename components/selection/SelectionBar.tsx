import { useAtomValue, useSetAtom } from "jotai"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { useConfirmMemoDeletion } from "@/components/memos/useConfirmMemoDeletion"
import { BottomBar, BottomBarItem } from "@/components/ui/BottomBar"
import { memoSelectionAtom, selectedMemoKeysAtom } from "@/lib/memos/selectionState"

import { BulkPinItem } from "./BulkPinItem"
import { BulkTagItem } from "./BulkTagItem"
import { DocumentItems } from "./DocumentItems"

export function SelectionBar() {
  const { t } = useTranslation()
  const memoKeys = useAtomValue(selectedMemoKeysAtom)
  const setSelection = useSetAtom(memoSelectionAtom)
  const confirmDeletion = useConfirmMemoDeletion()

  return (
    <BottomBar>
      <BulkTagItem memoKeys={memoKeys} />
      <BulkPinItem memoKeys={memoKeys} />
      <DocumentItems memoKeys={memoKeys} />
      <BottomBarItem
        icon={Trash}
        label={t("common.delete")}
        color="red-text"
        disabled={memoKeys.length === 0}
        onPress={() => confirmDeletion(memoKeys, () => setSelection(null))}
      />
    </BottomBar>
  )
}
