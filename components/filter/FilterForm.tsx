import { useAtomValue, useSetAtom } from "jotai"
import { useTranslation } from "react-i18next"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { ButtonRow } from "@/components/ui/ButtonRow"
import { SheetBody } from "@/components/ui/SheetBody"
import { memoFilterAtom, resetMemoFilterAtom } from "@/lib/filter/filterState"
import { useMemoCount } from "@/lib/memos/memoQueries"

import { FilterFields } from "./FilterFields"

export function FilterForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation()
  const filter = useAtomValue(memoFilterAtom)
  const resetFilter = useSetAtom(resetMemoFilterAtom)
  const memoCount = useMemoCount(filter).data

  return (
    <SheetBody
      title={t("filter.title")}
      titleAction={<TipsButton screenId="filter" />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("filter.reset")}
            onPress={resetFilter}
            className="min-w-20 grow"
          />
          <Button
            label={
              memoCount === undefined
                ? t("common.done")
                : t("filter.showMemos", { count: memoCount })
            }
            onPress={onDone}
            className="grow-100"
          />
        </ButtonRow>
      }
    >
      <FilterFields />
    </SheetBody>
  )
}
