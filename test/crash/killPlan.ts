import { hash } from "node:crypto"
import { cpSync } from "node:fs"

import { sql } from "drizzle-orm"

import { createCrashServices } from "./crashServices"
import { readLibraryState, type LibraryState } from "./libraryState"
import { OPERATIONS, SEARCH_WORDS, type OperationName } from "./operations"
import { runWorkload, type Step } from "./workload"

/** Gives the later steps memos, tags and a backup, and gives the restore something to add. */
const INITIAL_STEP_NAMES: Step["name"][] = [
  "startApp",
  "createMemo",
  "attachFromLibrary",
  "importNotes",
  "backUpLibrary",
  "deleteMemos",
]
const MAX_TEXT_REPEAT_COUNT = 100

export interface KillPlan {
  steps: Step[]
  /** The process starts here, on a copy of the reference run's storage. */
  firstStepIndex: number
  stepIndex: number
  /** Counts SQL statements and file changes from the start of step `stepIndex`. */
  killPointIndex: number
  /**
   * If true, the process kills itself at the kill point, which is reproducible. Otherwise it runs
   * on until the parent's signal arrives, which can be inside SQLite.
   */
  isSynchronous: boolean
}

/** A workload, and its state after each step of an uninterrupted run. */
export interface ReferenceRun {
  steps: Step[]
  states: LibraryState[]
  killPointCounts: number[]
  snapshotDirectories: string[]
}

/** Returns a pseudorandom integer below `limit` that depends only on `keys`. */
function deriveInteger(limit: number, ...keys: (string | number)[]) {
  return hash("sha256", keys.join(), "buffer").readUint32BE() % limit
}

function generateSteps(seed: string): Step[] {
  const getSortKey = (name: string) => deriveInteger(2 ** 32, seed, name)
  const shuffledNames = (Object.keys(OPERATIONS) as OperationName[])
    .filter(name => name !== "backUpLibrary")
    .sort((left, right) => getSortKey(left) - getSortKey(right))

  return [...INITIAL_STEP_NAMES, ...shuffledNames].map((name, index) => {
    const words = SEARCH_WORDS.filter(word => deriveInteger(2, seed, index, word) === 0)
    const repeatCount = 1 + deriveInteger(MAX_TEXT_REPEAT_COUNT, seed, index, "repeatCount")
    return {
      name,
      isoTime: new Date(Date.UTC(2027, 3, 14, 9, index)).toISOString(),
      label: `step${index}`,
      text: `${words.join(" ")} ${index}.\n`.repeat(repeatCount),
      targetIndex: deriveInteger(1000, seed, index, "targetIndex"),
    }
  })
}

export async function recordReferenceRun(rootDirectory: string, seed: string) {
  const steps = generateSteps(seed)
  const run: ReferenceRun = { steps, states: [], killPointCounts: [], snapshotDirectories: [] }
  let killPointCount = 0
  const { services, closeConnection } = createCrashServices(rootDirectory, () => killPointCount++)
  await runWorkload(services, steps, {
    onStepStart: () => (killPointCount = 0),
    onAcknowledge: async database => {
      run.killPointCounts.push(killPointCount)
      run.states.push(await readLibraryState(database, services.fileStore))
      const snapshotDirectory = `${rootDirectory}-${run.states.length}`
      await database.run(sql`pragma wal_checkpoint(truncate)`)
      cpSync(rootDirectory, snapshotDirectory, { recursive: true })
      run.snapshotDirectories.push(snapshotDirectory)
    },
  })
  await closeConnection()
  return run
}

export function createKillPlan({ steps, killPointCounts }: ReferenceRun, seed: string): KillPlan {
  // The square root favors long steps, and still leaves kills for the short ones.
  const weightedIndexes = killPointCounts.flatMap((count, index) =>
    Array.from({ length: Math.sqrt(count) }, () => index),
  )
  const stepIndex = weightedIndexes[deriveInteger(weightedIndexes.length, seed, "stepIndex")]!
  return {
    steps,
    // One step earlier, so that the killed process has acknowledged a write of its own.
    firstStepIndex: Math.max(0, stepIndex - 1),
    stepIndex,
    killPointIndex: deriveInteger(killPointCounts[stepIndex]!, seed, "killPointIndex"),
    isSynchronous: deriveInteger(2, seed, "isSynchronous") === 0,
  }
}
