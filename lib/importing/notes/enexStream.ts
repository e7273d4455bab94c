import { fromBase64 } from "@exodus/bytes/base64.js"
import { Parser } from "htmlparser2"

/** The text of each element, by element name. A name can repeat, as "tag" does. */
export type EnexFields = Partial<Record<string, string[]>>

export interface EnexResource {
  uri: string
  fields: EnexFields
  isDamaged: boolean
  /** Base64 text that has not been decoded yet. */
  pendingText: string
}

export interface EnexNote {
  fields: EnexFields
  resources: EnexResource[]
  tasks: EnexFields[]
}

interface EnexOutput {
  /** Bytes to append to resource files before `notes` are used. */
  writes: { uri: string; bytes: Uint8Array }[]
  notes: EnexNote[]
}

interface EnexStream {
  parseChunk: (text: string) => EnexOutput
  /** False until the end tag of the export, which a truncated file lacks. */
  isComplete: () => boolean
}

const BASE64_GROUP_LENGTH = 4

function createFields(): EnexFields {
  return Object.create(null) as EnexFields
}

/** Parses ENEX piece by piece, holding one note's text and one chunk of a resource at a time. */
export function createEnexStream(createResourceUri: () => string): EnexStream {
  let output: EnexOutput = { writes: [], notes: [] }
  let note: EnexNote = { fields: createFields(), resources: [], tasks: [] }
  let fields = note.fields
  let streamedResource: EnexResource | undefined
  let elementText = ""
  let isInContent = false
  let isComplete = false

  function decodePendingText(resource: EnexResource, isFinal: boolean): void {
    const text = resource.pendingText.replace(/\s+/g, "")
    const length = text.length - (isFinal ? 0 : text.length % BASE64_GROUP_LENGTH)
    resource.pendingText = text.slice(length)
    try {
      output.writes.push({ uri: resource.uri, bytes: fromBase64(text.slice(0, length)) })
    } catch {
      resource.isDamaged = true
    }
  }

  function handleOpenTag(name: string): void {
    // Some converters embed the note's markup directly instead of as CDATA.
    elementText = isInContent ? `${elementText}<${name}>` : ""
    if (isInContent) return
    if (name === "note" || name === "resource" || name === "task") fields = createFields()

    if (name === "note") note = { fields, resources: [], tasks: [] }
    else if (name === "task") note.tasks.push(fields)
    else if (name === "content") isInContent = true
    else if (name === "data") streamedResource = note.resources.at(-1)
    else if (name === "resource") {
      note.resources.push({ uri: createResourceUri(), fields, isDamaged: false, pendingText: "" })
    }
  }

  function handleText(text: string): void {
    if (streamedResource) streamedResource.pendingText += text
    else elementText += text
  }

  function handleCloseTag(name: string): void {
    if (isInContent && name !== "content") {
      elementText += `</${name}>`
      return
    }
    fields[name] ??= []
    fields[name].push(elementText.trim())
    if (streamedResource) decodePendingText(streamedResource, true)
    streamedResource = undefined
    elementText = ""
    isInContent = false

    if (name === "resource" || name === "task") fields = note.fields
    else if (name === "note") output.notes.push(note)
    else if (name === "en-export") isComplete = true
  }

  const handlers = { onopentagname: handleOpenTag, ontext: handleText, onclosetag: handleCloseTag }
  // The parser is never ended, because that would close a truncated note as if it were whole.
  const parser = new Parser(handlers, { xmlMode: true })

  return {
    parseChunk: text => {
      output = { writes: [], notes: [] }
      parser.write(text)
      if (streamedResource) decodePendingText(streamedResource, false)
      return output
    },
    isComplete: () => isComplete,
  }
}
