import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import { useServices } from "@/lib/services/servicesContext"

import { resolveStoredPath } from "./attachmentPaths"
import {
  deleteAttachment,
  listAttachments,
  reorderAttachments,
  type Attachment,
  type ReorderAttachmentsInput,
} from "./attachmentRepository"

export function useAttachments(memoKey: number): UseQueryResult<Attachment[]> {
  return useDatabaseQuery(["attachments", memoKey], database => listAttachments(database, memoKey))
}

export function useIsFileMissing({ fileUri }: Attachment): boolean {
  const { fileStore } = useServices()
  // A database query, because the commit of a restore can bring the file back.
  const fileSize = useDatabaseQuery(["attachmentFileSize", fileUri], () =>
    fileStore.getFileSize(resolveStoredPath(fileStore, fileUri)),
  )
  return fileSize.data === null
}

export function useDeleteAttachment(): Mutation<string> {
  return useDatabaseMutation(deleteAttachment)
}

export function useReorderAttachments(): Mutation<ReorderAttachmentsInput> {
  return useDatabaseMutation(reorderAttachments)
}
