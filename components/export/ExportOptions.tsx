import { useAtomValue } from "jotai"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { JobFailureDialog } from "@/components/jobs/JobFailureDialog"
import { StagedProgressDialog } from "@/components/jobs/StagedProgressDialog"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { useDatabase } from "@/lib/database/databaseContext"
import { useExportCounts } from "@/lib/export/exportQueries"
import type { ExportProgress } from "@/lib/export/exportTypes"
import { memoFilterAtom } from "@/lib/filter/filterState"
import { useJob } from "@/lib/jobs/useJob"
import { useServices } from "@/lib/services/servicesContext"

import { ExportCard } from "./ExportCard"
import { EXPORT_FORMATS, type ExportFormat } from "./exportFormats"
import { ExportResultSheet, type ExportResult } from "./ExportResultSheet"

export function ExportOptions() {
  const { t } = useTranslation()
  const database = useDatabase()
  const services = useServices()
  const filter = useAtomValue(memoFilterAtom)
  const countsQuery = useExportCounts(filter)
  const [result, setResult] = useState<ExportResult | null>(null)

  const job = useJob<ExportFormat, ExportResult, ExportProgress>(
    async (format, context) => {
      const file = await EXPORT_FORMATS[format].writeExport(database, services, filter, context)
      return { format, file, byteCount: (await services.fileStore.getFileSize(file.uri)) ?? 0 }
    },
    { onSuccess: setResult, hasInlineError: true },
  )

  return (
    <>
      {/* The skeleton has screen margins of its own. */}
      <View className="-mx-4">
        <QueryBoundary query={countsQuery}>
          {({ memoCount, entryCount }) => (
            <View className="flex-row flex-wrap gap-3 px-4 pt-3">
              <ExportCard format="markdown" itemCount={memoCount} onExport={job.startJob} />
              <ExportCard format="csv" itemCount={entryCount} onExport={job.startJob} />
            </View>
          )}
        </QueryBoundary>
      </View>
      <StagedProgressDialog title={t("exporting.progress")} job={job} />
      <JobFailureDialog title={t("exporting.failed")} job={job} />
      <ExportResultSheet result={result} onClose={() => setResult(null)} />
    </>
  )
}
