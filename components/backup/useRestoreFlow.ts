import { useState } from "react"

import { useDirectoryCleanup } from "@/components/jobs/useDirectoryCleanup"
import { usePickDocuments } from "@/components/jobs/usePickDocuments"
import { withAbortSignal } from "@/lib/async/timeout"
import {
  openBackupArchive,
  unlockBackup,
  type BackupArchive,
  type UnlockedBackup,
} from "@/lib/backup/backupArchive"
import type { MergeCounts } from "@/lib/backup/mergeMemos"
import { useDatabase } from "@/lib/database/databaseContext"
import { useDraftRegistry } from "@/lib/drafts/useMemoDraft"
import { ensureLocalFile } from "@/lib/files/localFile"
import { createTemporaryDirectoryUri } from "@/lib/files/temporaryDirectory"
import { useJob, type Job } from "@/lib/jobs/useJob"
import { useRequestNotificationPermission } from "@/lib/notifications/permissionQueries"
import type { PickedDocument } from "@/lib/services/fileServices"
import { useServices } from "@/lib/services/servicesContext"
import { restoreBackup, type RestoreProgress } from "@/lib/workflows/restoreBackup"

type RestoreStep =
  | { name: "password"; archive: BackupArchive }
  | { name: "preview"; backup: UnlockedBackup }
  | { name: "outcome"; counts: MergeCounts }

export interface RestoreFlow {
  step: RestoreStep | null
  openJob: Job<PickedDocument>
  restoreJob: Job<UnlockedBackup, RestoreProgress>
  pickBackup: () => void
  showPreview: (backup: UnlockedBackup) => void
  closeStep: () => void
}

/** The state of a restore: file picker, password, preview, job and outcome. */
export function useRestoreFlow(): RestoreFlow {
  const database = useDatabase()
  const services = useServices()
  const { flushDrafts } = useDraftRegistry()
  const requestNotificationPermission = useRequestNotificationPermission()
  const [step, setStep] = useState<RestoreStep | null>(null)
  const [directoryUri, setDirectoryUri] = useState<string | null>(null)

  // The local copy of the picked file may take gigabytes, so it is deleted when the flow ends.
  useDirectoryCleanup(directoryUri)

  async function openBackup(pickedDocument: PickedDocument): Promise<RestoreStep> {
    const nextDirectoryUri = createTemporaryDirectoryUri(services)
    setDirectoryUri(nextDirectoryUri)
    const uri = await ensureLocalFile(services.fileStore, pickedDocument, nextDirectoryUri)
    const archive = await openBackupArchive(services, uri)
    if (archive.isEncrypted) return { name: "password", archive }
    return { name: "preview", backup: await unlockBackup(services, archive) }
  }

  const openJob = useJob<PickedDocument, RestoreStep>(
    (pickedDocument, { signal }) => withAbortSignal(openBackup(pickedDocument), signal),
    { onSuccess: setStep, hasInlineError: true },
  )

  const restoreJob = useJob<UnlockedBackup, MergeCounts, RestoreProgress>(
    async (backup, context) => {
      setStep(null)
      await flushDrafts()
      try {
        const counts = await restoreBackup(database, services, backup, context)
        // A new phone has no permission yet, and would deliver none of the restored reminders.
        if (backup.manifest.counts.schedules > 0) requestNotificationPermission()
        return counts
      } finally {
        setDirectoryUri(null)
      }
    },
    {
      onSuccess: counts => setStep({ name: "outcome", counts }),
      hasInlineError: true,
      // A memo that a notification opens meanwhile would save its old text over the restored one.
      cancelsOnBlur: true,
    },
  )

  const pickBackup = usePickDocuments({
    allowsMultiple: false,
    onPick: ([pickedDocument]) => openJob.startJob(pickedDocument),
  })

  return {
    step,
    openJob,
    restoreJob,
    pickBackup,
    showPreview: backup => setStep(current => current && { name: "preview", backup }),
    closeStep: () => {
      setStep(null)
      setDirectoryUri(null)
    },
  }
}
