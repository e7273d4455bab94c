import { useMutation } from "@tanstack/react-query"

import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { ValidationError } from "@/lib/errors/validationError"
import { useServices } from "@/lib/services/servicesContext"

/** Returns a function that opens the share sheet on the draft's title and Content. */
export function useShareMemoText(draft: MemoDraft): () => void {
  const { shareSheet } = useServices()
  const { mutate } = useMutation({
    mutationFn: async () => {
      await draft.flushChanges()
      const { title, content } = draft.getText()
      const text = [title.trim(), content.trimEnd()].filter(Boolean).join("\n\n")
      if (text === "") {
        throw new ValidationError("noTextToShare", `memoKey ${draft.memoKey} has no text`)
      }
      await shareSheet.shareText(text)
    },
  })
  return mutate
}
