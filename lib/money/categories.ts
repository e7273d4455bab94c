import type { TFunction } from "i18next"

import type { Direction } from "@/lib/database/schema"
import { CATALOGS } from "@/lib/i18n/catalogs"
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

/** Entries store a category's name, so it may be in any language that the app was ever set to. */
const STARTER_IDS_BY_NAME = new Map(
  Object.values(CATALOGS).flatMap(catalog =>
    Object.values(STARTER_CATEGORY_IDS)
      .flat()
      .map(id => [normalizeName(catalog.money.categories[id]), id] as const),
  ),
)

export function findStarterCategoryId(category: string): StarterCategoryId | undefined {
  return STARTER_IDS_BY_NAME.get(normalizeName(category))
}

/** Returns `usedCategories`, each in its first spelling only, then the unused starter categories. */
export function listCategorySuggestions(
  usedCategories: string[],
  direction: Direction,
  t: TFunction,
): string[] {
  const normalizedNames = usedCategories.map(normalizeName)
  const uniqueCategories = usedCategories.filter(
    (category, index) =>
      category !== "" && normalizedNames.indexOf(normalizeName(category)) === index,
  )
  // The translation of a category that is in use would split its totals.
  const usedStarterIds = new Set(usedCategories.map(findStarterCategoryId))
  const starterCategories = STARTER_CATEGORY_IDS[direction]
    .filter(id => !usedStarterIds.has(id))
    .map(id => t(`money.categories.${id}`))
  return [...uniqueCategories, ...starterCategories]
}
