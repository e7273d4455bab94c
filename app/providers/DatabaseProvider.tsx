import { MutationCache, QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { useEffect, useState, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

import { useShowToast } from "@/components/ui/Toast"
import type { Database } from "@/lib/database/database"
import { DatabaseContext } from "@/lib/database/databaseContext"
import { invalidateDatabaseQueries } from "@/lib/database/queryKeys"
import { getErrorMessage } from "@/lib/errors/errorMessage"

function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    // The defaults pause work while the phone is offline, and retry as if for a server.
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError: (error, _input, _context, mutation) => {
        if (!mutation.meta?.hasInlineError) onMutationError(error)
      },
    }),
  })
}

export function DatabaseProvider({
  database,
  children,
}: PropsWithChildren<{ database: Database }>) {
  const { i18n } = useTranslation()
  const showToast = useShowToast()
  const [queryClient] = useState(() =>
    createQueryClient(error => showToast({ message: getErrorMessage(error, i18n.t) })),
  )

  useEffect(
    () => database.addCommitListener(() => void invalidateDatabaseQueries(queryClient)),
    [database, queryClient],
  )

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  )
}
