import type { AttachmentServices } from "@/lib/services/attachmentServices"
import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"

export function createAttachmentServices(
  _baseServices: CoreServices & FileServices,
): AttachmentServices {
  return {} as AttachmentServices
}
