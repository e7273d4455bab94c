import { test, type Page } from "@playwright/test"
import { getDocumentProxy, getResolvedPDFJS } from "unpdf"

type PdfPage = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>["getPage"]>>

/** Returns the box of each image in points, measured from the page's bottom left corner. */
async function listImageBoxes(pdfPage: PdfPage) {
  const { OPS, Util } = await getResolvedPDFJS()
  const { fnArray, argsArray } = await pdfPage.getOperatorList()
  const savedMatrices: number[][] = []
  let matrix = [1, 0, 0, 1, 0, 0]
  const boxes = []
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) savedMatrices.push(matrix)
    if (operator === OPS.restore) matrix = savedMatrices.pop()!
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[index])
    if (operator === OPS.paintImageXObject) {
      const [width = 0, , , height = 0, left = 0, bottom = 0] = matrix
      boxes.push({ width, height, left, bottom })
    }
  }
  return boxes
}

async function readPage(pdfPage: PdfPage) {
  const { width, height } = pdfPage.getViewport({ scale: 1 })
  const { items } = await pdfPage.getTextContent()
  const text = items
    .map(item => ("str" in item ? item.str + (item.hasEOL ? "\n" : "") : ""))
    .join("")
  return { width, height, text: text.trim(), images: await listImageBoxes(pdfPage) }
}

/** Prints `html` with Chromium, the engine of Android's WebView, and reads the file's pages. */
export async function printHtml(
  page: Page,
  html: string,
  paper: { width: number; height: number },
) {
  await page.setContent(html)
  const bytes = await page.pdf({
    width: `${paper.width / 72}in`,
    height: `${paper.height / 72}in`,
    path: test.info().outputPath("document.pdf"),
  })
  const pdf = await getDocumentProxy(new Uint8Array(bytes))
  const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1)
  return Promise.all(pageNumbers.map(async pageNumber => readPage(await pdf.getPage(pageNumber))))
}
