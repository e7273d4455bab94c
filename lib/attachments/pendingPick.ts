import { eq } from "drizzle-orm"
import { z } from "zod"

import type { Database } from "@/lib/database/database"
import { ATTACHMENT_KINDS, attachments, type AttachmentKind } from "@/lib/database/schema"
import type { FlagStore } from "@/lib/services/flagStore"

import { createFilePath } from "./attachmentPaths"
import { appendAttachments } from "./attachmentRepository"
import { ensureMemoKey } from "./recoveryMemo"

const PENDING_PICK_KEY = "pendingPick"

/** Marks the time in which the picker copies files, before any `writing` row can exist. */
export interface PendingPick {
  memoKey: number
  /** The failed row that stands for the pick until its files have rows of their own. */
  attachmentId: string
  kind: AttachmentKind
}

/** A schema at module level would load zod at every launch. */
function parsePendingPick(json: string): PendingPick {
  return z
    .object({ memoKey: z.number(), attachmentId: z.string(), kind: z.enum(ATTACHMENT_KINDS) })
    .parse(JSON.parse(json))
}

export function storePendingPick(flagStore: FlagStore, pick: PendingPick): Promise<void> {
  return flagStore.setItem(PENDING_PICK_KEY, JSON.stringify(pick))
}

export function clearPendingPick(flagStore: FlagStore): Promise<void> {
  return flagStore.removeItem(PENDING_PICK_KEY)
}

export async function findPendingPick(flagStore: FlagStore): Promise<PendingPick | null> {
  const json = await flagStore.getItem(PENDING_PICK_KEY)
  return json === null ? null : parsePendingPick(json)
}

/** At launch, gives a pick that the previous run never finished its failed attachment. */
export async function recordInterruptedPick(
  database: Database,
  flagStore: FlagStore,
): Promise<void> {
  const pick = await findPendingPick(flagStore)
  if (!pick) return
  const { attachmentId: id, kind } = pick
  if ((await database.$count(attachments, eq(attachments.id, id))) > 0) return

  // When Android destroys the activity behind the camera, the editor closes and discards a new,
  // empty memo. The photo still needs one.
  const memoKey = await ensureMemoKey(database, pick.memoKey)
  await storePendingPick(flagStore, { ...pick, memoKey })
  const fileUri = createFilePath(id, "bin")
  await appendAttachments(database, memoKey, [
    { id, kind, fileUri, status: "failed", mime: "application/octet-stream", bytes: 0 },
  ])
}
