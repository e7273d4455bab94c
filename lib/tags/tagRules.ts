import { MAX_TAG_NAME_LENGTH } from "@/lib/database/schema"
import { ValidationError } from "@/lib/errors/validationError"
import { assertMaxLength } from "@/lib/text/maxLength"
import { cleanName, normalizeName } from "@/lib/text/names"

import { listSubtree, type Tag, type TagNode, type TagTree } from "./tagTree"

export const MAX_TAG_DEPTH = 5

export function getTagNode(tree: TagTree, tagId: string): TagNode {
  const node = tree.nodesById.get(tagId)
  if (!node) throw new ValidationError("tagNotFound", `tagId ${tagId} does not exist`)
  return node
}

export function listChildren(tree: TagTree, parentId: string | null): TagNode[] {
  return parentId === null ? tree.roots : getTagNode(tree, parentId).children
}

export function getNextSortIndex(siblings: Tag[]): number {
  return siblings.reduce((nextIndex, sibling) => Math.max(nextIndex, sibling.sortIndex + 1), 0)
}

/** Returns the name columns for `name`, which must be unique among `siblings`. */
export function validateTagName(
  name: string,
  siblings: Tag[],
): Pick<Tag, "name" | "normalizedName"> {
  const columns = { name: cleanName(name), normalizedName: normalizeName(name) }
  if (columns.name === "") throw new ValidationError("tagNameEmpty", "name is empty")
  assertMaxLength("name", columns.name, MAX_TAG_NAME_LENGTH)

  const duplicate = siblings.find(sibling => sibling.normalizedName === columns.normalizedName)
  if (duplicate) {
    const message = `name "${name}" equals the name of sibling tagId ${duplicate.id}`
    throw new ValidationError("tagNameDuplicate", message, { name: duplicate.name })
  }
  return columns
}

/** Checks that a subtree of `levelCount` levels fits under `parentId`. */
export function assertDepthWithinLimit(
  tree: TagTree,
  parentId: string | null,
  levelCount: number,
): void {
  const parentDepth = parentId === null ? 0 : getTagNode(tree, parentId).ancestors.length + 1
  const depth = parentDepth + levelCount
  if (depth > MAX_TAG_DEPTH) {
    const message = `depth ${depth} under parentId ${parentId} exceeds ${MAX_TAG_DEPTH}`
    throw new ValidationError("tagTooDeep", message, { limit: MAX_TAG_DEPTH })
  }
}

function countLevels(node: TagNode): number {
  return 1 + Math.max(0, ...node.children.map(countLevels))
}

export function assertMoveIsValid(tree: TagTree, tagId: string, parentId: string | null): void {
  const node = getTagNode(tree, tagId)
  if (listSubtree(node).some(descendant => descendant.id === parentId)) {
    throw new ValidationError(
      "tagCycle",
      `parentId ${parentId} is in the subtree of tagId ${tagId}`,
    )
  }
  assertDepthWithinLimit(tree, parentId, countLevels(node))
  validateTagName(node.name, listChildren(tree, parentId))
}
