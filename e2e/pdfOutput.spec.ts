import { expect, test, type Page } from "@playwright/test"

import { renderDocumentHtml } from "@/lib/pdf/documentHtml"
import type { PdfDocument } from "@/lib/pdf/documentLayout"
import { PAGE_DIMENSIONS, PAGE_MARGIN } from "@/lib/pdf/pageSizes"
import type { BlockImage } from "@/lib/pdf/pdfBlocks"
import { buildBlocks, DOCUMENT_LOCALE } from "@/test/pdfBuilders"

import { printHtml } from "./printedPdf"

const A4 = PAGE_DIMENSIONS.a4

/** Chromium rounds the paper size to whole pixels. */
function expectPoints(actual: number | undefined, expected: number) {
  expect(Math.abs(actual! - expected)).toBeLessThan(1.5)
}

function createLines(length: number, prefix: string) {
  return Array.from({ length }, (_, index) => `${prefix} ${index + 1}`)
}

function createImageBase64(page: Page, image: BlockImage) {
  return page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement("canvas"), { width, height })
    return canvas.toDataURL("image/jpeg").split(",")[1]!
  }, image)
}

async function printDocument(page: Page, fields: Partial<PdfDocument>) {
  const pdfDocument: PdfDocument = { title: "Memo", pageSize: "a4", blocks: [], ...fields }
  const base64ByImageId = new Map<string, string>()
  for (const { image } of pdfDocument.blocks.filter(block => block.kind === "image")) {
    base64ByImageId.set(image.id, await createImageBase64(page, image))
  }
  const options = { ...DOCUMENT_LOCALE, pageMargin: PAGE_MARGIN, base64ByImageId }
  return printHtml(
    page,
    renderDocumentHtml(pdfDocument, options),
    PAGE_DIMENSIONS[pdfDocument.pageSize],
  )
}

/** 40 entries of varied length, so that page breaks fall at many positions. */
function buildDiaryBlocks() {
  return createLines(40, "Day").flatMap((title, key) =>
    buildBlocks({
      key,
      title,
      placeLabel: "Kyoto",
      content: createLines(1 + ((key * 7) % 19), `${title} line`).join(key % 2 ? "\n" : "\n\n"),
      images: key % 4 === 0 ? [{}] : [],
    }),
  )
}

for (const [pageSize, width, height] of [
  ["a4", 595, 842],
  ["letter", 612, 792],
] as const) {
  test(`prints one line of text on one ${pageSize} page`, async ({ page }) => {
    const pages = await printDocument(page, {
      pageSize,
      blocks: buildBlocks({ content: "One line" }),
    })

    expect(pages).toMatchObject([{ text: "Memo\nApril 14, 2027\nOne line" }])
    expectPoints(pages[0]?.width, width)
    expectPoints(pages[0]?.height, height)
  })

  test(`prints a 576×1024 image after 30 lines whole on the last ${pageSize} page`, async ({
    page,
  }) => {
    const content = createLines(30, "Line").join("\n")
    const blocks = buildBlocks({ content, images: [{ width: 576, height: 1024 }] })

    const pages = await printDocument(page, { pageSize, blocks })

    expect(pages.map(({ images }) => images.length)).toEqual([0, 1])
    const image = pages[1]!.images[0]!
    expect(image.width / image.height).toBeCloseTo(576 / 1024)
    expect(image.bottom).toBeGreaterThanOrEqual(PAGE_MARGIN)
    expect(image.height).toBeGreaterThan(0.95 * (height - 2 * PAGE_MARGIN))
  })
}

test("prints an image from margin to margin", async ({ page }) => {
  const blocks = buildBlocks({ images: [{ width: 320, height: 240 }] })

  const [firstPage] = await printDocument(page, { blocks })

  expectPoints(firstPage?.images[0]?.left, PAGE_MARGIN)
  expectPoints(firstPage?.images[0]?.width, A4.width - 2 * PAGE_MARGIN)
})

test("fits a long title, a long heading and a tall image on one page", async ({ page }) => {
  const blocks = buildBlocks({
    title: "Wide heading ".repeat(15),
    images: [{ width: 576, height: 1024 }],
  })

  const pages = await printDocument(page, {
    title: "Wide title ".repeat(18),
    pageSize: "letter",
    blocks,
  })

  expect(pages.map(({ images }) => images.length)).toEqual([1])
})

// Needs system fonts for Japanese and emoji: a missing glyph is extracted as another character.
test("prints Japanese text, emoji and symbols", async ({ page }) => {
  const [title, content] = ["肉じゃが 🍲", "砂糖 <大さじ2> & ½ cup"]

  const [firstPage] = await printDocument(page, { title, blocks: buildBlocks({ title, content }) })

  // Some kanji share their glyph with a Kangxi radical, and are extracted as that radical.
  const printedText = firstPage?.text.replace(/\s/g, "").normalize("NFKC")
  expect(printedText).toBe("肉じゃが🍲April14,2027砂糖<大さじ2>&½cup".normalize("NFKC"))
})

test("prints markup in every field as text", async ({ page }) => {
  const markup = '</title><img src="a.png">'
  const blocks = buildBlocks({ title: `${markup}!`, placeLabel: markup, content: markup })

  const [firstPage] = await printDocument(page, { title: markup, blocks })

  expect(firstPage?.text.split(markup)).toHaveLength(5)
  await expect(page.locator("[src], [href]")).toHaveCount(0)
})

test("starts a paragraph that is longer than a page below the title", async ({ page }) => {
  const pages = await printDocument(page, { blocks: buildBlocks({ content: "x".repeat(6000) }) })

  expect(pages[0]?.text).toMatch(/^Memo\nApril 14, 2027\nx/)
  expect(pages.flatMap(({ text }) => text.match(/x/g))).toHaveLength(6000)
})

test("prints every line and image of a long diary in order", async ({ page }) => {
  const blocks = buildDiaryBlocks()
  const expectedLines = blocks.flatMap(block => {
    if (block.kind === "heading") return [block.memo.title, "April 14, 2027 · Kyoto"]
    return block.kind === "paragraph" ? block.text.split("\n") : []
  })

  const pages = await printDocument(page, { title: "Diary", blocks })

  expect(pages.length).toBeGreaterThanOrEqual(20)
  expect(pages.flatMap(({ text }) => text.match(/.+/g) ?? [])).toEqual(["Diary", ...expectedLines])
  expect(pages.flatMap(({ images }) => images)).toHaveLength(10)
})

test("leaves no page of a long diary blank or ending in a heading", async ({ page }) => {
  const pages = await printDocument(page, { title: "Diary", blocks: buildDiaryBlocks() })

  for (const { text, images } of pages) {
    if (text === "") expect(images).not.toEqual([])
    else expect(text).toMatch(/line \d+$/)
  }
})
