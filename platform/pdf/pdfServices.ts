import { printToFileAsync } from "expo-print"
import { Platform } from "react-native"

import type { PdfServices, PrintJob } from "@/lib/services/pdfServices"

async function printToFile({ margin, ...page }: PrintJob): Promise<string> {
  const platformOptions =
    Platform.OS === "ios"
      ? { margins: { top: margin, right: margin, bottom: margin, left: margin } }
      : // Android's WebView would otherwise apply the phone's text size to the document.
        { textZoom: 100 }
  const { uri } = await printToFileAsync({ ...page, ...platformOptions })
  return uri
}

export function createPdfServices(): PdfServices {
  return {
    pdfPrinter: { appliesMargin: Platform.OS === "ios", outputDirectory: "Print/", printToFile },
  }
}
