import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query"

import type { Mutation } from "@/lib/database/useDatabaseMutation"
import { ValidationError } from "@/lib/errors/validationError"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { useServices } from "@/lib/services/servicesContext"
import type { SpeechAvailability } from "@/lib/services/transcriber"

const AVAILABILITY_QUERY_KEY = ["speechAvailability"]
const POLL_INTERVAL_MS = 3000

export type SpeechStatus = SpeechAvailability | "checking" | "checkFailed"

/** Set `isPolling` during a model download, whose end the system does not report. */
export function useSpeechStatus(isPolling = false): SpeechStatus {
  const { transcriber } = useServices()
  const query = useQuery({
    queryKey: AVAILABILITY_QUERY_KEY,
    queryFn: () => transcriber.getAvailability(),
    staleTime: 0,
    refetchInterval: ({ state }) => isPolling && state.data === "modelMissing" && POLL_INTERVAL_MS,
  })
  // Permissions and models change in the system's settings.
  useAppStateChange(status => {
    if (status === "active") void query.refetch({ cancelRefetch: false })
  })
  return query.data ?? (query.isError ? "checkFailed" : "checking")
}

export function useRefreshSpeechStatus(): () => Promise<void> {
  const queryClient = useQueryClient()
  return () => queryClient.invalidateQueries({ queryKey: AVAILABILITY_QUERY_KEY })
}

export function useDownloadSpeechModel(): Mutation<void> {
  const { transcriber } = useServices()
  return useMutation({
    mutationFn: () =>
      transcriber.downloadModel().catch((error: unknown) => {
        throw new ValidationError("speechDownloadFailed", `downloadModel failed: ${String(error)}`)
      }),
    onSuccess: useRefreshSpeechStatus(),
  })
}
