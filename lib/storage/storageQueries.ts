import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import { useServices } from "@/lib/services/servicesContext"

import { getStorageUsage, type StorageUsage } from "./storageRepository"

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  return useDatabaseQuery(["storageUsage"], getStorageUsage)
}

export function useFreeByteCount(): number | null {
  const { fileStore } = useServices()
  return useDatabaseQuery(["freeByteCount"], () => fileStore.getFreeByteCount()).data ?? null
}
