import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { PdfServices } from "@/lib/services/pdfServices"

export function createPdfServices(_baseServices: CoreServices & FileServices): PdfServices {
  return {}
}
