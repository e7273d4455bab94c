// The process that is killed. It reports through synchronous writes, so that none is lost.
import { readFileSync, writeSync } from "node:fs"
import { flushCompileCache } from "node:module"

import { createCrashServices } from "./crashServices"
import type { KillPlan } from "./killPlan"
import { runWorkload } from "./workload"

const rootDirectory = process.argv[2]!
const plan = JSON.parse(readFileSync(0, "utf8")) as KillPlan
let remainingKillPointCount = Infinity

function killProcess() {
  process.kill(process.pid, "SIGKILL")
}

function handleKillPoint() {
  if (remainingKillPointCount-- !== 0) return
  if (plan.isSynchronous) killProcess()
  else writeSync(1, "kill\n")
}

// Node would write the cache at exit, which this process never reaches.
flushCompileCache()
const { services } = createCrashServices(rootDirectory, handleKillPoint)
void runWorkload(services, plan.steps.slice(plan.firstStepIndex), {
  onStepStart: index => {
    if (plan.firstStepIndex + index === plan.stepIndex)
      remainingKillPointCount = plan.killPointIndex
  },
  onAcknowledge: () => writeSync(1, "acknowledged\n"),
}).then(killProcess)
