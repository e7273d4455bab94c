/** Returns a job context that can be cancelled, also from its own progress listener. */
export function createTestJob<Progress>(
  onProgress?: (progress: Progress, cancelJob: () => void) => void,
) {
  const controller = new AbortController()
  const cancelJob = () => controller.abort()
  return {
    signal: controller.signal,
    reportProgress: (progress: Progress) => onProgress?.(progress, cancelJob),
    cancelJob,
  }
}
