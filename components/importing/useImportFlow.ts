import { useMutation } from "@tanstack/react-query"
import { useEffect, useState } from "react"

import { useDatabase } from "@/lib/database/databaseContext"
import { logError } from "@/lib/errors/logError"
import type { ImportPlan } from "@/lib/importing/importPlan"
import { writeImportPlan, type ImportReport } from "@/lib/importing/importWriter"
import type { TextEncoding } from "@/lib/importing/textEncodings"
import type { JobContext } from "@/lib/jobs/job"
import { useJob, type Job } from "@/lib/jobs/useJob"
import { useServices } from "@/lib/services/servicesContext"
import {
  changeCsvEncoding,
  openImportSource,
  planImport,
  type ImportSource,
} from "@/lib/workflows/importDocuments"

interface ImportState {
  source?: ImportSource
  plan?: ImportPlan
  report?: ImportReport
}

type ReadingStep = (job: JobContext) => Promise<ImportState>

export interface ImportFlow extends ImportState {
  readingJob: Job<ReadingStep>
  writingJob: Job<ImportPlan>
  chooseFiles: () => void
  /** Returns to the step before the plan, with `source` in place of the current one. */
  editSource: (source: ImportSource) => void
  createPlan: (source: ImportSource) => void
  setEncoding: (source: ImportSource, encoding: TextEncoding | undefined) => void
}

/** Leads from picked files through a CSV's columns and the plan to the result. */
export function useImportFlow(): ImportFlow {
  const database = useDatabase()
  const services = useServices()
  const { documentPicker, fileStore, haptics } = services
  const [state, setState] = useState<ImportState>({})

  const readingJob = useJob((runStep: ReadingStep, job: JobContext) => runStep(job), {
    onSuccess: setState,
    hasInlineError: true,
  })
  const writingJob = useJob(
    (plan: ImportPlan, job: JobContext) => writeImportPlan(database, services, plan, job),
    {
      hasInlineError: true,
      onSuccess: report => {
        if (!report.isCancelled) haptics.playSuccess()
        setState({ report })
      },
    },
  )

  const directoryUri = state.source?.directoryUri
  useEffect(() => {
    if (directoryUri) return () => void fileStore.deleteEntry(directoryUri).catch(logError)
  }, [directoryUri, fileStore])

  function startReading(step: ReadingStep): void {
    writingJob.clearError()
    readingJob.startJob(step)
  }

  async function readPlan(source: ImportSource, job: JobContext): Promise<ImportState> {
    return { source, plan: await planImport(database, fileStore, source, job) }
  }

  const picking = useMutation({
    mutationFn: () => documentPicker.pickDocuments({ allowsMultiple: true }),
    onSuccess: documents => {
      if (documents.length === 0) return
      startReading(async job => {
        const source = await openImportSource(database, services, documents, job)
        // Stored at once, so that its files are deleted even if planning fails.
        setState({ source })
        return source.type === "csv" ? { source } : readPlan(source, job)
      })
    },
  })

  return {
    ...state,
    readingJob,
    writingJob,
    chooseFiles: () => {
      if (!picking.isPending) picking.mutate()
    },
    editSource: source => setState({ source }),
    createPlan: source => startReading(job => readPlan(source, job)),
    setEncoding: (source, encoding) =>
      startReading(async job =>
        source.type === "csv"
          ? { source: await changeCsvEncoding(database, fileStore, source, encoding) }
          : readPlan({ ...source, encoding }, job),
      ),
  }
}
