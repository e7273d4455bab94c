import { useAtomValue, useSetAtom } from "jotai"
import { useTranslation } from "react-i18next"

import { useRootNavigation } from "@/components/navigation/routes"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { getListGroupId, isMemoPinned } from "@/lib/memos/memoGroups"
import type { MemoSummary } from "@/lib/memos/memoSummary"
import { memoSelectionAtom, toggleMemoSelectionAtom } from "@/lib/memos/selectionState"
import { useServices } from "@/lib/services/servicesContext"

import { MemoRow } from "./MemoRow"
import { PagedMemoList } from "./PagedMemoList"

function SelectableMemoRow({ memo, query }: { memo: MemoSummary; query: string }) {
  const navigation = useRootNavigation()
  const { haptics } = useServices()
  const isSelected = useAtomValue(memoSelectionAtom)?.has(memo.key)
  const toggleSelection = useSetAtom(toggleMemoSelectionAtom)

  return (
    <MemoRow
      memo={memo}
      query={query}
      isSelected={isSelected}
      onPress={() =>
        isSelected === undefined
          ? navigation.navigate("Editor", { memoKey: memo.key })
          : toggleSelection(memo.key)
      }
      onLongPress={() => {
        haptics.playSelection()
        toggleSelection(memo.key)
      }}
    />
  )
}

export function MainList() {
  const { t } = useTranslation()
  const { formatDateHeading } = useFormatter()
  const filter = useDeferredMemoFilter()

  return (
    <PagedMemoList
      filter={filter}
      getGroupId={getListGroupId}
      getGroupTitle={memo =>
        isMemoPinned(memo) ? t("memos.pinned") : formatDateHeading(memo.eventDate, "monthYear")
      }
      renderRow={(memo, query) => <SelectableMemoRow memo={memo} query={query} />}
    />
  )
}
