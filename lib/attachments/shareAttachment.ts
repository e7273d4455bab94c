import { createSafeFileName } from "@/lib/files/fileNames"
import { createTemporaryDirectoryUri } from "@/lib/files/temporaryDirectory"
import { joinUri } from "@/lib/files/uris"
import type { Services } from "@/lib/services/services"

import { resolveStoredPath } from "./attachmentPaths"
import type { Attachment } from "./attachmentRepository"

type ShareServices = Pick<Services, "createId" | "fileStore" | "shareSheet">

/** A document is known by its name, so it is shared as a copy that has that name. */
async function prepareSharedFile(
  services: ShareServices,
  { kind, fileName, fileUri }: Attachment,
): Promise<string> {
  const storedUri = resolveStoredPath(services.fileStore, fileUri)
  if (!fileName || (kind !== "pdf" && kind !== "usdz")) return storedUri
  const baseName = createSafeFileName(fileName.replace(/\.(pdf|usdz)$/i, ""))
  const copyUri = joinUri(createTemporaryDirectoryUri(services), `${baseName}.${kind}`)
  await services.fileStore.copyFile(storedUri, copyUri)
  return copyUri
}

export async function shareAttachment(
  services: ShareServices,
  attachment: Attachment,
): Promise<void> {
  const uri = await prepareSharedFile(services, attachment)
  await services.shareSheet.shareFile({ uri, mime: attachment.mime })
}
