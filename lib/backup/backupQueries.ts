import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import { useCurrentDate } from "@/lib/dates/todayContext"

import type { RecordCounts } from "./backupFormat"
import { isBackupDue } from "./backupReminder"
import { countStoredRecords } from "./recordCounts"

export function useIsBackupDue(): boolean {
  return useDatabaseQuery(["isBackupDue", useCurrentDate()], isBackupDue).data ?? false
}

export function useStoredRecordCounts(): UseQueryResult<RecordCounts> {
  return useDatabaseQuery(["storedRecordCounts"], countStoredRecords)
}
