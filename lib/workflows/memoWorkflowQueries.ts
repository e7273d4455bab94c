import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { Memo } from "@/lib/memos/memoRepository"

import { createMemoFromTemplate, type TemplateInput } from "./createMemoFromTemplate"
import { countDependents, deleteMemos, type DependentCounts } from "./deleteMemos"

export function useCreateMemoFromTemplate(): Mutation<TemplateInput, Memo> {
  const { formatDate } = useFormatter()
  return useDatabaseMutation((database, input: TemplateInput) =>
    createMemoFromTemplate(database, input, formatDate),
  )
}

export function useCountDependents(): Mutation<number[], DependentCounts> {
  return useDatabaseMutation(countDependents)
}

export function useDeleteMemos(): Mutation<number[]> {
  return useDatabaseMutation(deleteMemos)
}
