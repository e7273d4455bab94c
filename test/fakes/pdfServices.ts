import { vi } from "vitest"

import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { PdfPrinter, PdfServices } from "@/lib/services/pdfServices"

/** The printed file holds the job's HTML. e2e/pdfOutput.spec.ts checks real PDF output. */
export function createFakePdfServices({ createId, fileStore }: CoreServices & FileServices) {
  const printToFile = vi.fn<PdfPrinter["printToFile"]>(async job => {
    const uri = `${fileStore.cacheDirectory}Print/${createId()}.pdf`
    await fileStore.writeFile(uri, job.html)
    return uri
  })
  return {
    pdfPrinter: { appliesMargin: false, outputDirectory: "Print/", printToFile },
  } satisfies PdfServices
}
