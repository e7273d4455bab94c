import { printToFileAsync } from "expo-print"
import { Platform } from "react-native"
import { expect, it, vi } from "vitest"

import { createPdfServices } from "./pdfServices"

vi.mock("expo-print", () => ({
  printToFileAsync: vi.fn(async () => ({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 })),
}))

const { pdfPrinter } = createPdfServices()
const page = { html: "<p>Text</p>", width: 595, height: 842 }
const job = { ...page, margin: 56 }

it("resolves to the URI of the printed file", async () => {
  expect(await pdfPrinter.printToFile(job)).toBe("file:///cache/Print/1.pdf")
})

it.runIf(Platform.OS === "ios")("applies the margin natively on iOS", async () => {
  await pdfPrinter.printToFile(job)

  expect(pdfPrinter.appliesMargin).toBe(true)
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    ...page,
    margins: { top: 56, right: 56, bottom: 56, left: 56 },
  })
})

it.runIf(Platform.OS === "android")("leaves the margin to CSS on Android", async () => {
  await pdfPrinter.printToFile(job)

  expect(pdfPrinter.appliesMargin).toBe(false)
  expect(printToFileAsync).toHaveBeenLastCalledWith({ ...page, textZoom: 100 })
})

it("rejects when the library cannot write the file", async () => {
  vi.mocked(printToFileAsync).mockRejectedValueOnce(new Error("PdfWriteException"))

  await expect(pdfPrinter.printToFile(job)).rejects.toThrow("PdfWriteException")
})
