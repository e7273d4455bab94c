import { getFileName } from "@/lib/files/uris"
import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { Services } from "@/lib/services/services"

import { readPrintedHtml } from "./printedHtml"
import { PrintedPages } from "./PrintedPages"
import { downloadFile } from "../files/downloadFile"

const OUTPUT_DIRECTORY = "Print/"

/**
 * A browser cannot print to a file, so the file holds the HTML, and is shown and shared as HTML.
 * Set localStorage's "printerFault" to "error" or "stall" to simulate a failure.
 */
export function createPdfServices({
  createId,
  fileStore,
  shareSheet,
}: CoreServices & FileServices): Pick<Services, "PdfPages" | "pdfPrinter" | "shareSheet"> {
  return {
    PdfPages: PrintedPages,
    pdfPrinter: {
      appliesMargin: false,
      outputDirectory: OUTPUT_DIRECTORY,
      printToFile: async ({ html }) => {
        const fault = localStorage.getItem("printerFault")
        if (fault === "error") throw new Error('printerFault is "error"')
        if (fault === "stall") await new Promise(() => undefined)
        const uri = `${fileStore.cacheDirectory}${OUTPUT_DIRECTORY}${createId()}.pdf`
        await fileStore.writeFile(uri, html)
        return uri
      },
    },
    shareSheet: {
      ...shareSheet,
      shareFile: async file => {
        const isHtml = file.mime === "application/pdf" && (await readPrintedHtml(file.uri)) !== null
        if (isHtml) await downloadFile(file.uri, `${getFileName(file.uri)}.html`)
        else await shareSheet.shareFile(file)
      },
    },
  }
}
