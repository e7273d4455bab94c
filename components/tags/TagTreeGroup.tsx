import { useState } from "react"

import { ListGroup } from "@/components/ui/ListGroup"
import { toggleValue } from "@/lib/filter/memoFilter"
import type { TagNode } from "@/lib/tags/tagTree"

import { TagTreeRow, type TagRowControl } from "./TagTreeRow"

interface TagTreeGroupProps {
  roots: TagNode[]
  initiallyCollapsedIds?: string[]
  getRowControl: (node: TagNode) => TagRowControl
}

/** A card of collapsible tag rows. */
export function TagTreeGroup({
  roots,
  initiallyCollapsedIds = [],
  getRowControl,
}: TagTreeGroupProps) {
  const [collapsedIds, setCollapsedIds] = useState(initiallyCollapsedIds)

  function listVisibleNodes(nodes: TagNode[]): TagNode[] {
    return nodes.flatMap(node =>
      collapsedIds.includes(node.id) ? node : [node, ...listVisibleNodes(node.children)],
    )
  }

  return (
    <ListGroup>
      {listVisibleNodes(roots).map(node => (
        <TagTreeRow
          key={node.id}
          {...getRowControl(node)}
          node={node}
          isExpanded={!collapsedIds.includes(node.id)}
          onToggleExpanded={() => setCollapsedIds(toggleValue(collapsedIds, node.id))}
        />
      ))}
    </ListGroup>
  )
}
