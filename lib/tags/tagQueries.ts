import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { useDatabase } from "@/lib/database/databaseContext"
import { createDatabaseQueryKey } from "@/lib/database/queryKeys"
import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"

import {
  countMemosPerTag,
  countTagLinks,
  setTagLinks,
  type MemoCountsByTagId,
  type SetTagLinksInput,
} from "./memoTagRepository"
import {
  createTag,
  deleteTag,
  ensureTagPath,
  listTags,
  moveTag,
  renameTag,
  type CreateTagInput,
  type MoveTagInput,
  type RenameTagInput,
} from "./tagRepository"
import { buildTagTree, type Tag, type TagTree } from "./tagTree"

// Every list row reads the tree, so it is built once for each version of the rows.
const treesByTagList = new WeakMap<Tag[], TagTree>()

function selectTagTree(tags: Tag[]): TagTree {
  const tree = treesByTagList.get(tags) ?? buildTagTree(tags)
  treesByTagList.set(tags, tree)
  return tree
}

/** Stays current on a covered screen too, because the shared filter always depends on it. */
export function useTagTree(): UseQueryResult<TagTree> {
  const database = useDatabase()
  return useQuery({
    queryKey: createDatabaseQueryKey(["tags"]),
    queryFn: () => listTags(database),
    select: selectTagTree,
  })
}

export function useMemoCountsPerTag(): UseQueryResult<MemoCountsByTagId> {
  return useDatabaseQuery(["memoCountsPerTag"], countMemosPerTag)
}

export function useTagLinkCounts(memoKeys: number[]): UseQueryResult<MemoCountsByTagId> {
  return useDatabaseQuery(["tagLinkCounts", memoKeys], database =>
    countTagLinks(database, memoKeys),
  )
}

export function useSetTagLinks(): Mutation<SetTagLinksInput, number[]> {
  return useDatabaseMutation(setTagLinks)
}

export function useCreateTag(): Mutation<CreateTagInput, Tag> {
  return useDatabaseMutation(createTag, { hasInlineError: true })
}

export function useEnsureTagPath(): Mutation<string[], Tag> {
  return useDatabaseMutation(ensureTagPath, { hasInlineError: true })
}

export function useRenameTag(): Mutation<RenameTagInput> {
  return useDatabaseMutation(renameTag, { hasInlineError: true })
}

export function useMoveTag(): Mutation<MoveTagInput> {
  return useDatabaseMutation(moveTag, { hasInlineError: true })
}

export function useDeleteTag(): Mutation<string> {
  return useDatabaseMutation(deleteTag)
}
