import { saveBudget } from "@/lib/budgets/budgetRepository"
import type { Database } from "@/lib/database/database"
import { addDaysToIsoDate, toIsoDate } from "@/lib/dates/isoDate"
import { createMemo } from "@/lib/memos/memoRepository"
import { createEmptyExpense, type MoneyEntryFields } from "@/lib/money/moneyEntry"
import { saveMoneyEntry } from "@/lib/money/moneyEntryRepository"
import { MAX_PENDING_COUNT } from "@/lib/notifications/notificationPlan"
import type { ScheduleFields } from "@/lib/schedules/schedule"
import { saveSchedule } from "@/lib/schedules/scheduleRepository"

const LONG_CATEGORY = "Renovation, furniture and moving costs"
const LARGE_ENTRIES: Partial<MoneyEntryFields>[] = [
  { direction: "income", amountMinor: 12_345_678_900, category: "Sale of the family business" },
  { amountMinor: 987_654_321, category: LONG_CATEGORY },
  { amountMinor: 1 },
  { amountMinor: 45_000_000_000, currency: "BAM", category: LONG_CATEGORY },
  { direction: "income", amountMinor: 1_200_000_000, currency: "BAM" },
]

async function seedLargeAmounts(database: Database): Promise<void> {
  const memo = await createMemo(database, {
    template: "finance",
    title: "Everything that the move from the old farmhouse to the flat by the harbour cost us",
    placeLabel: "The notary’s office above the bakery on the old market square",
    lat: 43.8594,
    lng: 18.4312,
  })
  for (const entry of LARGE_ENTRIES) {
    const fields = { ...createEmptyExpense("USD"), ...entry }
    await saveMoneyEntry(database, { memoKey: memo.key, fields })
  }
  await saveBudget(database, { category: "", currency: "USD", limitMinor: 5_000_000_000 })
  await saveBudget(database, { category: LONG_CATEGORY, currency: "USD", limitMinor: 100_000 })
}

/** The course takes every pending notification, so the habit that starts after it gets none. */
async function seedSchedulesPastLimit(database: Database): Promise<void> {
  const today = toIsoDate(database.clock.getCurrentTime())
  const createFields = (dayOffset: number): ScheduleFields => ({
    repeat: "none",
    startDate: addDaysToIsoDate(today, dayOffset),
    minuteOfDay: 9 * 60,
    weekdays: null,
  })

  const course = await createMemo(database, { template: "general", title: "Language course" })
  for (let dayOffset = 1; dayOffset <= MAX_PENDING_COUNT; dayOffset++) {
    await saveSchedule(database, { memoKey: course.key, fields: createFields(dayOffset) })
  }
  const habit = await createMemo(database, {
    template: "cycle",
    title: "Read one chapter aloud, and write down every word that I had to look up",
  })
  await saveSchedule(database, {
    memoKey: habit.key,
    fields: { ...createFields(MAX_PENDING_COUNT + 1), repeat: "daily" },
  })
}

/** Writes very long names, very large amounts, and more schedules than a phone can hold. */
export async function seedEdgeCaseLibrary(database: Database): Promise<void> {
  await seedSchedulesPastLimit(database)
  await seedLargeAmounts(database)
}
