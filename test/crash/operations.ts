// Each operation is one user action, made through the functions that its screen calls.
import { deleteAttachment } from "@/lib/attachments/attachmentRepository"
import { deleteQueuedFiles } from "@/lib/attachments/fileDeletion"
import { pickAttachments } from "@/lib/attachments/pickAttachments"
import { attachments, memos, tags } from "@/lib/database/schema"
import { setTagLinks } from "@/lib/tags/memoTagRepository"
import { deleteTag, ensureTagPath, moveTag, renameTag } from "@/lib/tags/tagRepository"
import { createMemoFromTemplate } from "@/lib/workflows/createMemoFromTemplate"
import { deleteMemos } from "@/lib/workflows/deleteMemos"
import { finishEditingSession, startEditingSession } from "@/lib/workflows/editingSession"

import { writeMediaFiles, type OperationContext } from "./operationContext"
import { backUpLibrary, importCsv, importNotes, restoreLibrary } from "./transferOperations"

export const SEARCH_WORDS = ["harbor", "café", "東京", "ox", "lantern", "🍜", "straße", "meadow"]

async function selectMemoKey({ database, targetIndex }: OperationContext) {
  const rows = await database.select().from(memos).orderBy(memos.title)
  return rows[targetIndex % rows.length]!.key
}

async function selectMemoKeys({ database, targetIndex }: OperationContext) {
  const rows = await database.select().from(memos).orderBy(memos.title)
  return rows.filter((_, index) => index % 3 === targetIndex % 3).map(row => row.key)
}

async function selectTagId({ database, targetIndex }: OperationContext) {
  const rows = await database.select().from(tags).orderBy(tags.name)
  return rows[targetIndex % rows.length]!.id
}

async function editMemo({ database, label, text }: OperationContext, memoKey: number) {
  const draft = await startEditingSession(database, memoKey)
  draft.updateText({ title: label, content: text })
  const saveState = await draft.flushChanges()
  if (saveState.status === "failed") throw saveState.error
  await finishEditingSession(database, memoKey)
}

async function attachMedia(context: OperationContext, origin: "library" | "files") {
  const pickFiles = () => writeMediaFiles(context)
  const services = {
    ...context.services,
    documentPicker: { pickDocuments: pickFiles },
    mediaPicker: { ...context.services.mediaPicker, pickFromLibrary: pickFiles },
  }
  const request = { memoKey: await selectMemoKey(context), origin }
  const [failure] = (await pickAttachments(context.database, services, request)).failures
  if (failure) throw failure.error
}

export const OPERATIONS = {
  createMemo: async context => {
    const memo = await createMemoFromTemplate(context.database, { template: "general" }, String)
    await editMemo(context, memo.key)
  },
  autosaveMemo: async context => editMemo(context, await selectMemoKey(context)),
  attachFromLibrary: context => attachMedia(context, "library"),
  attachFromFiles: context => attachMedia(context, "files"),
  createTags: ({ database, label }) => ensureTagPath(database, [label, `${label}-child`]),
  linkTag: async context => {
    const links = { tagId: await selectTagId(context), memoKeys: await selectMemoKeys(context) }
    await setTagLinks(context.database, { ...links, isLinked: true })
  },
  renameTag: async context =>
    renameTag(context.database, { tagId: await selectTagId(context), name: context.label }),
  moveTag: async context =>
    moveTag(context.database, { tagId: await selectTagId(context), parentId: null }),
  deleteTag: async context => deleteTag(context.database, await selectTagId(context)),
  deleteAttachment: async ({ database, services, targetIndex }) => {
    const rows = await database.select().from(attachments).orderBy(attachments.fileName)
    const attachment = rows[targetIndex % rows.length]
    if (attachment) await deleteAttachment(database, attachment.id)
    await deleteQueuedFiles(database, services.fileStore)
  },
  deleteMemos: async context => {
    await deleteMemos(context.database, await selectMemoKeys(context))
    await deleteQueuedFiles(context.database, context.services.fileStore)
  },
  importNotes,
  importCsv,
  backUpLibrary,
  restoreLibrary,
} satisfies Record<string, (context: OperationContext) => Promise<unknown>>

export type OperationName = keyof typeof OPERATIONS
