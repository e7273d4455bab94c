import { useAttachments } from "@/lib/attachments/attachmentQueries"
import { usePhotoMetadata } from "@/lib/location/locationQueries"
import { useMoneyEntries } from "@/lib/money/moneyEntryQueries"
import { useSchedules } from "@/lib/schedules/scheduleQueries"
import { useTagLinkCounts } from "@/lib/tags/tagQueries"

/** Loads the data of the editor's sections, so that they mount together and none shifts another. */
export function useAreSectionsLoaded(memoKey: number): boolean {
  const queries = [
    useTagLinkCounts([memoKey]),
    useAttachments(memoKey),
    usePhotoMetadata(memoKey),
    useMoneyEntries(memoKey),
    useSchedules(memoKey),
  ]
  return queries.every(query => query.isFetched)
}
