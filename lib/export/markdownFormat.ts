import { stringify } from "yaml"

import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { NOT_PINNED } from "@/lib/database/schema"
import type { EventTime } from "@/lib/dates/eventTime"
import { toWallClock } from "@/lib/dates/isoDate"
import { getFileName } from "@/lib/files/uris"
import type { MemoAggregate } from "@/lib/memos/memoAggregateRepository"
import type { TagTree } from "@/lib/tags/tagTree"

import { formatSignedAmount } from "./signedAmount"
import { listExportedTagPaths } from "./tagPaths"

/** Returns ISO 8601 with the recorded offset, such as "2027-04-14T06:10:00+09:00". */
function formatEventTime({ eventAt, eventUtcOffsetMinutes }: EventTime): string {
  const wallClock = toWallClock(eventAt, eventUtcOffsetMinutes).toISOString()
  const offset = toWallClock(0, Math.abs(eventUtcOffsetMinutes)).toISOString().slice(11, 16)
  return wallClock.replace(/(\.000)?Z$/, (eventUtcOffsetMinutes < 0 ? "-" : "+") + offset)
}

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined
}

function formatFrontMatter(memo: MemoAggregate, tagTree: TagTree): string {
  const amounts = memo.moneyEntries.map(entry => ({
    date: entry.occurredOn,
    amount: formatSignedAmount(entry),
    currency: entry.currency,
    category: entry.category,
    note: entry.note,
  }))
  const fields = {
    id: memo.id,
    title: memo.title,
    date: formatEventTime(memo),
    created: new Date(memo.createdAt).toISOString(),
    updated: new Date(memo.updatedAt).toISOString(),
    template: memo.template,
    tags: omitIfEmpty(listExportedTagPaths(tagTree, memo.tagIds)),
    pinned: memo.pinnedAt === NOT_PINNED ? undefined : true,
    latitude: memo.lat ?? undefined,
    longitude: memo.lng ?? undefined,
    place: memo.placeLabel ?? undefined,
    amounts: omitIfEmpty(amounts),
    attachments: omitIfEmpty(memo.attachments.map(attachment => attachment.fileUri)),
  }
  return stringify(fields, { lineWidth: 0, blockQuote: false })
}

function formatAttachmentLink({ kind, fileName, fileUri }: Attachment): string {
  const label = (fileName ?? getFileName(fileUri)).replace(/[\s[\]\\<>]+/g, " ").trim()
  return `${kind === "image" || kind === "drawing" ? "!" : ""}[${label}](${fileUri})\n`
}

/** The `fileUri` of each attachment must be relative to the Markdown file. */
export function formatMemoAsMarkdown(memo: MemoAggregate, tagTree: TagTree): string {
  const links = memo.attachments.map(formatAttachmentLink).join("")
  return `---\n${formatFrontMatter(memo, tagTree)}---\n${memo.content}${links && `\n\n${links}`}`
}
