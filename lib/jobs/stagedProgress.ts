import type { JobContext } from "./job"

export interface StagedProgress<Stage> {
  stage: Stage
  /** Of the whole job, from 0 to 1. */
  fraction: number
}

/**
 * Reports the start of `stage` and returns its context, whose progress from 0 to 1 fills an equal
 * share of the whole. Only an advance of a whole percent is passed on.
 */
export function startStage<Stage>(
  job: JobContext<StagedProgress<Stage>>,
  stages: readonly Stage[],
  stage: Stage,
): JobContext {
  let reportedPercentage = -1

  function reportProgress(stageFraction: number): void {
    const percentage = Math.floor(((stages.indexOf(stage) + stageFraction) / stages.length) * 100)
    if (percentage > reportedPercentage) {
      reportedPercentage = percentage
      job.reportProgress({ stage, fraction: percentage / 100 })
    }
  }

  job.signal.throwIfAborted()
  reportProgress(0)
  return { signal: job.signal, reportProgress }
}
