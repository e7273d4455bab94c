import { useEffect, useState, useSyncExternalStore } from "react"

import { createRequiredContext } from "@/lib/react/createRequiredContext"

import type { DraftRegistry } from "./draftRegistry"
import type { MemoDraft, SaveState } from "./memoDraft"

export const [DraftRegistryContext, useDraftRegistry] =
  createRequiredContext<DraftRegistry>("DraftRegistryContext")

/** Has the shape of a query result, so that `QueryBoundary` can render its states. */
interface MemoDraftResult {
  data: MemoDraft | undefined
  error: unknown
  refetch: () => void
}

/** Holds the memo's draft while the component is mounted, and saves it on release. */
export function useMemoDraft(memoKey: number): MemoDraftResult {
  const registry = useDraftRegistry()
  const [result, setResult] = useState<{ draft?: MemoDraft; error?: unknown }>({})
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    let isCurrent = true
    const pendingResult: Promise<typeof result> = registry.acquireDraft(memoKey).then(
      draft => ({ draft }),
      (error: unknown) => ({ error }),
    )
    void pendingResult.then(nextResult => isCurrent && setResult(nextResult))
    return () => {
      isCurrent = false
      setResult({})
      void pendingResult.then(({ draft }) => draft && registry.releaseDraft(memoKey))
    }
  }, [registry, memoKey, attemptCount])

  return {
    data: result.draft?.memoKey === memoKey ? result.draft : undefined,
    error: result.error,
    refetch: () => setAttemptCount(attemptCount + 1),
  }
}

export function useSaveState(draft: MemoDraft): SaveState {
  return useSyncExternalStore(draft.addListener, draft.getSaveState)
}
