import { TagTreeGroup } from "@/components/tags/TagTreeGroup"
import type { TagRowControl } from "@/components/tags/TagTreeRow"
import { Checkmark } from "@/components/ui/Checkmark"
import { useMemoCountsPerTag, useTagTree } from "@/lib/tags/tagQueries"
import { listSubtree, type TagNode } from "@/lib/tags/tagTree"

/** A larger tree starts collapsed, so that the other filters stay within reach. */
const MAX_EXPANDED_TAG_COUNT = 6

interface TagFilterTreeProps {
  tagIds: string[]
  onChange: (tagIds: string[]) => void
}

export function TagFilterTree({ tagIds, onChange }: TagFilterTreeProps) {
  const tree = useTagTree().data
  const memoCounts = useMemoCountsPerTag().data
  if (!tree || tree.roots.length === 0) return null

  function getRowControl(node: TagNode): TagRowControl {
    const isImplied = node.ancestors.some(ancestor => tagIds.includes(ancestor.id))
    const isChecked = isImplied || tagIds.includes(node.id)
    const subtreeIds = listSubtree(node).map(tag => tag.id)
    const otherIds = tagIds.filter(tagId => !subtreeIds.includes(tagId))
    return {
      role: "checkbox",
      "aria-checked": isChecked,
      disabled: isImplied,
      memoCount: memoCounts && (memoCounts[node.id] ?? 0),
      trailing: <Checkmark state={isChecked} isDimmed={isImplied} />,
      onPress: () => onChange(isChecked ? otherIds : [...otherIds, node.id]),
    }
  }

  const uncheckedRoots = tree.roots.filter(
    root => !listSubtree(root).some(tag => tagIds.includes(tag.id)),
  )
  const collapsedRoots = tree.nodesById.size > MAX_EXPANDED_TAG_COUNT ? uncheckedRoots : []

  return (
    <TagTreeGroup
      roots={tree.roots}
      initiallyCollapsedIds={collapsedRoots.map(root => root.id)}
      getRowControl={getRowControl}
    />
  )
}
