const TIME_SLICE_MS = 50

/** What a long, cancellable operation receives from the screen that runs it. */
export interface JobContext<Progress = number> {
  signal: AbortSignal
  reportProgress: (progress: Progress) => void
}

let lastYieldTime = 0

/**
 * Lets touches and rendering run once per time slice, and throws if `signal` is aborted.
 * It is cheap enough to call for every item.
 */
export async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  if (performance.now() - lastYieldTime >= TIME_SLICE_MS) {
    await new Promise(resolve => setTimeout(resolve, 0))
    lastYieldTime = performance.now()
  }
  signal.throwIfAborted()
}
