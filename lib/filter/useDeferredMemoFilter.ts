import { createRequiredContext } from "@/lib/react/createRequiredContext"

import type { MemoFilter } from "./memoFilter"

/**
 * The shared filter for a screen's results, which are slow to render again. It follows a change
 * one frame later, and on a covered screen only once that is visible.
 */
export const [DeferredFilterContext, useDeferredMemoFilter] =
  createRequiredContext<MemoFilter>("DeferredFilterContext")
