import { readFileSync } from "node:fs"
import path from "node:path"

import { z } from "zod"

import { checkImport } from "./checkImport"
import { checkReceipts } from "./checkReceipts"
import { setTimeZone } from "../timeZone"

const rowsSchema = z.array(z.looseObject({ path: z.string() })).default([])
const expectationsSchema = z.object({ imports: rowsSchema, csv: rowsSchema, receipts: rowsSchema })

async function checkDirectory(directory: string) {
  const expectationsText = readFileSync(path.join(directory, "expected.json"), "utf8")
  const { imports, csv, receipts } = expectationsSchema.parse(JSON.parse(expectationsText))
  const checks = [
    ...[...imports, ...csv].map(row => ({ row, checkRow: checkImport })),
    ...receipts.map(row => ({ row, checkRow: checkReceipts })),
  ]

  let failureCount = 0
  for (const { row, checkRow } of checks) {
    const runCheck = async () => checkRow(path.resolve(directory, row.path), row)
    const { isPassed, summary } = await runCheck().catch((error: unknown) => ({
      isPassed: false,
      summary: String(error),
    }))
    if (!isPassed) failureCount += 1
    console.log(`${isPassed ? "pass" : "FAIL"}  ${row.path}: ${summary}`)
  }
  console.log(`${checks.length - failureCount} passed, ${failureCount} failed`)
  process.exitCode = failureCount === 0 ? 0 : 1
}

const [directory] = process.argv.slice(2)
if (directory) {
  setTimeZone("UTC")
  void checkDirectory(directory)
} else {
  console.error("Usage: npm run test:samples -- DIRECTORY")
  process.exitCode = 2
}
