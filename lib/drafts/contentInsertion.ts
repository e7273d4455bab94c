import type { MemoDraft } from "./memoDraft"

/** Whitespace, and the Thai, Japanese and Chinese characters, which take no space beside them. */
const UNSPACED_CHARACTERS = String.raw`\s\u0e00-\u0e7f\u3000-\u9fff\uff00-\uffef`
const UNSPACED_END_PATTERN = new RegExp(`[${UNSPACED_CHARACTERS}([“¿¡]$`)
const UNSPACED_START_PATTERN = new RegExp(`^[${UNSPACED_CHARACTERS}.,;:!?)\\]”…]`)

function joinWords(left: string, right: string): string {
  const needsSpace =
    left !== "" &&
    right !== "" &&
    !UNSPACED_END_PATTERN.test(left.slice(-1)) &&
    !UNSPACED_START_PATTERN.test(right)
  return needsSpace ? `${left} ${right}` : left + right
}

function joinParagraphs(content: string, paragraph: string): string {
  if (content === "" || content.endsWith("\n\n")) return content + paragraph
  return content + (content.endsWith("\n") ? "\n" : "\n\n") + paragraph
}

/** Adds `paragraph` to the end of Content, and leaves the cursor where it is. */
export function appendParagraph(draft: MemoDraft, paragraph: string): void {
  const content = joinParagraphs(draft.getText().content, paragraph)
  draft.updateText({ content }, draft.getCursorIndex())
}

/** Inserts `text` and moves the cursor behind it. Without a cursor, it starts a last paragraph. */
export function insertAtCursor(draft: MemoDraft, text: string): void {
  const { content } = draft.getText()
  const cursorIndex = draft.getCursorIndex()
  const prefix =
    cursorIndex === null
      ? joinParagraphs(content, text)
      : joinWords(content.slice(0, cursorIndex), text)
  const suffix = content.slice(cursorIndex ?? content.length)
  draft.updateText({ content: joinWords(prefix, suffix) }, prefix.length)
}
