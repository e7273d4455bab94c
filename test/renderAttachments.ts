import type { TestInstance } from "test-renderer"

import type { Attachment } from "@/lib/attachments/attachmentRepository"

import { insertAttachment } from "./attachmentBuilders"
import { insertMemo } from "./builders"
import { findControl, pressControl } from "./interactions"
import { renderApp } from "./renderApp"

/** Launches the app, and opens a memo titled "Kyoto" that has the given attachments. */
export async function renderMemoWithAttachments(
  ...attachmentFields: Partial<Pick<Attachment, "kind" | "fileName">>[]
) {
  const attachments: Attachment[] = []
  const { database, services } = await renderApp({
    seedDatabase: async (seededDatabase, { fileStore }) => {
      const { key: memoKey } = await insertMemo(seededDatabase, { title: "Kyoto" })
      for (const fields of attachmentFields) {
        attachments.push(await insertAttachment(seededDatabase, fileStore, { memoKey, ...fields }))
      }
    },
  })
  await pressControl(/^Kyoto/)
  await findControl(attachments.length > 0 ? /, 1 of / : "Add file")
  return { ...services, database, attachments }
}

export function listImageUris(container: TestInstance) {
  return container
    .queryAll(element => element.type === "Image")
    .map(image => (image.props.source as { uri: string }).uri)
}
