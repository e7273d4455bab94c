import { matchesQuery } from "@/lib/search/normalization"
import { cleanName, normalizeName } from "@/lib/text/names"

import { formatTagPath, type TagNode } from "./tagTree"

/** Splits text such as "Travel/Japan" into tag names, from the root down. */
export function parseTagPath(text: string): string[] {
  return text
    .split(/[/›]/)
    .map(cleanName)
    .filter(name => name !== "")
}

export function hasTagPath(nodes: TagNode[], [name, ...descendantNames]: string[]): boolean {
  if (name === undefined) return true
  const node = nodes.find(candidate => candidate.normalizedName === normalizeName(name))
  return node !== undefined && hasTagPath(node.children, descendantNames)
}

/** Keeps the nodes whose path matches `query`, with their ancestors. */
export function filterTagNodes(nodes: TagNode[], query: string): TagNode[] {
  return nodes.flatMap(node => {
    if (matchesQuery(formatTagPath(node), query)) return node
    const children = filterTagNodes(node.children, query)
    return children.length > 0 ? { ...node, children } : []
  })
}
