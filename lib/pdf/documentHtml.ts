import type { DateFormatter } from "@/lib/dates/dateFormatter"

import {
  calculateImageWidthPercent,
  layOutDocument,
  type LayoutElement,
  type LayoutGroup,
  type PdfDocument,
} from "./documentLayout"
import { createStylesheet, type TextRole } from "./stylesheet"

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'"

const TAG_NAMES: Record<TextRole, string> = {
  title: "h1",
  heading: "h2",
  details: "p",
  paragraph: "p",
  continuation: "p",
}

export interface DocumentLocale extends Pick<DateFormatter, "formatDate"> {
  locale: string
}

interface HtmlOptions extends DocumentLocale {
  /** In points; 0 if the printer applies the margin. */
  pageMargin: number
  base64ByImageId: ReadonlyMap<string, string>
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`)
}

/** Returns self-contained HTML: images are inlined, and the policy blocks every request. */
export function renderDocumentHtml(pdfDocument: PdfDocument, options: HtmlOptions): string {
  function renderElement(element: LayoutElement, { headers }: LayoutGroup): string {
    if (element.role !== "image") {
      const tagName = TAG_NAMES[element.role]
      return `<${tagName} class="${element.role}" dir="auto">${escapeHtml(element.text)}</${tagName}>`
    }
    const { image } = element
    const source = `data:${escapeHtml(image.mime)};base64,${options.base64ByImageId.get(image.id)}`
    const widthPercent = calculateImageWidthPercent(image, headers, pdfDocument.pageSize)
    return `<figure><img alt="" style="width: ${widthPercent}%" src="${source}"></figure>`
  }

  function renderGroup(group: LayoutGroup): string {
    const elements = group.body ? [...group.headers, group.body] : group.headers
    const html = elements.map(element => renderElement(element, group)).join("")
    // WebKit reportedly ignores `break-after: avoid`, so a wrapper uses `break-inside: avoid`.
    return group.headers.length > 0 ? `<section>${html}</section>` : html
  }

  return `<!doctype html>
<html lang="${escapeHtml(options.locale)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(pdfDocument.title)}</title>
<style>${createStylesheet(options.pageMargin)}</style>
</head>
<body>${layOutDocument(pdfDocument, options.formatDate).map(renderGroup).join("\n")}</body>
</html>`
}
