import { and, eq } from "drizzle-orm"

import type { PhotoMetadata } from "@/lib/attachments/attachmentSource"
import type { Database } from "@/lib/database/database"
import { attachments } from "@/lib/database/schema"
import type { EventTime } from "@/lib/dates/eventTime"
import { setMemoEventTime, touchMemos } from "@/lib/memos/memoRepository"
import type { Coordinates } from "@/lib/services/locationServices"

import { setMemoLocation } from "./locationRepository"

/** An omitted field keeps its stored value. */
export interface SetTimeAndCoordinatesInput {
  memoKey: number
  eventTime?: EventTime
  coordinates?: Coordinates | null
}

export async function listPhotoMetadata(
  database: Database,
  memoKey: number,
): Promise<PhotoMetadata[]> {
  const { capturedAt, capturedUtcOffsetMinutes, capturedLat, capturedLng } = attachments
  return database
    .select({ capturedAt, capturedUtcOffsetMinutes, capturedLat, capturedLng })
    .from(attachments)
    .where(and(eq(attachments.memoKey, memoKey), eq(attachments.kind, "image")))
    .orderBy(attachments.sortIndex)
}

export function setTimeAndCoordinates(
  database: Database,
  { memoKey, eventTime, coordinates }: SetTimeAndCoordinatesInput,
): Promise<void> {
  return database.runTransaction(async transaction => {
    if (eventTime) await setMemoEventTime(transaction, { memoKey, eventTime })
    await setMemoLocation(transaction, { memoKey, coordinates })
  })
}

/** The metadata is stored only to be suggested, so a dismissal erases it. */
export function clearPhotoMetadata(database: Database, memoKey: number): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction
      .update(attachments)
      .set({
        capturedAt: null,
        capturedUtcOffsetMinutes: null,
        capturedLat: null,
        capturedLng: null,
      })
      .where(eq(attachments.memoKey, memoKey))
    await touchMemos(transaction, [memoKey])
  })
}
