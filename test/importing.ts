import { eq } from "drizzle-orm"

import type { ImportServices } from "@/lib/attachments/attachmentFiles"
import type { Database } from "@/lib/database/database"
import { attachments, memoContents, memos, memoTags, moneyEntries } from "@/lib/database/schema"
import { writeImportPlan } from "@/lib/importing/importWriter"
import type { StagingServices } from "@/lib/importing/stageDocuments"
import type { JobContext } from "@/lib/jobs/job"
import type { PickedDocument } from "@/lib/services/fileServices"
import { getTagTree } from "@/lib/tags/tagRepository"
import { findTagNodes, formatTagPath } from "@/lib/tags/tagTree"
import { openImportSource, planImport } from "@/lib/workflows/importDocuments"

import { createTestJob } from "./jobs"

/** Imports as a user in the United States who accepts the proposed mapping. */
export async function importDocuments(
  database: Database,
  services: ImportServices & StagingServices,
  documents: PickedDocument[],
  writingJob: JobContext = createTestJob(),
) {
  const source = await openImportSource(database, services, documents, createTestJob())
  if (source.type === "csv") {
    source.mapping.dateOrder ??= "monthFirst"
    source.mapping.decimalSeparator ??= "."
  }
  const plan = await planImport(database, services.fileStore, source, createTestJob())
  return { plan, report: await writeImportPlan(database, services, plan, writingJob) }
}

/** Reads every memo with its Content, tag paths, amounts and attachments. */
export async function readImportedMemos(database: Database) {
  const tagTree = await getTagTree(database)
  const groupByMemo = <Row extends { memoKey: number }>(rows: Row[]) =>
    Map.groupBy(rows, row => row.memoKey)
  const links = groupByMemo(await database.select().from(memoTags))
  const entries = groupByMemo(await database.select().from(moneyEntries))
  const files = groupByMemo(
    await database.select().from(attachments).orderBy(attachments.sortIndex),
  )
  const rows = await database
    .select()
    .from(memos)
    .innerJoin(memoContents, eq(memoContents.memoKey, memos.key))
    .orderBy(memos.key)

  return rows.map(({ memos: memo, memo_contents: { content } }) => ({
    ...memo,
    content,
    tags: findTagNodes(tagTree, links.get(memo.key)?.map(link => link.tagId) ?? [])
      .map(node => formatTagPath(node))
      .sort(),
    moneyEntries: entries.get(memo.key) ?? [],
    attachments: files.get(memo.key) ?? [],
  }))
}
