import { atom, useStore } from "jotai"

import { createSerialQueue } from "@/lib/async/serialQueue"
import { useDatabase } from "@/lib/database/databaseContext"
import { useServices } from "@/lib/services/servicesContext"

import type { AttachmentSource } from "./attachmentSource"
import {
  importAttachments,
  type ImportFailure,
  type ImportProgress,
  type ImportResult,
} from "./importAttachments"

export interface ActiveImport {
  /** Null until the first file is written. */
  progress: ImportProgress | null
  /** Set while the import waits for a picker, which may never answer. */
  onCancel?: () => void
}

export const activeImportAtom = atom<ActiveImport | null>(null)
export const importFailuresAtom = atom<ImportFailure[]>([])
const importQueueAtom = atom(createSerialQueue)

type ImportTask = (onProgress: (progress: ImportProgress) => void) => Promise<ImportResult>

/**
 * Returns a function that runs `task` behind the blocking dialog, then shows what failed.
 * With `controller`, the dialog offers Cancel until the first file is written.
 */
export function useRunImport(): (
  task: ImportTask,
  controller?: AbortController,
) => Promise<ImportResult> {
  const store = useStore()
  return (task, controller) =>
    store.get(importQueueAtom)(async () => {
      const onCancel = controller && ((): void => controller.abort())
      store.set(activeImportAtom, { progress: null, onCancel })
      const result = await task(progress => store.set(activeImportAtom, { progress })).catch(
        (error: unknown) => ({
          attachments: [],
          failures: controller?.signal.aborted ? [] : [{ fileName: null, error }],
        }),
      )
      store.set(activeImportAtom, null)
      store.set(importFailuresAtom, failures => [...failures, ...result.failures])
      return result
    })
}

/** Returns a function that attaches files to a memo. It never rejects. */
export function useAttachFiles(): (
  memoKey: number,
  sources: AttachmentSource[],
) => Promise<ImportResult> {
  const database = useDatabase()
  const services = useServices()
  const runImport = useRunImport()
  return (memoKey, sources) =>
    runImport(onProgress => importAttachments(database, services, { memoKey, sources, onProgress }))
}
