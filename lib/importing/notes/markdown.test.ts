import { describe, expect, it } from "vitest"

import { createImageBytes, FILE_HEADERS } from "@/test/attachmentBuilders"
import { importIntoEmptyLibrary } from "@/test/importFixtures"

async function importNote(data: string | Uint8Array, fileName = "Note.md") {
  return (await importIntoEmptyLibrary({ [fileName]: data })).memos[0]
}

describe("a Markdown file", () => {
  it("takes its fields from front matter with Windows line ends", async () => {
    const memo = await importNote(
      "\uFEFF---\r\nTitle: 1.10\r\ncreated: 2020-02-29 23:30:00-08:00\r\n---\r\n\r\nOne\r\nTwo\r\n",
    )

    expect(memo).toMatchObject({
      title: "1.10",
      content: "One\nTwo",
      eventDate: "2020-02-29",
      eventUtcOffsetMinutes: -480,
    })
  })

  it.each(["[a/b, '#c']", "a/b, c", "a/b c", "\n  - a/b\n  -\n  - c"])(
    "reads the tags %j",
    async tags => {
      expect((await importNote(`---\ntags: ${tags}\n---\nText #ignored`)).tags).toEqual([
        "a › b",
        "c",
      ])
    },
  )

  it("keeps unknown and unreadable fields as text", async () => {
    const memo = await importNote("---\nauthor: Ada\ndate: 01/02/2020\n---\nText")

    expect(memo.content).toBe("Text\n\nauthor: Ada\ndate: 01/02/2020")
  })

  it("keeps a leading block that is not front matter", async () => {
    expect((await importNote("---\nA motto\n---\nText")).content).toBe("---\nA motto\n---\nText")
  })

  it.each([
    ["plum-jam.md", { title: "Plum jam!", content: "Text" }],
    ["Recipes.md", { title: "Recipes", content: "# Plum jam!\n\nText" }],
  ])("named %s is titled %j", async (fileName, expectedText) => {
    expect(await importNote("# Plum jam!\n\nText", fileName)).toMatchObject(expectedText)
  })

  it.each(["2019-07-08.md", "2019_07_08 Monday.txt", "201907081230.md"])(
    "takes its day from the name %s",
    async fileName => {
      expect((await importNote("Text", fileName)).eventDate).toBe("2019-07-08")
    },
  )

  it("reads UTF-16 with a byte order mark", async () => {
    expect((await importNote(Buffer.from("\uFEFFGrüße", "utf16le"))).content).toBe("Grüße")
  })

  it("is skipped instead of garbled when it is in another encoding", async () => {
    const { memos, skippedItems } = await importIntoEmptyLibrary({
      "Note.txt": Buffer.from("Grüße", "latin1"),
    })

    expect(memos).toEqual([])
    expect(skippedItems).toMatchObject([{ code: "importEncodingInvalid" }])
  })
})

describe("a ZIP of Markdown files", () => {
  it("attaches embedded and linked files", async () => {
    const { memos } = await importIntoEmptyLibrary({
      "Vault.zip": {
        "Trips/Oslo.md": "![[fjord.jpg|300]]\nSee the [ticket](../files/my%20ticket.pdf).",
        "files/fjord.jpg": await createImageBytes(8, 8),
        "files/my ticket.pdf": FILE_HEADERS.pdf,
      },
    })

    expect(memos).toMatchObject([
      {
        content: "See the [ticket](../files/my%20ticket.pdf).",
        attachments: [{ kind: "image" }, { kind: "pdf" }],
      },
    ])
  })

  it("ignores metadata, and reports trashed notes and unlinked files", async () => {
    const { memos, skippedItems } = await importIntoEmptyLibrary({
      "Vault.zip": {
        "A.md": "Text",
        "__MACOSX/._A.md": "x",
        ".DS_Store": "x",
        ".obsidian/app.json": "{}",
        ".trash/B.md": "x",
        "C.docx": "x",
      },
    })

    expect(memos).toMatchObject([{ title: "A" }])
    expect(skippedItems).toEqual([
      { name: "B.md", code: "importNoteTrashed" },
      { name: "C.docx", code: "importFormatUnknown" },
    ])
  })
})
