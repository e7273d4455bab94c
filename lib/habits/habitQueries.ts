import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import type { IsoDate } from "@/lib/dates/isoDate"

import type { HabitHistory } from "./habitHistory"
import {
  getHabitHistory,
  listHabits,
  setCompletion,
  type CompletionInput,
  type HabitSummary,
} from "./habitRepository"

export function useHabits(today: IsoDate): UseQueryResult<HabitSummary[]> {
  return useDatabaseQuery(["habits", today], database => listHabits(database, today), {
    keepsPreviousData: true,
  })
}

/** `data` is null for a memo that is no habit. */
export function useHabitHistory({
  key,
  template,
}: HabitSummary["memo"]): UseQueryResult<HabitHistory | null> {
  return useDatabaseQuery(["habitHistory", key, template], async database =>
    template === "cycle" ? getHabitHistory(database, key) : null,
  )
}

export function useSetCompletion(): Mutation<CompletionInput, boolean> {
  return useDatabaseMutation(setCompletion)
}
