/** Returns the HTML that the printer stand-in wrote to `uri`, or null if the file is a real PDF. */
export async function readPrintedHtml(uri: string): Promise<string | null> {
  const text = await (await fetch(uri)).text()
  return text.startsWith("<!doctype html>") ? text : null
}
