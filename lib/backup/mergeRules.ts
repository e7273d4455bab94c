import type { RowStampServices } from "@/lib/database/database"

import type { AttachmentRecord, MemoChildren, MemoRecord, MoneyEntryRecord } from "./recordSchemas"

function subtractBy<Item>(items: Item[], others: Item[], getKey: (item: Item) => string): Item[] {
  const otherKeys = new Set(others.map(getKey))
  return items.filter(item => !otherKeys.has(getKey(item)))
}

function getId(item: { id: string }): string {
  return item.id
}

function getEntrySignature(entry: MoneyEntryRecord): string {
  return [entry.direction, entry.amountMinor, entry.currency].join()
}

function getAttachmentSignature(attachment: AttachmentRecord): string {
  return [attachment.kind, attachment.bytes, attachment.fileName].join()
}

export function isRecordNewer(record: MemoRecord, stored: MemoRecord): boolean {
  return record.updatedAt > stored.updatedAt
}

/** Returns the record's unknown revisions, and the Content of the older side as one more. */
function listMissingRevisions(
  record: MemoRecord,
  stored: MemoRecord,
  { clock, createId }: RowStampServices,
): MemoChildren["contentRevisions"] {
  const revisions = [...record.contentRevisions]
  const { content } = isRecordNewer(record, stored) ? stored : record
  const isContentAtRisk =
    record.content !== stored.content &&
    content.trim() !== "" &&
    !revisions.some(revision => revision.content === content)
  // As the newest revision, it is the last one that later edits displace.
  if (isContentAtRisk)
    revisions.push({ id: createId(), createdAt: clock.getCurrentTime(), content })
  return subtractBy(revisions, stored.contentRevisions, revision => revision.content)
}

/** Returns the child rows to add to `stored`, so that nothing of either side is lost. */
export function listMissingChildren(
  record: MemoRecord,
  stored: MemoRecord,
  services: RowStampServices,
): MemoChildren {
  // Two imports of one item give equal amounts and files different ids.
  const isSeparateImport = record.id !== stored.id
  return {
    tagIds: subtractBy(record.tagIds, stored.tagIds, tagId => tagId),
    moneyEntries: subtractBy(
      record.moneyEntries,
      stored.moneyEntries,
      isSeparateImport ? getEntrySignature : getId,
    ),
    attachments: subtractBy(
      record.attachments,
      stored.attachments,
      isSeparateImport ? getAttachmentSignature : getId,
    ),
    schedules: subtractBy(record.schedules, stored.schedules, getId),
    cycleCompletions: subtractBy(
      record.cycleCompletions,
      stored.cycleCompletions,
      completion => completion.doneOn,
    ),
    recurrenceSnapshots: subtractBy(
      record.recurrenceSnapshots,
      stored.recurrenceSnapshots,
      snapshot => snapshot.replacedOn,
    ),
    contentRevisions: listMissingRevisions(record, stored, services),
  }
}
