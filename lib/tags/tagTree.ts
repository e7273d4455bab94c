import type { tags } from "@/lib/database/schema"
import { getHueByIndex, type Hue } from "@/lib/theme/hues"

export type Tag = typeof tags.$inferSelect

export interface TagNode extends Tag {
  /** From the root down to the parent. */
  ancestors: Tag[]
  children: TagNode[]
  hue: Hue
}

export interface TagTree {
  roots: TagNode[]
  /** Every node, in depth-first order. */
  nodesById: Map<string, TagNode>
}

export const TAG_PATH_SEPARATOR = " › "

/** Returns `node` and its descendants in depth-first order. */
export function listSubtree(node: TagNode): TagNode[] {
  return [node, ...node.children.flatMap(listSubtree)]
}

/** Builds the tree from `sortedTags`, whose order becomes the order of siblings. */
export function buildTagTree(sortedTags: Tag[]): TagTree {
  const tagsByParentId = Object.groupBy(sortedTags, tag => tag.parentId ?? "")

  function buildNodes(ancestors: Tag[]): TagNode[] {
    const siblings = tagsByParentId[ancestors.at(-1)?.id ?? ""] ?? []
    return siblings.map(tag => ({
      ...tag,
      ancestors,
      children: buildNodes([...ancestors, tag]),
      hue: getHueByIndex((ancestors[0] ?? tag).sortIndex),
    }))
  }

  const roots = buildNodes([])
  return { roots, nodesById: new Map(roots.flatMap(listSubtree).map(node => [node.id, node])) }
}

/** Returns the nodes of `tagIds` by name. An id that is not in the tree is skipped. */
export function findTagNodes(tree: TagTree | undefined, tagIds: string[]): TagNode[] {
  return tagIds
    .flatMap(tagId => tree?.nodesById.get(tagId) ?? [])
    .sort((left, right) => (left.normalizedName < right.normalizedName ? -1 : 1))
}

export function getTagPath(node: TagNode): string[] {
  return [...node.ancestors, node].map(tag => tag.name)
}

/** Returns the last `levelCount` names of the path, such as "Japan › Kyoto". */
export function formatTagPath(node: TagNode, levelCount = Infinity): string {
  return getTagPath(node).slice(-levelCount).join(TAG_PATH_SEPARATOR)
}
