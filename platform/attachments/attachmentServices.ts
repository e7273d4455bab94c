import type { AttachmentServices } from "@/lib/services/attachmentServices"

export function createAttachmentServices(): AttachmentServices {
  return {} as AttachmentServices
}
