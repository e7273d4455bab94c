/** Lengths are in points. */
export interface PrintJob {
  html: string
  width: number
  height: number
  margin: number
}

export interface PdfPrinter {
  /** If false, the printer ignores `PrintJob.margin`, and the HTML needs an `@page` margin. */
  appliesMargin: boolean
  /** Where the printer writes, relative to the cache directory. A failed job may leave a file. */
  outputDirectory: string
  /** Resolves to the URI of the PDF. It never settles if the system kills the renderer. */
  printToFile: (job: PrintJob) => Promise<string>
}

export interface PdfServices {
  pdfPrinter: PdfPrinter
}
