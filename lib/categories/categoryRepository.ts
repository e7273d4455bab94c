import { eq } from "drizzle-orm"

import { moveCategoryBudgets } from "@/lib/budgets/budgetRepository"
import type { Database } from "@/lib/database/database"
import { budgets, MAX_CATEGORY_LENGTH, moneyEntries } from "@/lib/database/schema"
import { ValidationError } from "@/lib/errors/validationError"
import { touchMemos } from "@/lib/memos/memoRepository"
import { reindexMemos } from "@/lib/search/searchIndex"
import { assertMaxLength } from "@/lib/text/maxLength"
import { cleanName, normalizeName } from "@/lib/text/names"

export interface RenameCategoryInput {
  sourceName: string
  targetName: string
}

/** Lists each category that an entry or a budget uses, ordered by normalized name. */
export async function listCategoryNames(database: Database): Promise<string[]> {
  const entryRows = await database
    .select({ name: moneyEntries.category })
    .from(moneyEntries)
    .groupBy(moneyEntries.normalizedCategory)
  const budgetRows = await database.select({ name: budgets.category }).from(budgets)
  const names = [...budgetRows, ...entryRows].flatMap(({ name }) => (name ? [name] : []))
  const namesByNormalizedName = new Map(names.map(name => [normalizeName(name), name]))
  return [...namesByNormalizedName]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([, name]) => name)
}

/** Returns the existing category that this rename would merge into, or null. */
export async function findMergeTarget(
  database: Database,
  { sourceName, targetName }: RenameCategoryInput,
): Promise<string | null> {
  const normalizedTarget = normalizeName(targetName)
  if (normalizedTarget === normalizeName(sourceName)) return null
  const names = await listCategoryNames(database)
  return names.find(name => normalizeName(name) === normalizedTarget) ?? null
}

/**
 * Renames a category in all entries and budgets, and returns the stored name. If `targetName`
 * exists, the two categories merge under its existing spelling.
 */
export async function renameCategory(
  database: Database,
  input: RenameCategoryInput,
): Promise<string> {
  const targetName = cleanName(input.targetName)
  if (targetName === "") throw new ValidationError("categoryNameEmpty", "targetName is empty")
  assertMaxLength("targetName", targetName, MAX_CATEGORY_LENGTH)
  if (targetName === input.sourceName) return targetName

  return database.runTransaction(async transaction => {
    const category = (await findMergeTarget(transaction, input)) ?? targetName
    const updatedRows = await transaction
      .update(moneyEntries)
      .set({ category, normalizedCategory: normalizeName(category) })
      .where(eq(moneyEntries.normalizedCategory, normalizeName(input.sourceName)))
      .returning({ memoKey: moneyEntries.memoKey })
    const memoKeys = [...new Set(updatedRows.map(row => row.memoKey))]
    await moveCategoryBudgets(transaction, input.sourceName, category)
    await touchMemos(transaction, memoKeys)
    await reindexMemos(transaction, memoKeys)
    return category
  })
}
