import { Parser } from "htmlparser2"

import { formatChecklistItem } from "../importItem"

const BLOCK_TAG_PATTERN =
  /^(div|p|h[1-6]|ul|ol|li|dl|dt|dd|table|caption|tr|blockquote|pre|hr|center|address)$/
const PARAGRAPH_TAG_PATTERN = /^(p|table)$/
const HIDDEN_TAG_PATTERN = /^(style|script|title|en-crypt)$/
/** A task group holds only a notice for older Evernote versions. */
const HIDDEN_STYLE_PATTERN = /display: ?none|--en-task-group: ?true/
const PREFORMATTED_STYLE_PATTERN = /-en-codeblock: ?true|white-space: ?pre/

interface OpenElement {
  name: string
  style: string
  href: string
  isHidden: boolean
  isPreformatted: boolean
  isInCell: boolean
  listDepth: number
  childCount: number
}

const ROOT_ELEMENT: OpenElement = {
  name: "",
  style: "",
  href: "",
  isHidden: false,
  isPreformatted: false,
  isInCell: false,
  listDepth: 0,
  childCount: 0,
}

function createElement(
  name: string,
  { style = "", href = "" }: Record<string, string>,
  parent: OpenElement,
): OpenElement {
  return {
    name,
    style,
    href,
    isHidden: parent.isHidden || HIDDEN_TAG_PATTERN.test(name) || HIDDEN_STYLE_PATTERN.test(style),
    isPreformatted:
      parent.isPreformatted || name === "pre" || PREFORMATTED_STYLE_PATTERN.test(style),
    isInCell: parent.isInCell || name === "td" || name === "th",
    listDepth: parent.listDepth + (name === "ul" || name === "ol" ? 1 : 0),
    childCount: 0,
  }
}

function getListMarker(item: OpenElement, list: OpenElement): string {
  if (/--en-todo: ?true/.test(list.style))
    return formatChecklistItem("", /--en-checked: ?true/.test(item.style))
  return list.name === "ol" ? `${list.childCount}. ` : "- "
}

/** Converts the XHTML of an Evernote note to text, keeping lines, lists, tables and link targets. */
export function convertEnmlToText(enml: string): string {
  const lines: string[] = []
  const rootElement = { ...ROOT_ELEMENT }
  const openElements: OpenElement[] = []
  let listMarker = ""
  let line = ""

  function endLine(): void {
    lines.push((listMarker + line).replaceAll("\u00a0", " ").trimEnd())
    listMarker = line = ""
  }

  function appendText(text: string): void {
    const collapsedText = text.replace(/[ \t\r\n]+/g, " ")
    line += line === "" || line.endsWith(" ") ? collapsedText.replace(/^ /, "") : collapsedText
  }

  function separateBlock({ name, isInCell }: OpenElement): void {
    if (line === "" || !BLOCK_TAG_PATTERN.test(name)) return
    // Evernote wraps the text of each cell in a div, which must not break the row.
    if (isInCell && name === "div") appendText(" ")
    else endLine()
  }

  function handleOpenTag(name: string, attributes: Record<string, string>): void {
    const parent = openElements.at(-1) ?? rootElement
    const element = createElement(name, attributes, parent)
    openElements.push(element)
    if (element.isHidden) return
    separateBlock(element)

    if (name === "li" || parent.name === "tr") parent.childCount += 1
    if (name === "li")
      listMarker = "  ".repeat(Math.max(element.listDepth - 1, 0)) + getListMarker(element, parent)
    else if (parent.name === "tr" && parent.childCount > 1) appendText(" | ")
    else if (name === "en-todo") appendText(formatChecklistItem("", attributes.checked === "true"))
    else if (name === "hr") appendText("---")
    else if (name === "br" && element.isInCell) appendText(" ")
    else if (name === "br") endLine()
  }

  function handleText(text: string): void {
    const { isHidden, isPreformatted } = openElements.at(-1) ?? rootElement
    if (isHidden) return
    if (isPreformatted) line += text
    else appendText(text)
  }

  function handleCloseTag(): void {
    const element = openElements.pop() ?? rootElement
    if (element.isHidden) return
    const isUrlHidden =
      /^https?:/.test(element.href) && !line.includes(element.href.replace(/\/$/, ""))
    if (isUrlHidden) appendText(` (${element.href})`)
    separateBlock(element)
    if (element.name === "li") listMarker = ""
    const endsParagraph = PARAGRAPH_TAG_PATTERN.test(element.name) && element.listDepth === 0
    if (endsParagraph && lines.at(-1)) endLine()
  }

  const handlers = { onopentag: handleOpenTag, ontext: handleText, onclosetag: handleCloseTag }
  // An HTML parser would read the end tag in <br></br> as a second line break.
  new Parser(handlers, { recognizeSelfClosing: true, recognizeCDATA: true }).end(
    enml.replaceAll("</br>", ""),
  )
  endLine()
  return lines.join("\n").trim()
}
