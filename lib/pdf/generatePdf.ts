import { withTimeout } from "@/lib/async/timeout"
import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import { logError } from "@/lib/errors/logError"
import { ValidationError } from "@/lib/errors/validationError"
import { createSafeFileName } from "@/lib/files/fileNames"
import { createTemporaryDirectoryUri } from "@/lib/files/temporaryDirectory"
import { joinUri } from "@/lib/files/uris"
import type { JobContext } from "@/lib/jobs/job"
import type { FileStore } from "@/lib/services/fileServices"
import type { PrintJob } from "@/lib/services/pdfServices"
import type { Services } from "@/lib/services/services"

import { renderDocumentHtml, type DocumentLocale } from "./documentHtml"
import type { PdfDocument } from "./documentLayout"
import { getHeadingText } from "./headings"
import { PAGE_DIMENSIONS, PAGE_MARGIN } from "./pageSizes"
import type { PdfBlock } from "./pdfBlocks"
import { findSelectionError } from "./pdfLimits"

export const PRINT_TIMEOUT_MS = 90_000
/** The share of the progress bar that reading images takes. Printing reports no progress. */
const IMAGE_PROGRESS_FRACTION = 0.6

type GenerationServices = Pick<Services, "createId" | "fileStore" | "pdfPrinter">
type GenerationContext = JobContext & DocumentLocale

async function readImages(
  fileStore: FileStore,
  blocks: PdfBlock[],
  { signal, reportProgress, formatDate }: GenerationContext,
): Promise<Map<string, string>> {
  const imageBlocks = blocks.filter(block => block.kind === "image")
  const base64ByImageId = new Map<string, string>()
  for (const { image, memo } of imageBlocks) {
    signal.throwIfAborted()
    const base64 = await fileStore
      .readBase64(resolveStoredPath(fileStore, image.fileUri))
      .catch(() => {
        throw new ValidationError("pdfImageUnreadable", `fileUri ${image.fileUri} is unreadable`, {
          title: getHeadingText(memo, formatDate),
        })
      })
    base64ByImageId.set(image.id, base64)
    reportProgress((IMAGE_PROGRESS_FRACTION * base64ByImageId.size) / imageBlocks.length)
  }
  return base64ByImageId
}

/** The printer cannot be stopped, so after a timeout or cancellation its late file is deleted. */
function printWithTimeout(
  { fileStore, pdfPrinter }: GenerationServices,
  job: PrintJob,
  signal: AbortSignal,
): Promise<string> {
  signal.throwIfAborted()
  return withTimeout(pdfPrinter.printToFile(job), {
    timeoutMs: PRINT_TIMEOUT_MS,
    code: "pdfTimeout",
    signal,
    releaseResult: fileStore.deleteEntry,
  })
}

/** Returns the URI of a temporary PDF that is named after the title. */
export async function generatePdf(
  services: GenerationServices,
  pdfDocument: PdfDocument,
  context: GenerationContext,
): Promise<string> {
  const { fileStore, pdfPrinter } = services
  const selectionError = findSelectionError(pdfDocument.blocks)
  if (selectionError) throw selectionError

  const html = renderDocumentHtml(pdfDocument, {
    ...context,
    pageMargin: pdfPrinter.appliesMargin ? 0 : PAGE_MARGIN,
    base64ByImageId: await readImages(fileStore, pdfDocument.blocks, context),
  })
  context.reportProgress(IMAGE_PROGRESS_FRACTION)
  const job = { html, ...PAGE_DIMENSIONS[pdfDocument.pageSize], margin: PAGE_MARGIN }
  const fileName = `${createSafeFileName(pdfDocument.title)}.pdf`
  const uri = joinUri(createTemporaryDirectoryUri(services), fileName)

  try {
    await fileStore.moveFile(await printWithTimeout(services, job, context.signal), uri)
    context.signal.throwIfAborted()
    return uri
  } catch (error) {
    if (error instanceof ValidationError || context.signal.aborted) throw error
    throw new ValidationError("pdfWriteFailed", `writing the PDF failed: ${String(error)}`)
  } finally {
    await fileStore
      .deleteEntry(fileStore.cacheDirectory + pdfPrinter.outputDirectory)
      .catch(logError)
  }
}
