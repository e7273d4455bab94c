import { legacyHookDecode } from "@exodus/bytes/encoding.js"
import { detect as detectEncoding } from "chardet"

import { proposeMapping, type CsvMapping } from "./csvMapping"
import { parseCsvTable, type CsvTable } from "./csvTable"
import type { TextEncoding } from "../textEncodings"

/** Without a JIT, detecting the encoding takes about ten seconds a megabyte. */
const ENCODING_SAMPLE_BYTE_COUNT = 64_000

export interface ParsedCsv {
  table: CsvTable
  mapping: CsvMapping
}

export interface ProposedCsv extends ParsedCsv {
  /** The mapping before the user's corrections. */
  proposal: CsvMapping
}

/** Includes the first byte outside ASCII, which is where encodings start to differ. */
function takeEncodingSample(bytes: Uint8Array): Uint8Array {
  const endIndex = bytes.findIndex(byte => byte > 0x7f) + ENCODING_SAMPLE_BYTE_COUNT
  return bytes.subarray(0, endIndex).subarray(-ENCODING_SAMPLE_BYTE_COUNT)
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
