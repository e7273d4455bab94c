import { useMutation } from "@tanstack/react-query"

import type { PickedDocument } from "@/lib/services/fileServices"
import { useServices } from "@/lib/services/servicesContext"

interface PickOptions {
  allowsMultiple: boolean
  /** Not called if the user cancels. */
  onPick: (documents: [PickedDocument, ...PickedDocument[]]) => void
}

/** Returns a function that opens the system's document picker, unless it is already open. */
export function usePickDocuments({ allowsMultiple, onPick }: PickOptions): () => void {
  const { documentPicker } = useServices()
  const mutation = useMutation({
    mutationFn: () => documentPicker.pickDocuments({ allowsMultiple }),
    onSuccess: ([firstDocument, ...otherDocuments]) => {
      if (firstDocument) onPick([firstDocument, ...otherDocuments])
    },
  })
  return () => {
    if (!mutation.isPending) mutation.mutate()
  }
}
