import { legacyHookDecode } from "@exodus/bytes/encoding.js"
import { detect as detectEncoding } from "chardet"

import { proposeMapping, type CsvMapping } from "./csvMapping"
import { parseCsvTable, type CsvTable } from "./csvTable"
import type { TextEncoding } from "../textEncodings"

export interface ParsedCsv {
  table: CsvTable
  mapping: CsvMapping
}

/** Reads the table in `bytes` and proposes its mapping. Without `encoding`, it is detected. */
export function parseCsvFile(
  bytes: Uint8Array,
  currency: string,
  encoding?: TextEncoding,
): ParsedCsv {
  const text = legacyHookDecode(bytes, encoding ?? detectEncoding(bytes) ?? "utf-8")
  const table = parseCsvTable(text.replace(/\r\n?/g, "\n"))
  return { table, mapping: proposeMapping(table, currency) }
}
