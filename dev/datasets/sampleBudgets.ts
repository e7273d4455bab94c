import { saveBudget } from "@/lib/budgets/budgetRepository"

import type { SampleContext } from "./sampleContext"

const SAMPLE_BUDGETS = [
  { category: "", limitMinor: 280_000 },
  { category: "Groceries", limitMinor: 35_000 },
  { category: "Transport", limitMinor: 25_000 },
]

export async function seedSampleBudgets({ database }: SampleContext): Promise<void> {
  for (const budget of SAMPLE_BUDGETS) await saveBudget(database, { ...budget, currency: "USD" })
}
