import type { Database } from "@/lib/database/database"
import { startApp } from "@/lib/workflows/startApp"

import type { CrashServices } from "./crashServices"
import type { OperationInput } from "./operationContext"
import { OPERATIONS, type OperationName } from "./operations"

export interface Step extends OperationInput {
  /** Every workload begins with "startApp", which creates the database. */
  name: OperationName | "startApp"
  isoTime: string
}

export async function runStep(database: Database, services: CrashServices, step: Step) {
  services.clock.setTime(step.isoTime)
  if (step.name !== "startApp") await OPERATIONS[step.name]({ ...step, database, services })
}

interface WorkloadListeners {
  onStepStart: (index: number) => void
  /** Runs when a step has returned, which is when the app reports it as done. */
  onAcknowledge: (database: Database) => unknown
}

export async function runWorkload(
  services: CrashServices,
  steps: Step[],
  { onStepStart, onAcknowledge }: WorkloadListeners,
) {
  let database: Database | undefined
  for (const [index, step] of steps.entries()) {
    onStepStart(index)
    database ??= (await startApp(services)).database
    await runStep(database, services, step)
    await onAcknowledge(database)
  }
}
