import { useEffect, useEffectEvent, useState } from "react"
import type * as PdfJs from "unpdf/pdfjs"

import type { PdfPagesProps } from "@/lib/services/mediaPlayback"

const PDF_JS_URL = "/vendor/pdfjs.mjs"
const RENDER_SCALE = 2

async function renderPages(uri: string): Promise<string[]> {
  const pdfJs = (await import(/* @metro-ignore */ PDF_JS_URL)) as typeof PdfJs
  const data = await (await fetch(uri)).arrayBuffer()
  const pdf = await pdfJs.getDocument({ data, useSystemFonts: true }).promise
  const pageUris: string[] = []
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber)
    const viewport = page.getViewport({ scale: RENDER_SCALE })
    const { width, height } = viewport
    const canvas = Object.assign(document.createElement("canvas"), { width, height })
    await page.render({ canvas, viewport }).promise
    pageUris.push(canvas.toDataURL())
  }
  return pageUris
}

export function BrowserPdfPages({ uri, backgroundColor, onPageChange, onError }: PdfPagesProps) {
  const [pageUris, setPageUris] = useState<string[]>([])
  const handleError = useEffectEvent(onError)
  const handleRendered = useEffectEvent((uris: string[]) => {
    setPageUris(uris)
    onPageChange(1, uris.length)
  })

  useEffect(() => {
    renderPages(uri).then(
      uris => handleRendered(uris),
      () => handleError(),
    )
  }, [uri])

  function handleScroll({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    const fraction = scrollTop / Math.max(1, scrollHeight - clientHeight)
    onPageChange(1 + Math.round(fraction * (pageUris.length - 1)), pageUris.length)
  }

  return (
    <div
      style={{ position: "absolute", inset: 0, overflowY: "auto", backgroundColor }}
      onScroll={event => handleScroll(event.currentTarget)}
    >
      {pageUris.map((pageUri, index) => (
        <img key={index} alt="" src={pageUri} style={{ width: "100%", marginBottom: 10 }} />
      ))}
    </div>
  )
}
