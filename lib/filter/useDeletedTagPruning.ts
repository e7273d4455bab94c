import { useSetAtom } from "jotai"
import { useEffect } from "react"

import { useTagTree } from "@/lib/tags/tagQueries"

import { memoFilterAtom } from "./filterState"

/** Removes deleted and merged tags from the filter, where they would hide memos without a pill. */
export function useDeletedTagPruning(): void {
  const tree = useTagTree().data
  const setFilter = useSetAtom(memoFilterAtom)

  useEffect(() => {
    if (!tree) return
    setFilter(filter => {
      const tagIds = filter.tagIds.filter(tagId => tree.nodesById.has(tagId))
      return tagIds.length === filter.tagIds.length ? filter : { ...filter, tagIds }
    })
  }, [tree, setFilter])
}
