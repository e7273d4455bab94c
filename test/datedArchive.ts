import { TextReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js"

/** Builds a ZIP file with a trailing comment, and a text file for each path of `localTimes`. */
export async function buildDatedArchive(
  localTimes: Record<string, string>,
  { zip64 = false } = {},
) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { zip64, useWebWorkers: false })
  for (const [path, localTime] of Object.entries(localTimes)) {
    await writer.add(path, new TextReader("Text"), { lastModDate: new Date(localTime) })
  }
  return writer.close(new TextEncoder().encode("A comment"))
}
