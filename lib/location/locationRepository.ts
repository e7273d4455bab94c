import { eq, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos } from "@/lib/database/schema"
import { getMemo, type Memo } from "@/lib/memos/memoRepository"
import { reindexMemos } from "@/lib/search/searchIndex"
import type { Coordinates } from "@/lib/services/locationServices"
import { assertMaxLength } from "@/lib/text/maxLength"
import { cleanName } from "@/lib/text/names"

import { toCoordinates } from "./coordinates"

export const MAX_PLACE_LABEL_LENGTH = 200

export interface MemoLocation {
  coordinates: Coordinates | null
  placeLabel: string | null
}

/** An omitted field keeps its stored value. */
export type SetLocationInput = Partial<MemoLocation> & { memoKey: number }

export function getMemoLocation(memo: Memo): MemoLocation {
  return { coordinates: toCoordinates(memo), placeLabel: memo.placeLabel }
}

export function setMemoLocation(database: Database, input: SetLocationInput): Promise<void> {
  return database.runTransaction(async transaction => {
    const memo = await getMemo(transaction, input.memoKey)
    const { coordinates = toCoordinates(memo), placeLabel = memo.placeLabel } = input
    if (placeLabel !== memo.placeLabel) {
      assertMaxLength("placeLabel", placeLabel ?? "", MAX_PLACE_LABEL_LENGTH)
    }
    await transaction
      .update(memos)
      .set({
        lat: coordinates?.lat ?? null,
        lng: coordinates?.lng ?? null,
        placeLabel: cleanName(placeLabel ?? "") || null,
        updatedAt: database.clock.getCurrentTime(),
      })
      .where(eq(memos.key, memo.key))
    await reindexMemos(transaction, [memo.key])
  })
}

/** Returns the coordinates of the most recently created memo that has any. */
export async function findLatestCoordinates(database: Database): Promise<Coordinates | null> {
  const latestKey = sql`(
    select max(key) from memos indexed by memos_coordinates where lat is not null)`
  const [row] = await database
    .select({ lat: memos.lat, lng: memos.lng })
    .from(memos)
    .where(eq(memos.key, latestKey))
  return row ? toCoordinates(row) : null
}
