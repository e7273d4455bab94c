import { expect, it } from "vitest"

import { runKills } from "./runKills"

const KILL_COUNT = 12

it("keeps every acknowledged write after a SIGKILL", { timeout: 180_000 }, async () => {
  const results = await runKills({ killCount: KILL_COUNT, seed: 2 })

  // A signal that arrives after the last step proves nothing.
  const interruptions = results.filter(result => result.stepName !== "none")
  expect(interruptions.length).toBeGreaterThan(KILL_COUNT / 2)
  expect(results.filter(result => result.failure !== null)).toEqual([])
})
