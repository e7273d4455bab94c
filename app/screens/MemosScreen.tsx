import { useAtomValue } from "jotai"

import { MainList } from "@/components/memos/MainList"
import { MemosHeader } from "@/components/memos/MemosHeader"
import { SelectionBar } from "@/components/selection/SelectionBar"
import { SelectionHeader } from "@/components/selection/SelectionHeader"
import { Screen } from "@/components/ui/Screen"
import { isSelectionModeAtom } from "@/lib/memos/selectionState"

export function MemosScreen() {
  const isSelectionMode = useAtomValue(isSelectionModeAtom)
  return (
    <Screen bottomBar={isSelectionMode && <SelectionBar />}>
      {isSelectionMode ? <SelectionHeader /> : <MemosHeader />}
      <MainList />
    </Screen>
  )
}
