import { spawn } from "node:child_process"
import { once } from "node:events"
import { cpSync } from "node:fs"
import { mkdtemp, rm } from "node:fs/promises"
import { availableParallelism, tmpdir } from "node:os"
import path from "node:path"

import { build } from "vite"

import { createCrashServices } from "./crashServices"
import { createKillPlan, recordReferenceRun, type KillPlan, type ReferenceRun } from "./killPlan"
import { verifyRecovery } from "./verifyRecovery"

const KILLS_PER_WORKLOAD = 50
const BUNDLE_FILE_NAME = "crashProcess.mjs"

export interface KillResult {
  killIndex: number
  /** "none" if the signal arrived after the last step. */
  stepName: string
  failure: string | null
}

interface CrashTestOptions {
  killCount: number
  seed: number
  onResult?: (result: KillResult) => void
}

/** Compiling TypeScript in every process would cost more than its workload. */
async function bundleProcess(outputDirectory: string) {
  await build({
    configFile: false,
    logLevel: "error",
    resolve: { alias: { "@": process.cwd() } },
    ssr: { noExternal: true },
    build: {
      ssr: "test/crash/crashProcess.ts",
      outDir: outputDirectory,
      rolldownOptions: {
        moduleTypes: { ".sql": "text" },
        output: { entryFileNames: BUNDLE_FILE_NAME, codeSplitting: false },
      },
    },
  })
}

/** Resolves to the number of steps that the process acknowledged before it was killed. */
async function runUntilKilled(bundleDirectory: string, rootDirectory: string, plan: KillPlan) {
  // The process is too short-lived to repay JIT compilation.
  const child = spawn(process.execPath, ["--jitless", BUNDLE_FILE_NAME, rootDirectory], {
    cwd: bundleDirectory,
    env: { ...process.env, NODE_COMPILE_CACHE: "compile-cache" },
  })
  let output = ""
  let errorOutput = ""
  child.stdin.end(JSON.stringify(plan))
  child.stderr.on("data", chunk => (errorOutput += String(chunk)))
  child.stdout.on("data", chunk => {
    output += String(chunk)
    if (output.includes("kill\n")) child.kill("SIGKILL")
  })
  await once(child, "close")
  if (child.signalCode !== "SIGKILL") {
    throw new Error(`the process ended with exitCode ${child.exitCode}: ${errorOutput}`)
  }
  return output.split("\n").filter(line => line === "acknowledged").length
}

export async function runKills({ killCount, seed, onResult }: CrashTestOptions) {
  const directory = await mkdtemp(path.join(tmpdir(), "sheaf-crash-"))
  const referenceRuns: Promise<ReferenceRun>[] = []

  async function runKill(killIndex: number): Promise<KillResult> {
    const workloadIndex = Math.floor(killIndex / KILLS_PER_WORKLOAD)
    const reference = await (referenceRuns[workloadIndex] ??= recordReferenceRun(
      path.join(directory, `reference-${workloadIndex}`),
      `${seed}/${workloadIndex}`,
    ))
    const rootDirectory = path.join(directory, `kill-${killIndex}`)
    const plan = createKillPlan(reference, `${seed}/${killIndex}`)
    const snapshotDirectory = reference.snapshotDirectories[plan.firstStepIndex - 1]
    if (snapshotDirectory) cpSync(snapshotDirectory, rootDirectory, { recursive: true })
    const acknowledgedCount =
      plan.firstStepIndex + (await runUntilKilled(directory, rootDirectory, plan))

    const { services, closeConnection } = createCrashServices(rootDirectory)
    const failure = await verifyRecovery(services, reference, acknowledgedCount).then(
      () => null,
      String,
    )
    await closeConnection()
    await rm(rootDirectory, { recursive: true })
    return { killIndex, stepName: plan.steps[acknowledgedCount]?.name ?? "none", failure }
  }

  try {
    await bundleProcess(directory)
    const results: KillResult[] = []
    let nextKillIndex = 0
    const workers = Array.from({ length: availableParallelism() }, async () => {
      while (nextKillIndex < killCount) {
        const result = await runKill(nextKillIndex++)
        results.push(result)
        onResult?.(result)
      }
    })
    await Promise.all(workers)
    return results
  } finally {
    await rm(directory, { recursive: true, force: true })
  }
}
