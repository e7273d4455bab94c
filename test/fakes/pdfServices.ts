import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { PdfServices } from "@/lib/services/pdfServices"

export function createFakePdfServices(_baseServices: CoreServices & FileServices) {
  return {} satisfies PdfServices
}
