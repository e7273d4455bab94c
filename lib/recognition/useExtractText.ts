import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { appendParagraph } from "@/lib/drafts/contentInsertion"
import { useDraftRegistry } from "@/lib/drafts/useMemoDraft"
import { useServices } from "@/lib/services/servicesContext"

import { getAttachmentLines } from "./attachmentText"
import { listRowTexts } from "./textRows"

/** Appends an image's text to Content. It finishes even if the user leaves the memo meanwhile. */
export function useExtractText(onFinish: (hasText: boolean) => void): Mutation<Attachment> {
  const services = useServices()
  const registry = useDraftRegistry()
  return useDatabaseMutation(async (database, { id, memoKey }: Attachment) => {
    const text = listRowTexts(await getAttachmentLines(database, services, id)).join("\n")
    if (text !== "") {
      const draft = await registry.acquireDraft(memoKey)
      appendParagraph(draft, text)
      await draft.flushChanges()
      await registry.releaseDraft(memoKey)
    }
    onFinish(text !== "")
  })
}
