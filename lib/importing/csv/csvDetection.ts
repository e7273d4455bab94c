import { legacyHookDecode } from "@exodus/bytes/encoding.js"

import type { FileStore } from "@/lib/services/fileServices"

import { isTransactionTable } from "./csvTable"
import { getBaseName, getFileType, type SourceFile } from "../sourceFiles"

const SAMPLE_BYTE_COUNT = 20_000
/** Excel's "Unicode Text" and some banks use .txt, and a cloud drive may drop the extension. */
const AMBIGUOUS_NAME_PATTERN = /\.txt$|^[^.]+$/i

export async function isCsvFile(fileStore: FileStore, { path, uri }: SourceFile): Promise<boolean> {
  if (!AMBIGUOUS_NAME_PATTERN.test(getBaseName(path))) return getFileType(path) === "csv"
  return isTransactionTable(legacyHookDecode(await fileStore.readBytes(uri, 0, SAMPLE_BYTE_COUNT)))
}
