import { useMutation } from "@tanstack/react-query"
import { atom, useAtomValue, useSetAtom } from "jotai"
import { useState } from "react"

import type { Mutation } from "@/lib/database/useDatabaseMutation"
import type { PdfDocument } from "@/lib/pdf/documentLayout"
import { useServices } from "@/lib/services/servicesContext"

/** Tells the builder about a share from the preview, which is another screen. */
const shareCountAtom = atom(0)

export function useSharePdf(): Mutation<string> {
  const { shareSheet } = useServices()
  const setShareCount = useSetAtom(shareCountAtom)
  return useMutation({
    mutationFn: (uri: string) => shareSheet.shareFile({ uri, mime: "application/pdf" }),
    onSuccess: () => setShareCount(count => count + 1),
  })
}

/** Returns true if a PDF was shared, and `title` and `blocks` have not changed since. */
export function useIsPdfShared({ title, blocks }: PdfDocument): boolean {
  const shareCount = useAtomValue(shareCountAtom)
  const [lastShare, setLastShare] = useState<Partial<PdfDocument> & { shareCount: number }>({
    shareCount,
  })
  if (lastShare.shareCount !== shareCount) setLastShare({ shareCount, title, blocks })
  return lastShare.title === title && lastShare.blocks === blocks
}
