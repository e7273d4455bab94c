import { findTagNodes, getTagPath, type TagTree } from "@/lib/tags/tagTree"

const FULLWIDTH_SOLIDUS = "／"

/** Returns paths such as "Travel/Japan". A slash inside a name must not read as nesting. */
export function listExportedTagPaths(tree: TagTree, tagIds: string[]): string[] {
  return findTagNodes(tree, tagIds).map(node =>
    getTagPath(node)
      .map(name => name.replaceAll("/", FULLWIDTH_SOLIDUS))
      .join("/"),
  )
}

export function splitExportedTagPath(path: string): string[] {
  return path.split("/").map(name => name.replaceAll(FULLWIDTH_SOLIDUS, "/"))
}
