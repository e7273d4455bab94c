import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import type { Period } from "@/lib/dates/period"

import type { BudgetUsage } from "./budget"
import {
  deleteBudget,
  listBudgetUsages,
  saveBudget,
  type SaveBudgetInput,
} from "./budgetRepository"

export function useBudgetUsages(month: Period): UseQueryResult<BudgetUsage[]> {
  return useDatabaseQuery(["budgetUsages", month], database => listBudgetUsages(database, month), {
    keepsPreviousData: true,
  })
}

export function useSaveBudget(): Mutation<SaveBudgetInput> {
  return useDatabaseMutation(saveBudget, { hasInlineError: true })
}

export function useDeleteBudget(): Mutation<string> {
  return useDatabaseMutation(deleteBudget)
}
