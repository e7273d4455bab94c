import Papa from "papaparse"

import type { Database } from "@/lib/database/database"
import { createOutputFileName } from "@/lib/files/outputFile"
import { createTemporaryDirectoryUri } from "@/lib/files/temporaryDirectory"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import { yieldToEventLoop, type JobContext } from "@/lib/jobs/job"
import { startStage } from "@/lib/jobs/stagedProgress"
import type { Services } from "@/lib/services/services"
import { getTagTree } from "@/lib/tags/tagRepository"

import { countExportedEntries, streamExportedEntries, type ExportedEntry } from "./exportRepository"
import type { ExportedFile, ExportProgress } from "./exportTypes"
import { escapeFormula } from "./formulaEscaping"
import { formatSignedAmount } from "./signedAmount"
import { listExportedTagPaths } from "./tagPaths"

export const CSV_COLUMN_NAMES = [
  "Date",
  "Amount",
  "Currency",
  "Category",
  "Description",
  "Note",
  "Tags",
  "ID",
]
/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff"

/** Writes the entries that match `filter` as the CSV that Excel expects in the phone's region. */
export async function exportAmountsCsv(
  database: Database,
  services: Pick<Services, "createId" | "fileStore" | "getDeviceLocale">,
  filter: MemoFilter,
  job: JobContext<ExportProgress>,
): Promise<ExportedFile> {
  const { signal, reportProgress } = startStage(job, ["collecting"], "collecting")
  const usesDecimalComma = services.getDeviceLocale().decimalSeparator === ","
  const tagTree = await getTagTree(database)
  const entryCount = await countExportedEntries(database, filter)

  function formatRows(rows: string[][]): string {
    return `${Papa.unparse(rows, { delimiter: usesDecimalComma ? ";" : "," })}\r\n`
  }

  function createRow(entry: ExportedEntry): string[] {
    const amount = formatSignedAmount(entry).replace(".", usesDecimalComma ? "," : ".")
    // A CSV line of its own, because a tag name may contain a comma.
    const tags = Papa.unparse([listExportedTagPaths(tagTree, entry.tagIds)])
    const texts = [entry.category, entry.memoTitle, entry.note, tags, entry.id]
    return [entry.occurredOn, amount, entry.currency, ...texts.map(escapeFormula)]
  }

  const fileName = createOutputFileName("amounts", database.clock.getCurrentTime(), "csv")
  const uri = createTemporaryDirectoryUri(services) + fileName
  await services.fileStore.writeFile(uri, BYTE_ORDER_MARK + formatRows([CSV_COLUMN_NAMES]))
  let writtenCount = 0
  for await (const entries of streamExportedEntries(database, filter)) {
    await services.fileStore.appendFile(uri, formatRows(entries.map(createRow)))
    writtenCount += entries.length
    reportProgress(writtenCount / entryCount)
    await yieldToEventLoop(signal)
  }
  return { uri, mime: "text/csv" }
}
