import type { UseQueryResult } from "@tanstack/react-query"

import type { Direction } from "@/lib/database/schema"
import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"

import type { MoneyEntry } from "./moneyEntry"
import {
  deleteMoneyEntry,
  listMoneyEntries,
  listMostUsedCategories,
  listRecentCurrencies,
  saveMoneyEntry,
  type SaveMoneyEntryInput,
} from "./moneyEntryRepository"

export function useMoneyEntries(memoKey: number): UseQueryResult<MoneyEntry[]> {
  return useDatabaseQuery(["moneyEntries", memoKey], database =>
    listMoneyEntries(database, memoKey),
  )
}

export function useMostUsedCategories(direction: Direction): UseQueryResult<string[]> {
  return useDatabaseQuery(["mostUsedCategories", direction], database =>
    listMostUsedCategories(database, direction),
  )
}

export function useRecentCurrencies(): UseQueryResult<string[]> {
  return useDatabaseQuery(["recentCurrencies"], listRecentCurrencies)
}

export function useSaveMoneyEntry(): Mutation<SaveMoneyEntryInput> {
  return useDatabaseMutation(saveMoneyEntry, { hasInlineError: true })
}

export function useDeleteMoneyEntry(): Mutation<string> {
  return useDatabaseMutation(deleteMoneyEntry)
}
