import { eq, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { tags } from "@/lib/database/schema"
import { normalizeName } from "@/lib/text/names"

import {
  assertDepthWithinLimit,
  assertMoveIsValid,
  getNextSortIndex,
  getTagNode,
  listChildren,
  validateTagName,
} from "./tagRules"
import { buildTagTree, type Tag, type TagNode, type TagTree } from "./tagTree"

export interface CreateTagInput {
  name: string
  parentId: string | null
}

export interface RenameTagInput {
  tagId: string
  name: string
}

export interface MoveTagInput {
  tagId: string
  parentId: string | null
}

export async function listTags(database: Database): Promise<Tag[]> {
  return database.select().from(tags).orderBy(tags.sortIndex)
}

export async function getTagTree(database: Database): Promise<TagTree> {
  return buildTagTree(await listTags(database))
}

export function createTag(database: Database, { name, parentId }: CreateTagInput): Promise<Tag> {
  return database.runTransaction(async transaction => {
    const tree = await getTagTree(transaction)
    const siblings = listChildren(tree, parentId)
    assertDepthWithinLimit(tree, parentId, 1)
    const tag = {
      ...validateTagName(name, siblings),
      id: database.createId(),
      parentId,
      sortIndex: getNextSortIndex(siblings),
    }
    await transaction.insert(tags).values(tag)
    return tag
  })
}

async function findOrCreateTag(transaction: Database, input: CreateTagInput): Promise<Tag> {
  const [existingTag] = await transaction
    .select()
    .from(tags)
    .where(sql`parent_id is ${input.parentId} and normalized_name = ${normalizeName(input.name)}`)
  return existingTag ?? createTag(transaction, input)
}

/** Returns the tag at `path`, a list of names from the root, and creates the missing levels. */
export function ensureTagPath(database: Database, path: string[]): Promise<Tag> {
  const [rootName = "", ...descendantNames] = path
  return database.runTransaction(async transaction => {
    let tag = await findOrCreateTag(transaction, { name: rootName, parentId: null })
    for (const name of descendantNames) {
      tag = await findOrCreateTag(transaction, { name, parentId: tag.id })
    }
    return tag
  })
}

export function renameTag(database: Database, { tagId, name }: RenameTagInput): Promise<void> {
  return database.runTransaction(async transaction => {
    const tree = await getTagTree(transaction)
    const { parentId } = getTagNode(tree, tagId)
    const siblings = listChildren(tree, parentId).filter(sibling => sibling.id !== tagId)
    await transaction.update(tags).set(validateTagName(name, siblings)).where(eq(tags.id, tagId))
  })
}

export function moveTag(database: Database, { tagId, parentId }: MoveTagInput): Promise<void> {
  return database.runTransaction(async transaction => {
    const tree = await getTagTree(transaction)
    if (getTagNode(tree, tagId).parentId === parentId) return
    assertMoveIsValid(tree, tagId, parentId)
    const sortIndex = getNextSortIndex(listChildren(tree, parentId))
    await transaction.update(tags).set({ parentId, sortIndex }).where(eq(tags.id, tagId))
  })
}

/** Moves `nodes` under `parentId`. One whose name is among `siblings` merges into that sibling. */
async function reparentTags(
  transaction: Database,
  nodes: TagNode[],
  parentId: string | null,
  siblings: TagNode[],
): Promise<void> {
  let sortIndex = getNextSortIndex(siblings)
  for (const node of nodes) {
    const duplicate = siblings.find(sibling => sibling.normalizedName === node.normalizedName)
    if (duplicate) {
      await mergeTag(transaction, node, duplicate)
    } else {
      await transaction.update(tags).set({ parentId, sortIndex }).where(eq(tags.id, node.id))
      sortIndex += 1
    }
  }
}

async function mergeTag(transaction: Database, source: TagNode, target: TagNode): Promise<void> {
  await transaction.run(sql`insert or ignore into memo_tags (memo_key, tag_id)
    select memo_key, ${target.id} from memo_tags where tag_id = ${source.id}`)
  await reparentTags(transaction, source.children, target.id, target.children)
  await transaction.delete(tags).where(eq(tags.id, source.id))
}

/** Deletes the tag and its links. Its children move to its parent. */
export function deleteTag(database: Database, tagId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    const tree = await getTagTree(transaction)
    const { children, parentId } = getTagNode(tree, tagId)
    const siblings = listChildren(tree, parentId).filter(sibling => sibling.id !== tagId)
    // The tag is deleted before its children move, because one of them may have its name.
    await transaction.run(sql`pragma defer_foreign_keys = ON`)
    await transaction.delete(tags).where(eq(tags.id, tagId))
    await reparentTags(transaction, children, parentId, siblings)
  })
}
