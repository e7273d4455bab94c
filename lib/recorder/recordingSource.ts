import type { AttachmentSource } from "@/lib/attachments/attachmentSource"

export function createRecordingSource(uri: string, durationMs?: number): AttachmentSource {
  return { uri, durationMs, kind: "audio", isTemporary: true, isOnlyCopy: true }
}
