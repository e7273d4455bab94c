import { useState } from "react"

import { useDirectoryCleanup } from "@/components/jobs/useDirectoryCleanup"
import { usePickDocuments } from "@/components/jobs/usePickDocuments"
import { useDatabase } from "@/lib/database/databaseContext"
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
  pickFiles: () => void
  /** Returns to the step before the plan, with `source` in place of the current one. */
  editSource: (source: ImportSource) => void
  createPlan: (source: ImportSource) => void
  setEncoding: (source: ImportSource, encoding: TextEncoding | undefined) => void
}

/** The state of an import: file picker, CSV mapping, plan, job and report. */
export function useImportFlow(): ImportFlow {
  const database = useDatabase()
  const services = useServices()
  const { fileStore, haptics } = services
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

  useDirectoryCleanup(state.source?.directoryUri)

  function startReading(step: ReadingStep): void {
    writingJob.clearError()
    readingJob.startJob(step)
  }

  async function readPlan(source: ImportSource, job: JobContext): Promise<ImportState> {
    return { source, plan: await planImport(database, fileStore, source, job) }
  }

  const pickFiles = usePickDocuments({
    allowsMultiple: true,
    onPick: documents =>
      startReading(async job => {
        const source = await openImportSource(database, services, documents, job)
        // Stored at once, so that its files are deleted even if planning fails.
        setState({ source })
        return source.type === "csv" ? { source } : readPlan(source, job)
      }),
  })

  return {
    ...state,
    readingJob,
    writingJob,
    pickFiles,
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
