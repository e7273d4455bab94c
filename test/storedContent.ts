import { waitFor } from "@testing-library/react-native"
import { expect } from "vitest"

import type { Database } from "@/lib/database/database"
import { getMemoText } from "@/lib/memos/memoRepository"

const FIRST_MEMO_KEY = 1

/** Waits until the first memo that the test inserted has `expectedContent` in the database. */
export async function expectStoredContent(database: Database, expectedContent: string) {
  await waitFor(async () =>
    expect((await getMemoText(database, FIRST_MEMO_KEY)).content).toBe(expectedContent),
  )
}
