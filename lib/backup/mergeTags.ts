import type { Database } from "@/lib/database/database"
import { insertRows } from "@/lib/database/insertRows"
import { tags } from "@/lib/database/schema"
import { getTagTree } from "@/lib/tags/tagRepository"
import { getNextSortIndex } from "@/lib/tags/tagRules"
import { getTagPath, type Tag } from "@/lib/tags/tagTree"
import { normalizeName } from "@/lib/text/names"

import { createDamagedBackupError } from "./backupFormat"
import type { TagRecord } from "./recordSchemas"

/** A normalized name has no line break. */
function createPathKey(path: string[]): string {
  return path.map(normalizeName).join("\n")
}

/** Adds the tags whose path is missing. Returns the stored id for each id in `records`. */
export async function mergeTags(
  transaction: Database,
  records: TagRecord[],
): Promise<Map<string, string>> {
  const { roots, nodesById } = await getTagTree(transaction)
  const idsByPath = new Map(
    Array.from(nodesById.values(), node => [createPathKey(getTagPath(node)), node.id]),
  )
  const addedTags: Tag[] = []

  function addTag({ id: recordId, path, sortIndex }: TagRecord): string {
    const parentId = path.length === 1 ? null : idsByPath.get(createPathKey(path.slice(0, -1)))
    if (parentId === undefined) {
      throw createDamagedBackupError(`The parent of tagId ${recordId} does not precede it`)
    }
    const storedSiblings = parentId === null ? roots : (nodesById.get(parentId)?.children ?? [])
    // A tag that was renamed or moved since the backup still has this id.
    const id = nodesById.has(recordId) ? transaction.createId() : recordId
    const name = path.at(-1) ?? ""
    addedTags.push({
      id,
      parentId,
      name,
      normalizedName: normalizeName(name),
      sortIndex: getNextSortIndex(storedSiblings) + sortIndex,
    })
    idsByPath.set(createPathKey(path), id)
    return id
  }

  const storedIds = new Map<string, string>()
  for (const record of records) {
    storedIds.set(record.id, idsByPath.get(createPathKey(record.path)) ?? addTag(record))
  }
  await insertRows(transaction, tags, addedTags)
  return storedIds
}
