import { useQuery } from "@tanstack/react-query"

import { PAGE_DIMENSIONS, PAGE_MARGIN } from "@/lib/pdf/pageSizes"
import type { PdfPagesProps } from "@/lib/services/mediaPlayback"

import { readPrintedHtml } from "./printedHtml"
import { BrowserPdfPages } from "../attachments/BrowserPdfPages"

const PAGE_WIDTH_PX = (PAGE_DIMENSIONS.a4.width * 96) / 72

/** Shows the printer stand-in's HTML as one long page, and a real PDF as its pages. */
export function PrintedPages(props: PdfPagesProps) {
  const { data: html } = useQuery({
    queryKey: ["printedHtml", props.uri],
    queryFn: () => readPrintedHtml(props.uri),
    gcTime: 0,
  })

  function fitPage({ clientWidth, contentDocument }: HTMLIFrameElement): void {
    const style = `zoom: ${clientWidth / PAGE_WIDTH_PX}; padding: ${PAGE_MARGIN}pt`
    contentDocument?.body.setAttribute("style", style)
    props.onPageChange(1, 1)
  }

  if (html === undefined) return null
  if (html === null) return <BrowserPdfPages {...props} />
  return (
    <iframe
      title="Printed HTML"
      srcDoc={html}
      style={{ flex: 1, border: 0, backgroundColor: "white" }}
      onLoad={event => fitPage(event.currentTarget)}
    />
  )
}
