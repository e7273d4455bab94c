import { useMutation } from "@tanstack/react-query"

import { useAttachFiles } from "@/lib/attachments/importState"
import type { Mutation } from "@/lib/database/useDatabaseMutation"
import type { Drawing } from "@/lib/drawing/drawing"
import { withTemporaryDirectory } from "@/lib/files/temporaryDirectory"
import { useServices } from "@/lib/services/servicesContext"

import { encodeDrawing } from "./encodeDrawing"

/** Its result is true once the drawing is attached. The import shows its own failures. */
export function useSaveDrawing(memoKey: number): Mutation<Drawing, boolean> {
  const services = useServices()
  const attachFiles = useAttachFiles()
  return useMutation({
    mutationFn: ({ strokes, size }: Drawing) =>
      withTemporaryDirectory(services, async directoryUri => {
        if (!size) return false
        const uri = `${directoryUri}drawing.png`
        await services.fileStore.writeFile(uri, await encodeDrawing(strokes, size))
        const result = await attachFiles(memoKey, [{ uri, kind: "drawing", isTemporary: true }])
        return result.attachments.length > 0
      }),
  })
}
