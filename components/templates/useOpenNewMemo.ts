import { useRef } from "react"

import { useRootNavigation, type CaptureAction } from "@/components/navigation/routes"
import type { TemplateInput } from "@/lib/workflows/createMemoFromTemplate"
import { useCreateMemoFromTemplate } from "@/lib/workflows/memoWorkflowQueries"

/** Returns a function that creates a memo with its template's defaults and opens the editor. */
export function useOpenNewMemo(): (input: TemplateInput, captureAction?: CaptureAction) => void {
  const navigation = useRootNavigation()
  const createMemo = useCreateMemoFromTemplate()
  // A double tap must not create two memos.
  const isCreatingRef = useRef(false)

  return (input, captureAction) => {
    if (isCreatingRef.current) return
    isCreatingRef.current = true
    createMemo.mutate(input, {
      onSuccess: memo =>
        navigation.navigate("Editor", { memoKey: memo.key, isNew: true, captureAction }),
      onSettled: () => {
        isCreatingRef.current = false
      },
    })
  }
}
