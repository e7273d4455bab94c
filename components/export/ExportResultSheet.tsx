import { useMutation } from "@tanstack/react-query"
import FolderOpen from "lucide-react-native/icons/folder-open"
import Share from "lucide-react-native/icons/share"
import { useTranslation } from "react-i18next"

import { JobFailureDialog } from "@/components/jobs/JobFailureDialog"
import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { ProgressDialog } from "@/components/ui/ProgressDialog"
import { Sheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import { useShowToast } from "@/components/ui/Toast"
import type { ExportedFile } from "@/lib/export/exportTypes"
import { saveVerifiedFile } from "@/lib/files/outputFile"
import { getFileName } from "@/lib/files/uris"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useJob } from "@/lib/jobs/useJob"
import type { PickedDirectory } from "@/lib/services/backupServices"
import { useServices } from "@/lib/services/servicesContext"

import { EXPORT_FORMATS, type ExportFormat } from "./exportFormats"

export interface ExportResult {
  format: ExportFormat
  file: ExportedFile
  byteCount: number
}

interface ExportResultSheetProps {
  result: ExportResult | null
  onClose: () => void
}

export function ExportResultSheet({ result, onClose }: ExportResultSheetProps) {
  const { t } = useTranslation()
  const { formatByteCount } = useFormatter()
  const { directoryPicker, shareSheet } = useServices()
  const showToast = useShowToast()

  const shareMutation = useMutation({
    mutationFn: (file: ExportedFile) => shareSheet.shareFile(file),
  })
  const saveJob = useJob<{ directory: PickedDirectory; uri: string }, void>(
    ({ directory, uri }, { signal }) => saveVerifiedFile(directory, uri, signal),
    { onSuccess: () => showToast({ message: t("exporting.saved") }), hasInlineError: true },
  )
  const pickDirectoryMutation = useMutation({
    mutationFn: async ({ uri }: ExportedFile) => {
      const directory = await directoryPicker.pickDirectory()
      if (!directory) return
      onClose()
      saveJob.startJob({ directory, uri })
    },
  })
  const isBusy = shareMutation.isPending || pickDirectoryMutation.isPending

  return (
    <>
      <Sheet isOpen={result !== null} onClose={onClose}>
        {result && (
          <SheetBody title={t("exporting.ready")}>
            <ListGroup>
              <ListRow
                title={getFileName(result.file.uri)}
                subtitle={formatByteCount(result.byteCount)}
                leading={<IconTile {...EXPORT_FORMATS[result.format].appearance} />}
              />
            </ListGroup>
            <Button
              icon={Share}
              label={t("common.share")}
              disabled={isBusy}
              onPress={() => shareMutation.mutate(result.file)}
            />
            <Button
              variant="secondary"
              icon={FolderOpen}
              label={t("exporting.save")}
              disabled={isBusy}
              onPress={() => pickDirectoryMutation.mutate(result.file)}
            />
          </SheetBody>
        )}
      </Sheet>
      <ProgressDialog
        job={saveJob}
        title={t("exporting.progress")}
        message={t("backup.stages.saving")}
        fraction={null}
      />
      <JobFailureDialog title={t("exporting.failed")} job={saveJob} />
    </>
  )
}
