import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import type { Database } from "./database"
import { useDatabase } from "./databaseContext"

export type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>

interface DatabaseMutationOptions {
  /** Set when a form shows `error` beside its field. Any other failure becomes a toast. */
  hasInlineError?: boolean
}

export function useDatabaseMutation<Input, Result>(
  writeData: (database: Database, input: Input) => Promise<Result>,
  options: DatabaseMutationOptions = {},
): Mutation<Input, Result> {
  const database = useDatabase()
  return useMutation({
    mutationFn: (input: Input) => writeData(database, input),
    meta: { hasInlineError: options.hasInlineError },
  })
}
