import { useAtom, useAtomValue } from "jotai"
import { useEffect } from "react"

import { startFileDeletion } from "@/lib/attachments/fileDeletion"
import { activeImportAtom, importFailuresAtom } from "@/lib/attachments/importState"
import { useDatabase } from "@/lib/database/databaseContext"
import { useServices } from "@/lib/services/servicesContext"

import { ImportFailuresDialog } from "./ImportFailuresDialog"
import { SavingDialog } from "./SavingDialog"
import { usePickRecovery } from "./usePickRecovery"

/** Shows the state of imports from any screen, and runs the attachments' background work. */
export function AttachmentHost() {
  const database = useDatabase()
  const { fileStore } = useServices()
  const activeImport = useAtomValue(activeImportAtom)
  const [failures, setFailures] = useAtom(importFailuresAtom)

  useEffect(() => startFileDeletion(database, fileStore), [database, fileStore])
  usePickRecovery()

  if (activeImport) return <SavingDialog {...activeImport} />
  if (failures.length === 0) return null
  return <ImportFailuresDialog failures={failures} onDismiss={() => setFailures([])} />
}
