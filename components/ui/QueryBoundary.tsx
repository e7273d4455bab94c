import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/lib/errors/errorMessage"

import { ErrorState } from "./ErrorState"
import { Skeleton, type SkeletonShape } from "./Skeleton"

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown }
  skeletonShape?: SkeletonShape
  children: (data: Data) => ReactNode
}

/** Renders the loading state, the error state or the data of a query. */
export function QueryBoundary<Data>({
  query,
  skeletonShape,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation()
  if (query.data !== undefined) return children(query.data)
  if (!query.error) return <Skeleton shape={skeletonShape} />
  return (
    <ErrorState
      title={t("common.loadFailed")}
      message={getErrorMessage(query.error, t)}
      onRetry={() => query.refetch()}
    />
  )
}
