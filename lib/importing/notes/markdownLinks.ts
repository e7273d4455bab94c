import type { NoteContext } from "./noteContext"
import type { ImportedAttachment, ImportedMemo } from "../importItem"
import { getBaseName, getFileType } from "../sourceFiles"

type LinkedContent = Pick<ImportedMemo, "content" | "attachments">

const LINK_PATTERN = new RegExp(
  [
    /!?\[\[([^[\]|#\n]+)(?:[|#][^[\]\n]*)?\]\]/,
    // The path's length is bounded, because a data URI of megabytes overflows the matcher's stack.
    /!?\[[^[\]\n]*\]\(<?((?:[^()<>"\n]|\([^()\n]*\)){1,4096})>?(?: ?"[^"\n]*")?\)/,
    /<img [^<>]*?src="([^"]+)"[^<>]*>/,
  ]
    .map(pattern => pattern.source)
    .join("|"),
  "g",
)
/** A path with a file extension and without a URL scheme. */
const LOCAL_FILE_PATTERN = /^(?![a-z][a-z\d+.-]*:|\/\/).*\.\w{2,5}$/i

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link)
  } catch {
    // A literal percent sign, as in "100%.png".
    return link
  }
}

function resolveAttachment(path: string, context: NoteContext): ImportedAttachment {
  return {
    uri: context.findLinkedFile(context.file.path, path)?.uri ?? null,
    fileName: getBaseName(path),
  }
}

/** Attaches the local files that `body` links to. An embed gives way to its caption, if it has one. */
export function extractLinkedFiles(body: string, context: NoteContext): LinkedContent {
  const attachmentsByPath = new Map<string, ImportedAttachment>()
  const content = body.replace(
    LINK_PATTERN,
    (link, wikiPath?: string, markdownPath?: string, htmlPath?: string) => {
      const path = decodeLink(wikiPath ?? markdownPath ?? htmlPath ?? "").trim()
      if (!LOCAL_FILE_PATTERN.test(path) || getFileType(path)) return link
      const attachment = resolveAttachment(path, context)
      const isEmbed = !link.startsWith("[")
      if (attachment.uri || isEmbed) attachmentsByPath.set(attachment.uri ?? path, attachment)
      if (!attachment.uri || !isEmbed) return link
      const caption = markdownPath ? link.slice("![".length, link.indexOf("]")) : ""
      return caption === attachment.fileName ? "" : caption
    },
  )
  return {
    content: content.replace(/^\s*\n/, "").trimEnd(),
    attachments: [...attachmentsByPath.values()],
  }
}

/** Reverses Sheaf's export, which appends a blank line and then a line for each of `paths`. */
export function extractExportedFiles(
  body: string,
  paths: string[],
  context: NoteContext,
): LinkedContent {
  const blockIndex = body.lastIndexOf("\n\n")
  const blockLines = body.slice(blockIndex).trim().split("\n")
  const hasLinkBlock = blockLines.every(line => paths.some(path => line.endsWith(`](${path})`)))
  return {
    content: hasLinkBlock ? body.slice(0, blockIndex) : body,
    attachments: paths.map(path => resolveAttachment(path, context)),
  }
}
