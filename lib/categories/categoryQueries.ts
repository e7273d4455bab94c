import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"

import {
  findMergeTarget,
  listCategoryNames,
  renameCategory,
  type RenameCategoryInput,
} from "./categoryRepository"

export function useCategoryNames(): UseQueryResult<string[]> {
  return useDatabaseQuery(["categoryNames"], listCategoryNames)
}

/** Resolves to the stored name, or to null if the rename is a merge and `confirmMerge` declines. */
export function useRenameCategory(
  confirmMerge: (input: RenameCategoryInput) => Promise<boolean>,
): Mutation<RenameCategoryInput, string | null> {
  return useDatabaseMutation(
    async (database, input: RenameCategoryInput) => {
      const targetName = await findMergeTarget(database, input)
      if (targetName !== null && !(await confirmMerge({ ...input, targetName }))) return null
      return renameCategory(database, input)
    },
    { hasInlineError: true },
  )
}
