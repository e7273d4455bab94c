export function PdfBuilderScreen() {
  return null
}
