import type { ReactNode } from "react"

import { QueryErrorState } from "./QueryErrorState"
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
  if (query.data !== undefined) return children(query.data)
  if (!query.error) return <Skeleton shape={skeletonShape} />
  return <QueryErrorState query={query} />
}
