import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import { budgets } from "@/lib/database/schema"
import { getSettings } from "@/lib/settings/settingsRepository"
import { getTagTree } from "@/lib/tags/tagRepository"
import { getTagPath } from "@/lib/tags/tagTree"

import { readMemos, type TestDevice } from "../backupBuilders"

/** Returns the library in the shape of a release's expected.json. */
export async function readLibrary({
  database,
  fileStore,
}: Pick<TestDevice, "database" | "fileStore">) {
  const memos = await readMemos({ database })
  const filePaths = memos.flatMap(memo => memo.attachments).map(attachment => attachment.fileUri)
  const { nodesById } = await getTagTree(database)
  return {
    memos,
    files: await Promise.all(
      filePaths.map(filePath => fileStore.readBase64(resolveStoredPath(fileStore, filePath))),
    ),
    tags: Array.from(nodesById.values(), node => ({ id: node.id, path: getTagPath(node) })),
    budgets: await database.select().from(budgets),
    settings: await getSettings(database),
  }
}
