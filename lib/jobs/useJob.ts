import { useMutation } from "@tanstack/react-query"
import { useEffect, useState } from "react"

import type { JobContext } from "./job"

interface JobOptions<Result> {
  onSuccess?: (result: Result) => void
  /** Set when the screen shows `error` itself. Otherwise a failure becomes a toast. */
  hasInlineError?: boolean
}

export interface Job<Input, Progress = number> {
  isRunning: boolean
  isCancelling: boolean
  /** Null until the job first reports. */
  progress: Progress | null
  /** A cancellation is not an error. */
  error: Error | null
  startJob: (input: Input) => void
  cancelJob: () => void
  clearError: () => void
}

/** Runs `work` with progress and cancellation. Unmounting cancels it. */
export function useJob<Input, Result, Progress = number>(
  work: (input: Input, context: JobContext<Progress>) => Promise<Result>,
  { onSuccess, hasInlineError }: JobOptions<Result> = {},
): Job<Input, Progress> {
  const [controller, setController] = useState<AbortController | null>(null)
  const [isCancelling, setIsCancelling] = useState(false)
  const [progress, setProgress] = useState<Progress | null>(null)
  useEffect(() => () => controller?.abort(), [controller])

  const mutation = useMutation({
    mutationFn: async ({ input, signal }: { input: Input; signal: AbortSignal }) => {
      try {
        const result = await work(input, { signal, reportProgress: setProgress })
        onSuccess?.(result)
      } catch (error) {
        if (!signal.aborted) throw error
      }
    },
    meta: { hasInlineError },
    // The input may hold a password.
    gcTime: 0,
  })

  return {
    isRunning: mutation.isPending,
    isCancelling,
    progress,
    error: mutation.error,
    startJob: input => {
      if (mutation.isPending) return
      const nextController = new AbortController()
      setController(nextController)
      setIsCancelling(false)
      setProgress(null)
      mutation.mutate({ input, signal: nextController.signal })
    },
    cancelJob: () => {
      controller?.abort()
      setIsCancelling(true)
    },
    clearError: mutation.reset,
  }
}
