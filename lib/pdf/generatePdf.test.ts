import { readdir, readFile } from "node:fs/promises"

import { expect, it, vi } from "vitest"

import { getFileName } from "@/lib/files/uris"
import { createFakeCoreServices } from "@/test/fakes/coreServices"
import { createFakeFileServices } from "@/test/fakes/fileServices"
import { createFakePdfServices } from "@/test/fakes/pdfServices"
import { installFakeTimers } from "@/test/fakeTimers"
import { buildBlocks, DOCUMENT_LOCALE } from "@/test/pdfBuilders"

import type { PdfDocument } from "./documentLayout"
import { generatePdf, PRINT_TIMEOUT_MS } from "./generatePdf"

function createGenerator({ appliesMargin = false } = {}) {
  const baseServices = { ...createFakeCoreServices(), ...createFakeFileServices() }
  const { fileStore } = baseServices
  const pdfPrinter = { ...createFakePdfServices(baseServices).pdfPrinter, appliesMargin }
  const controller = new AbortController()
  return {
    fileStore,
    controller,
    printToFile: pdfPrinter.printToFile,
    generateFile: (fields: Partial<PdfDocument> = {}) =>
      generatePdf(
        { ...baseServices, pdfPrinter },
        { title: "Title", pageSize: "a4", blocks: buildBlocks(), ...fields },
        { ...DOCUMENT_LOCALE, signal: controller.signal, reportProgress: vi.fn() },
      ),
    listCachedFileNames: async () => {
      const options = { recursive: true, withFileTypes: true } as const
      const entries = await readdir(new URL(fileStore.cacheDirectory), options)
      return entries.filter(entry => entry.isFile()).map(entry => entry.name)
    },
  }
}

const buildImages = (length: number, bytes: number) => Array.from({ length }, () => ({ bytes }))

it("leaves one file, named after the title", async () => {
  const { generateFile, listCachedFileNames } = createGenerator()

  await generateFile({ title: "肉じゃが 🍲" })

  expect(await listCachedFileNames()).toEqual(["肉じゃが 🍲.pdf"])
})

it.each(["../../a/b: c?", "...", "🍲".repeat(200)])(
  "derives a valid file name from title %#",
  async title => {
    const uri = await createGenerator().generateFile({ title })

    expect(getFileName(uri)).toMatch(/^[^./:?][^/:?]*\.pdf$/)
  },
)

it.each([
  [true, "@page { margin: 0pt }"],
  [false, "@page { margin: 60pt }"],
])("sets the margin once when appliesMargin is %s", async (appliesMargin, expectedRule) => {
  const uri = await createGenerator({ appliesMargin }).generateFile()

  expect(await readFile(new URL(uri), "utf8")).toContain(expectedRule)
})

it.each([
  ["pdfEmpty", []],
  ["pdfTooManyImages", buildBlocks({ images: buildImages(51, 1) })],
  ["pdfImagesTooLarge", buildBlocks({ images: buildImages(1, 10_000_001) })],
  ["pdfTextTooLong", buildBlocks({ content: "x".repeat(500_001) })],
  ["pdfImageUnreadable", buildBlocks({ images: [{ fileUri: "missing.jpg" }] })],
])("rejects with %s before printing", async (code, blocks) => {
  const { generateFile, printToFile } = createGenerator()

  await expect(generateFile({ blocks })).rejects.toMatchObject({ code })
  expect(printToFile).not.toHaveBeenCalled()
})

it("stays within the 20 MiB of Android's WebView at every limit", async () => {
  const { fileStore, generateFile } = createGenerator()
  await fileStore.writeFile(`${fileStore.documentDirectory}image.jpg`, new Uint8Array(200_000))
  const content = `${"語".repeat(100)}\n\n`.repeat(5000)

  const uri = await generateFile({
    blocks: buildBlocks({ content, images: buildImages(50, 200_000) }),
  })

  expect((await fileStore.readBase64(uri)).length).toBeLessThan(20 * 2 ** 20)
})

it("deletes the partial file of a failed write", async () => {
  const { fileStore, generateFile, printToFile, listCachedFileNames } = createGenerator()
  printToFile.mockImplementationOnce(async () => {
    await fileStore.writeFile(`${fileStore.cacheDirectory}Print/partial.pdf`, "%PDF")
    throw new Error("injected failure")
  })

  await expect(generateFile()).rejects.toMatchObject({ code: "pdfWriteFailed" })
  expect(await listCachedFileNames()).toEqual([])
})

it("times out when the printer never settles", async () => {
  installFakeTimers()
  const { generateFile, printToFile } = createGenerator()
  printToFile.mockReturnValueOnce(new Promise(() => undefined))

  const result = generateFile().catch((error: unknown) => error)
  await vi.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS)

  expect(await result).toMatchObject({ code: "pdfTimeout" })
})

it("deletes a file that the printer delivers after a cancellation", async () => {
  const { fileStore, controller, generateFile, printToFile, listCachedFileNames } =
    createGenerator()
  const printing = Promise.withResolvers<string>()
  printToFile.mockImplementationOnce(() => {
    controller.abort()
    return printing.promise
  })
  await expect(generateFile()).rejects.toMatchObject({ name: "AbortError" })

  const lateUri = `${fileStore.cacheDirectory}Print/late.pdf`
  await fileStore.writeFile(lateUri, "%PDF")
  printing.resolve(lateUri)

  await expect.poll(listCachedFileNames).toEqual([])
})
