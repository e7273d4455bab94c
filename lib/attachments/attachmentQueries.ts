import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"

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

export function useDeleteAttachment(): Mutation<string> {
  return useDatabaseMutation(deleteAttachment)
}

export function useReorderAttachments(): Mutation<ReorderAttachmentsInput> {
  return useDatabaseMutation(reorderAttachments)
}
