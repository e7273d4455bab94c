import { useEffect, useReducer, useState, type Dispatch } from "react"
import { useTranslation } from "react-i18next"

import { useFormatter } from "@/lib/i18n/formatterContext"
import { EMPTY_ARRANGEMENT, reduceArrangement, type ArrangementAction } from "@/lib/pdf/arrangement"
import type { PdfDocument } from "@/lib/pdf/documentLayout"
import { getDefaultTitle } from "@/lib/pdf/headings"
import { getDefaultPageSize, type PageSize } from "@/lib/pdf/pageSizes"
import { useListPdfBlocks } from "@/lib/pdf/pdfQueries"

export interface PdfDocumentState {
  pdfDocument: PdfDocument
  typedTitle: string
  defaultTitle: string
  memoKeys: number[]
  isLoading: boolean
  /** True if the user has typed a title or arranged blocks. */
  isCustomized: boolean
  setTitle: (title: string) => void
  setPageSize: (pageSize: PageSize) => void
  addMemos: (memoKeys: number[]) => void
  dispatch: Dispatch<ArrangementAction>
}

export function usePdfDocument(initialMemoKeys: number[]): PdfDocumentState {
  const { t } = useTranslation()
  const { deviceLocale, formatDate } = useFormatter()
  const [typedTitle, setTitle] = useState("")
  const [pageSize, setPageSize] = useState(() => getDefaultPageSize(deviceLocale.regionCode))
  const [arrangement, dispatch] = useReducer(reduceArrangement, EMPTY_ARRANGEMENT)
  const { mutate: addMemos, status } = useListPdfBlocks(blocks =>
    dispatch({ type: "addMemos", blocks }),
  )
  useEffect(() => {
    if (initialMemoKeys.length > 0) addMemos(initialMemoKeys)
  }, [addMemos, initialMemoKeys])

  const { blocks, memoKeys } = arrangement
  const defaultTitle = getDefaultTitle(blocks, formatDate, t)
  return {
    pdfDocument: { title: typedTitle.trim() || defaultTitle, pageSize, blocks },
    typedTitle,
    defaultTitle,
    memoKeys,
    isLoading: status === "idle" ? initialMemoKeys.length > 0 : status === "pending",
    isCustomized: (arrangement.isCustomized && blocks.length > 0) || typedTitle.trim() !== "",
    setTitle,
    setPageSize,
    addMemos,
    dispatch,
  }
}
