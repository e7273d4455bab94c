import { useMutation } from "@tanstack/react-query"
import { useEffect, useId, useState } from "react"

import { useIsScreenFocused } from "@/lib/react/screenFocusContext"
import { useServices } from "@/lib/services/servicesContext"

import type { JobContext } from "./job"

interface JobOptions<Result> {
  onSuccess?: (result: Result) => void
  /** Set when the screen shows `error` itself. Otherwise a failure becomes a toast. */
  hasInlineError?: boolean
  /** Cancels the job when another screen covers this one. */
  cancelsOnBlur?: boolean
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
  { onSuccess, hasInlineError, cancelsOnBlur }: JobOptions<Result> = {},
): Job<Input, Progress> {
  const { wakeLock } = useServices()
  const jobId = useId()
  const [controller, setController] = useState<AbortController | null>(null)
  const [isCancelling, setIsCancelling] = useState(false)
  const [progress, setProgress] = useState<Progress | null>(null)
  useEffect(() => () => controller?.abort(), [controller])

  const isScreenFocused = useIsScreenFocused()
  useEffect(() => {
    if (cancelsOnBlur && !isScreenFocused) controller?.abort()
  }, [cancelsOnBlur, controller, isScreenFocused])

  const mutation = useMutation({
    mutationFn: async ({ input, signal }: { input: Input; signal: AbortSignal }) => {
      wakeLock.acquireLock(jobId)
      try {
        const result = await work(input, { signal, reportProgress: setProgress })
        onSuccess?.(result)
      } catch (error) {
        if (!signal.aborted) throw error
      } finally {
        wakeLock.releaseLock(jobId)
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
