import { withAbortSignal } from "@/lib/async/timeout"
import type { Database } from "@/lib/database/database"
import type { AttachmentKind } from "@/lib/database/schema"
import { logError } from "@/lib/errors/logError"
import type { PickedMedia } from "@/lib/services/mediaPicker"
import type { Services } from "@/lib/services/services"

import type { ImportServices } from "./attachmentFiles"
import { deleteAttachment } from "./attachmentRepository"
import type { AttachmentSource } from "./attachmentSource"
import { importAttachments, type ImportRequest, type ImportResult } from "./importAttachments"
import { clearPendingPick, storePendingPick, type PendingPick } from "./pendingPick"
import { parsePhotoMetadata } from "./photoMetadata"

type PickServices = ImportServices & Pick<Services, "documentPicker" | "flagStore" | "mediaPicker">

export type PickOrigin = "library" | "photoCamera" | "videoCamera" | "files"

export interface PickRequest {
  memoKey: number
  origin: PickOrigin
  /** A failed attachment that the picked files replace. */
  replacedAttachmentId?: string
  /** Stops waiting for the picker. */
  signal?: AbortSignal
}

/** The kind that an interrupted pick is recorded as. It selects the picker that Retry opens. */
const PENDING_KINDS: Record<PickOrigin, AttachmentKind> = {
  library: "video",
  photoCamera: "image",
  videoCamera: "video",
  files: "pdf",
}

function createMediaSources(media: PickedMedia[], isOnlyCopy: boolean): AttachmentSource[] {
  return media.map(({ uri, fileName, exif }) => ({
    uri,
    fileName,
    isOnlyCopy,
    isTemporary: true,
    photoMetadata: parsePhotoMetadata(exif),
  }))
}

async function pickSources(
  { documentPicker, mediaPicker }: PickServices,
  origin: PickOrigin,
): Promise<AttachmentSource[]> {
  switch (origin) {
    case "library":
      return createMediaSources(await mediaPicker.pickFromLibrary(), false)
    case "photoCamera":
      return createMediaSources(await mediaPicker.captureWithCamera("image"), true)
    case "videoCamera":
      return createMediaSources(await mediaPicker.captureWithCamera("video"), true)
    case "files":
      return documentPicker.pickDocuments({ allowsMultiple: true })
  }
}

async function completePick(
  database: Database,
  services: PickServices,
  { memoKey, attachmentId }: PendingPick,
  pendingSources: Promise<AttachmentSource[]>,
  onProgress: ImportRequest["onProgress"],
): Promise<ImportResult> {
  async function onRowsInserted(): Promise<void> {
    await clearPendingPick(services.flagStore)
    await deleteAttachment(database, attachmentId)
  }

  try {
    const request = { memoKey, sources: await pendingSources, onRowsInserted, onProgress }
    return await importAttachments(database, services, request)
  } finally {
    await clearPendingPick(services.flagStore).catch(logError)
  }
}

/** Opens a picker or the camera, and imports what it returns. */
export async function pickAttachments(
  database: Database,
  services: PickServices,
  { memoKey, origin, replacedAttachmentId, signal }: PickRequest,
  onProgress?: ImportRequest["onProgress"],
): Promise<ImportResult> {
  const attachmentId = replacedAttachmentId ?? database.createId()
  const pick = { memoKey, attachmentId, kind: PENDING_KINDS[origin] }
  await storePendingPick(services.flagStore, pick)
  const sources = withAbortSignal(pickSources(services, origin), signal)
  return completePick(database, services, pick, sources, onProgress)
}

/** Imports what Android kept of an interrupted pick. Without it, the failed attachment stays. */
export function recoverPick(
  database: Database,
  services: PickServices,
  pick: PendingPick,
  onProgress?: ImportRequest["onProgress"],
): Promise<ImportResult> {
  // The result does not say whether it came from the camera.
  const sources = services.mediaPicker.recoverPick().then(media => createMediaSources(media, true))
  return completePick(database, services, pick, sources, onProgress)
}
