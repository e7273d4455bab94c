import { describe, expect, it } from "vitest"

import { createImageBytes } from "@/test/attachmentBuilders"
import { buildKeepNote, importIntoEmptyLibrary } from "@/test/importFixtures"

function importTakeout(note: object, otherFiles = {}) {
  return importIntoEmptyLibrary({
    "takeout.zip": { "Takeout/Keep/Note.json": buildKeepNote(note), ...otherFiles },
  })
}

describe("a Keep note", () => {
  it("has its checklist and links as text", async () => {
    const { memos } = await importTakeout({
      listContent: [{ text: "Oats", isChecked: true }, { text: "Figs" }],
      annotations: [{ title: "Market", url: "https://example.com/market" }],
    })

    expect(memos[0].content).toBe("- [x] Oats\n- [ ] Figs\n\nMarket\nhttps://example.com/market")
  })

  it("is dated by its last edit when it has no creation time", async () => {
    const { memos } = await importTakeout({
      createdTimestampUsec: 0,
      userEditedTimestampUsec: Date.UTC(2015, 0, 2) * 1000,
    })

    expect(memos).toMatchObject([{ eventDate: "2015-01-02" }])
  })

  it("is skipped if it is trashed", async () => {
    const { memos, skippedItems } = await importTakeout({ title: "Old", isTrashed: true })

    expect(memos).toEqual([])
    expect(skippedItems).toEqual([{ name: "Old", code: "importNoteTrashed" }])
  })

  it("is not joined by Takeout's HTML copies and label list", async () => {
    const { memos, skippedItems } = await importTakeout(
      { title: "Only", labels: [{ name: "Home" }] },
      {
        "Takeout/Keep/Note.html": "<p>Only</p>",
        "Takeout/Keep/Labels.txt": "Home",
        "Takeout/archive_browser.html": "<p>",
      },
    )

    expect(memos).toMatchObject([{ title: "Only", tags: ["Home"] }])
    expect(skippedItems).toEqual([])
  })

  it("finds a photo that is stored under another extension", async () => {
    const { memos } = await importTakeout(
      { attachments: [{ filePath: "1.2.jpeg" }] },
      { "Takeout/Keep/1.2.jpg": await createImageBytes(8, 8) },
    )

    expect(memos[0].attachments).toMatchObject([{ status: "ready" }])
  })

  it("attaches a 3GP recording as audio", async () => {
    const { memos } = await importTakeout(
      { attachments: [{ filePath: "1.3gp", mimetype: "audio/3gp" }] },
      { "Takeout/Keep/1.3gp": "\0\0\0\x18ftyp3gp4" },
    )

    expect(memos[0].attachments).toMatchObject([{ kind: "audio" }])
  })
})
