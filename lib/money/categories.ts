import type { TFunction } from "i18next"

import type { Direction } from "@/lib/database/schema"
import { normalizeName } from "@/lib/text/names"

const STARTER_CATEGORY_IDS = {
  expense: [
    "food",
    "transport",
    "groceries",
    "home",
    "shopping",
    "health",
    "leisure",
    "travel",
    "bills",
  ],
  income: ["salary", "freelance", "gift", "refund"],
} as const

export type StarterCategoryId = (typeof STARTER_CATEGORY_IDS)[Direction][number]

export function findStarterCategoryId(
  category: string,
  t: TFunction,
): StarterCategoryId | undefined {
  const normalizedCategory = normalizeName(category)
  return [...STARTER_CATEGORY_IDS.expense, ...STARTER_CATEGORY_IDS.income].find(
    id => normalizeName(t(`money.categories.${id}`)) === normalizedCategory,
  )
}

/** Returns `usedCategories`, then the starter categories, each in its first spelling only. */
export function listCategorySuggestions(
  usedCategories: string[],
  direction: Direction,
  t: TFunction,
): string[] {
  const starterCategories = STARTER_CATEGORY_IDS[direction].map(id => t(`money.categories.${id}`))
  const categories = [...usedCategories, ...starterCategories].filter(category => category !== "")
  const normalizedNames = categories.map(normalizeName)
  return categories.filter(
    (category, index) => normalizedNames.indexOf(normalizeName(category)) === index,
  )
}
