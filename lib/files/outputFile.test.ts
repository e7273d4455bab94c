import { expect, it, vi } from "vitest"

import { saveVerifiedFile } from "./outputFile"

it("starts no copy for a job that is already cancelled", async () => {
  const saveFile = vi.fn()

  await expect(
    saveVerifiedFile({ saveFile }, "file:///backup.zip", AbortSignal.abort()),
  ).rejects.toMatchObject({ name: "AbortError" })
  expect(saveFile).not.toHaveBeenCalled()
})
