// A native call cannot be stopped, so these functions only stop waiting for it.
import { ValidationError, type ErrorCode } from "@/lib/errors/validationError"

const TICK_MS = 1000

/** Releases what a call delivers after its caller has stopped waiting, such as a file. */
type ReleaseResult<Result> = (lateResult: Result) => unknown

export interface TimeoutOptions<Result> {
  timeoutMs: number
  code?: ErrorCode
  signal?: AbortSignal
  releaseResult?: ReleaseResult<Result>
}

/** Settles like `call`, unless `signal` is aborted first. */
export async function withAbortSignal<Result>(
  call: Promise<Result>,
  signal: AbortSignal | undefined,
  releaseResult?: ReleaseResult<Result>,
): Promise<Result> {
  const interruption = Promise.withResolvers<never>()
  const handleAbort = (): void => interruption.reject(signal?.reason)
  signal?.addEventListener("abort", handleAbort)
  try {
    signal?.throwIfAborted()
    return await Promise.race([call, interruption.promise])
  } catch (error) {
    call.then(releaseResult).catch(() => undefined)
    throw error
  } finally {
    signal?.removeEventListener("abort", handleAbort)
  }
}

/** Settles like `call`, or rejects with `code` once the app has run for `timeoutMs`. */
export async function withTimeout<Result>(
  call: Promise<Result>,
  { timeoutMs, code = "deviceTimeout", signal, releaseResult }: TimeoutOptions<Result>,
): Promise<Result> {
  const controller = new AbortController()
  let elapsedMs = 0
  // Ticks leave out time spent suspended. A single timer would fire as soon as the app resumes.
  const timer = setInterval(() => {
    elapsedMs += TICK_MS
    if (elapsedMs < timeoutMs) return
    controller.abort(new ValidationError(code, `the call exceeded timeoutMs ${timeoutMs}`))
  }, TICK_MS)
  try {
    const cancellableCall = withAbortSignal(call, signal, releaseResult)
    return await withAbortSignal(cancellableCall, controller.signal, releaseResult)
  } finally {
    clearInterval(timer)
  }
}
