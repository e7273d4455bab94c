import { legacyHookDecode } from "@exodus/bytes/encoding.js"
import { detect as detectEncoding } from "chardet"

import { proposeMapping, type CsvMapping } from "./csvMapping"
import { parseCsvTable, type CsvTable } from "./csvTable"
import type { TextEncoding } from "../textEncodings"

/** Without a JIT, detecting the encoding takes about ten seconds a megabyte. */
const ENCODING_SAMPLE_BYTE_COUNT = 8000
/** chardet is certain of UTF-8 only from the fourth character outside ASCII. */
const ENCODING_SAMPLE_COPY_COUNT = 4
const MAX_ASCII_BYTE = 0x7f

export interface ParsedCsv {
  table: CsvTable
  mapping: CsvMapping
}

export interface ProposedCsv extends ParsedCsv {
  /** The mapping before the user's corrections. */
  proposal: CsvMapping
}

/** Takes whole characters around the first one outside ASCII, where encodings start to differ. */
function takeEncodingSample(bytes: Uint8Array): Uint8Array {
  const center = bytes.findIndex(byte => byte > MAX_ASCII_BYTE)
  const tail = bytes.subarray(Math.max(0, center - ENCODING_SAMPLE_BYTE_COUNT / 2))
  const end = tail.findIndex(
    (byte, index) => index >= ENCODING_SAMPLE_BYTE_COUNT && byte <= MAX_ASCII_BYTE,
  )
  const sample = [...(end === -1 ? tail : tail.subarray(0, end + 1))]
  return Uint8Array.from(Array.from({ length: ENCODING_SAMPLE_COPY_COUNT }, () => sample).flat())
}

/** Reads the table in `bytes` and proposes its mapping. Without `encoding`, it is detected. */
export function parseCsvFile(
  bytes: Uint8Array,
  currency: string,
  encoding?: TextEncoding,
): ProposedCsv {
  const text = legacyHookDecode(
    bytes,
    encoding ?? detectEncoding(takeEncodingSample(bytes)) ?? "utf-8",
  )
  const table = parseCsvTable(text)
  const proposal = proposeMapping(table, currency)
  return { table, proposal, mapping: proposal }
}

function listChanges<Value>(
  before: Record<string, Value>,
  after: Record<string, Value>,
): [string, Value][] {
  return Object.entries(after).filter(([key, value]) => value !== before[key])
}

/** Repeats the user's corrections on `nextProposal`, which is for the file in another encoding. */
export function reapplyCorrections(
  { proposal, mapping }: ProposedCsv,
  nextProposal: CsvMapping,
): CsvMapping {
  const roleChanges = listChanges(proposal.roles, mapping.roles).map(
    ([role, column]) => [role, column && nextProposal.columns[column.index]] as const,
  )
  return {
    ...nextProposal,
    ...Object.fromEntries(listChanges<unknown>({ ...proposal }, { ...mapping })),
    roles: { ...nextProposal.roles, ...Object.fromEntries(roleChanges) },
  }
}
