export function PdfPreviewScreen() {
  return null
}
