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

/** Null while no import runs. `progress` is null until the first file is written. */
export const activeImportAtom = atom<{ progress: ImportProgress | null } | null>(null)
export const importFailuresAtom = atom<ImportFailure[]>([])
const importQueueAtom = atom(createSerialQueue)

type ImportTask = (onProgress: (progress: ImportProgress) => void) => Promise<ImportResult>

/** Returns a function that runs `task` behind the blocking dialog, then shows what failed. */
export function useRunImport(): (task: ImportTask) => Promise<ImportResult> {
  const store = useStore()
  return task =>
    store.get(importQueueAtom)(async () => {
      store.set(activeImportAtom, { progress: null })
      const result = await task(progress => store.set(activeImportAtom, { progress })).catch(
        (error: unknown) => ({ attachments: [], failures: [{ fileName: null, error }] }),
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
