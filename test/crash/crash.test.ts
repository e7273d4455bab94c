import { expect, it } from "vitest"

import { runKills } from "./crashTest"

const KILL_COUNT = 12

it("keeps every acknowledged write after a SIGKILL", { timeout: 180_000 }, async () => {
  const results = await runKills({ killCount: KILL_COUNT, seed: 2 })

  expect(results).toHaveLength(KILL_COUNT)
  expect(results.filter(result => result.failure !== null)).toEqual([])
})
