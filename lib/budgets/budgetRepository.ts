import { and, eq, ne, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { budgets, MAX_AMOUNT_MINOR, MAX_CATEGORY_LENGTH } from "@/lib/database/schema"
import type { Period } from "@/lib/dates/period"
import { ValidationError } from "@/lib/errors/validationError"
import { assertStorableAmount } from "@/lib/money/amounts"
import { getCurrency } from "@/lib/money/currencies"
import { assertMaxLength } from "@/lib/text/maxLength"
import { cleanName, normalizeName } from "@/lib/text/names"

import type { Budget, BudgetUsage } from "./budget"

export interface SaveBudgetInput {
  /** The budget to replace. Without it, a new budget is added. */
  id?: string
  /** The empty string makes it the overall budget of `currency`. */
  category: string
  currency: string
  limitMinor: number
}

/** Lists overall budgets first. It takes no filter: a budget counts all expenses in its currency. */
export async function listBudgetUsages(database: Database, month: Period): Promise<BudgetUsage[]> {
  const spentMinor = sql<number>`(
    select coalesce(sum(entry.amount_minor), 0) from money_entries as entry
    where entry.occurred_on between ${month.startDate} and ${month.endDate}
      and entry.currency = budgets.currency and entry.direction = 'expense'
      and (budgets.normalized_category is null
        or entry.normalized_category = budgets.normalized_category))`
  const rows = await database
    .select({ budget: budgets, spentMinor })
    .from(budgets)
    .orderBy(budgets.normalizedCategory, budgets.currency)
  return rows.map(row => ({ ...row.budget, spentMinor: row.spentMinor }))
}

/** Returns another budget with the category and currency of `budget`. */
async function findDuplicateBudget(
  database: Database,
  budget: Budget,
): Promise<Budget | undefined> {
  const [duplicate] = await database
    .select()
    .from(budgets)
    .where(
      and(
        eq(budgets.currency, budget.currency),
        sql`${budgets.normalizedCategory} is ${budget.normalizedCategory}`,
        ne(budgets.id, budget.id),
      ),
    )
  return duplicate
}

export async function saveBudget(database: Database, input: SaveBudgetInput): Promise<void> {
  const category = cleanName(input.category)
  assertStorableAmount(input.limitMinor)
  assertMaxLength("category", category, MAX_CATEGORY_LENGTH)
  const budget: Budget = {
    id: input.id ?? database.createId(),
    category: category || null,
    normalizedCategory: normalizeName(category) || null,
    currency: getCurrency(input.currency).code,
    limitMinor: input.limitMinor,
  }
  await database.runTransaction(async transaction => {
    if (await findDuplicateBudget(transaction, budget)) {
      throw new ValidationError(
        category === "" ? "overallBudgetExists" : "categoryBudgetExists",
        `category "${category}" already has a budget in currency ${budget.currency}`,
        { category, currency: budget.currency },
      )
    }
    await transaction
      .insert(budgets)
      .values(budget)
      .onConflictDoUpdate({ target: budgets.id, set: budget })
  })
}

export function deleteBudget(database: Database, budgetId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.delete(budgets).where(eq(budgets.id, budgetId))
  })
}

/** Moves the budgets of `sourceName` to `targetName`. Two limits in one currency are added. */
export async function moveCategoryBudgets(
  transaction: Database,
  sourceName: string,
  targetName: string,
): Promise<void> {
  const target = { category: targetName, normalizedCategory: normalizeName(targetName) }
  const sourceBudgets = await transaction
    .select()
    .from(budgets)
    .where(eq(budgets.normalizedCategory, normalizeName(sourceName)))
  for (const budget of sourceBudgets) {
    const duplicate = await findDuplicateBudget(transaction, { ...budget, ...target })
    if (duplicate) await deleteBudget(transaction, duplicate.id)
    const limitMinor = Math.min(budget.limitMinor + (duplicate?.limitMinor ?? 0), MAX_AMOUNT_MINOR)
    await transaction
      .update(budgets)
      .set({ ...target, limitMinor })
      .where(eq(budgets.id, budget.id))
  }
}
