import { useDeferredValue, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { TipsButton, type TipsScreenId } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { ListGroup } from "@/components/ui/ListGroup"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { SearchField } from "@/components/ui/SearchField"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { EMPTY_FILTER } from "@/lib/filter/memoFilter"
import { useMemoList } from "@/lib/memos/memoQueries"

import { MemoRow } from "./MemoRow"

/** The rows of the first render. The rest follow without delaying the sheet. */
const INITIAL_ROW_COUNT = 10

interface MemoPickerProps {
  title: string
  tipsScreenId: TipsScreenId
  /** Makes the rows checkboxes. */
  selectedKeys?: number[]
  excludedKey?: number
  footer?: ReactNode
  onPick: (memoKey: number) => void
}

/** The body of a full-height sheet that searches all memos, regardless of the shared filter. */
export function MemoPicker({
  title,
  tipsScreenId,
  selectedKeys,
  excludedKey,
  footer,
  onPick,
}: MemoPickerProps) {
  const { t } = useTranslation()
  const [query, setQuery] = useState("")
  const listQuery = useMemoList({ ...EMPTY_FILTER, query })
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT)
  const memos = listQuery.data?.filter(memo => memo.key !== excludedKey).slice(0, rowLimit) ?? []

  return (
    <SheetBody
      title={title}
      titleAction={<TipsButton screenId={tipsScreenId} />}
      searchField={<SearchField label={t("compare.picker.search")} onChangeText={setQuery} />}
      footer={footer}
    >
      <QueryBoundary query={listQuery}>
        {() =>
          memos.length === 0 ? (
            <Text color="secondary" className="py-8 text-center">
              {t(query.trim() === "" ? "compare.picker.empty" : "compare.picker.noMatch")}
            </Text>
          ) : (
            <ListGroup hasIconRows>
              {memos.map(memo => (
                <MemoRow
                  key={memo.key}
                  memo={memo}
                  query={query}
                  isSelected={selectedKeys?.includes(memo.key)}
                  onPress={() => onPick(memo.key)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
      {listQuery.hasNextPage && (
        <Button
          variant="secondary"
          label={t("compare.picker.showMore")}
          disabled={listQuery.isFetching}
          onPress={() => void listQuery.fetchNextPage()}
        />
      )}
    </SheetBody>
  )
}
