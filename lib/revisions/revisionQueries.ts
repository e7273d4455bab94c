import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import { useDraftRegistry } from "@/lib/drafts/useMemoDraft"

import { restoreContent } from "./restoreContent"
import { listRevisions, type Revision, type RevisionInput } from "./revisionRepository"

export function useRevisions(memoKey: number): UseQueryResult<Revision[]> {
  return useDatabaseQuery(["revisions", memoKey], database => listRevisions(database, memoKey))
}

export function useRestoreContent(): Mutation<RevisionInput, string> {
  const registry = useDraftRegistry()
  return useDatabaseMutation((database, input: RevisionInput) =>
    restoreContent(database, registry, input),
  )
}
