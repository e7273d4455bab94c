// Usage: npm run test:crash -- [--kill-count N] [--seed S]
import { parseArgs } from "node:util"

import { runKills, type KillResult } from "./runKills"

const PROGRESS_INTERVAL = 50

const { values } = parseArgs({
  options: {
    "kill-count": { type: "string", default: "1000" },
    seed: { type: "string", default: "1" },
  },
})

function printProgress({ killIndex, stepName, failure }: KillResult) {
  if (failure !== null) console.error(`Kill ${killIndex + 1}, during ${stepName}: ${failure}`)
  if ((killIndex + 1) % PROGRESS_INTERVAL === 0) console.log(`${killIndex + 1} kills`)
}

function printSummary(results: KillResult[]) {
  const failedResults = results.filter(result => result.failure !== null)
  const rows = Array.from(
    Map.groupBy(results, result => result.stepName),
    ([interruptedStep, kills]) => ({ interruptedStep, killCount: kills.length }),
  )
  console.table(rows.sort((left, right) => right.killCount - left.killCount))
  console.log(`${results.length - failedResults.length} of ${results.length} kills recovered`)
  if (failedResults.length > 0 || results.length === 0) process.exitCode = 1
}

void runKills({
  killCount: Number(values["kill-count"]),
  seed: Number(values.seed),
  onResult: printProgress,
}).then(printSummary)
