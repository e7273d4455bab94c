import type { PdfServices } from "@/lib/services/pdfServices"

export function createPdfServices(): PdfServices {
  return {}
}
