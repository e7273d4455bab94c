import { describe, expect, it } from "vitest"

import { createImageBytes, FILE_HEADERS } from "@/test/attachmentBuilders"
import { buildJournal, importIntoEmptyLibrary } from "@/test/importFixtures"

function importEntries(...entries: object[]) {
  return importIntoEmptyLibrary({ "Journal.json": buildJournal(...entries) })
}

describe("a Day One entry", () => {
  it("keeps the day of its own time zone", async () => {
    const { memos } = await importEntries({
      creationDate: "2026-03-31T23:00:00Z",
      timeZone: "Asia/Tokyo",
    })

    expect(memos).toMatchObject([
      { template: "diary", eventDate: "2026-04-01", eventUtcOffsetMinutes: 540 },
    ])
  })

  it("takes its heading as the title, and loses escapes and media placeholders", async () => {
    const { memos } = await importEntries({
      text: "# Lake day\\!\n![](dayone-moment://AB12)\n\nCold \\(9°\\)\\.",
    })

    expect(memos).toMatchObject([{ title: "Lake day!", content: "Cold (9°)." }])
  })

  it("uses the rich text when it has no plain text", async () => {
    const richText = JSON.stringify({
      contents: [{ text: "One\n" }, { embeddedObjects: [] }, { text: "Two" }],
    })

    expect((await importEntries({ richText })).memos).toMatchObject([{ content: "One\nTwo" }])
  })

  it("keeps its tags, pin and location", async () => {
    const location = {
      latitude: 46.5,
      longitude: 6.6,
      placeName: "Ouchy",
      localityName: "Lausanne",
    }

    const { memos } = await importEntries({ tags: ["Travel/Alps"], isPinned: true, location })

    expect(memos).toMatchObject([
      { tags: ["Travel › Alps"], lat: 46.5, lng: 6.6, placeLabel: "Ouchy, Lausanne" },
    ])
    expect(memos[0].pinnedAt).toBeGreaterThan(0)
  })

  it("gets its media from the ZIP in order, and reports what is missing", async () => {
    const entry = {
      text: "Walk",
      photos: [{ md5: "aa", orderInEntry: 1 }, { md5: "cc" }],
      audios: [{ md5: "bb", format: "aac" }],
    }

    const { memos, skippedItems } = await importIntoEmptyLibrary({
      "Export.zip": {
        "Journal.json": buildJournal(entry),
        "photos/aa.jpeg": await createImageBytes(2048, 16),
        "audios/bb.m4a": FILE_HEADERS.audio,
      },
    })

    expect(memos[0].attachments).toMatchObject([
      { kind: "audio", status: "ready" },
      { kind: "image", status: "ready", width: 1024 },
    ])
    expect(skippedItems).toEqual([{ name: "Walk › cc", code: "importAttachmentMissing" }])
  })

  it("is skipped alone if its date is damaged", async () => {
    const { memos, skippedItems } = await importEntries(
      { text: "Bad", creationDate: "soon" },
      { text: "Good" },
    )

    expect(memos).toMatchObject([{ content: "Good" }])
    expect(skippedItems).toMatchObject([{ name: "Bad", values: { field: "creationDate" } }])
  })
})
