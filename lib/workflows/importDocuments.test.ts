import { describe, expect, it, vi } from "vitest"

import { memoSearchTexts } from "@/lib/database/schema"
import { FILE_HEADERS } from "@/test/attachmentBuilders"
import { buildDatedArchive } from "@/test/datedArchive"
import {
  buildEnex,
  buildJournal,
  buildKeepNote,
  createImportLibrary,
  importIntoEmptyLibrary,
} from "@/test/importFixtures"
import { importDocuments } from "@/test/importing"
import { createTestJob } from "@/test/jobs"
import { countIndexedWords, readVocabulary } from "@/test/vocabulary"

const FARE_ROW = "2027-04-14,Bus,-2.75\n"

describe("a repeated import", () => {
  it.each(
    Object.entries({
      "Journal.json": buildJournal({ text: "Text" }),
      "Keep.json": buildKeepNote({ textContent: "Text" }),
      "Notes.enex": buildEnex("<title>Text</title>"),
      "Note.md": "Text",
      "Bank.csv": FARE_ROW,
    }),
  )("of %s adds nothing", async (fileName, text) => {
    const { importFiles } = await createImportLibrary()
    await importFiles({ [fileName]: text })

    const { memos, skippedItems } = await importFiles({ [fileName]: text })

    expect(memos).toHaveLength(1)
    expect(skippedItems).toMatchObject([{ code: "importDuplicate" }])
  })

  it("adds only the further one of identical fares in an overlapping statement", async () => {
    const { importFiles } = await createImportLibrary()
    await importFiles({ "Bank.csv": FARE_ROW.repeat(2) })

    expect((await importFiles({ "Later.csv": FARE_ROW.repeat(3) })).memos).toHaveLength(3)
  })

  it("adds the rest after a cancellation", async () => {
    const { importFiles } = await createImportLibrary()
    const files = { "Bank.csv": FARE_ROW.repeat(1200) }
    const job = createTestJob((_, cancelJob) => cancelJob())

    const { report } = await importFiles(files, job)

    expect(report).toMatchObject({ isCancelled: true, memoCount: 1000 })
    expect((await importFiles(files)).memos).toHaveLength(1200)
  })

  it("records the words of the memos that a cancelled import keeps", async () => {
    const { database, importFiles } = await createImportLibrary()
    const job = createTestJob((_, cancelJob) => cancelJob())

    await importFiles({ "Bank.csv": FARE_ROW.repeat(1200) }, job)

    const vocabulary = await readVocabulary(database)
    expect(vocabulary.size).toBeGreaterThan(0)
    expect(vocabulary).toEqual(await countIndexedWords(database))
  })

  it("adds the attachments that a full disk interrupted", async () => {
    const { importFiles, services } = await createImportLibrary()
    const files = {
      "Note.md": "![](a.pdf) ![](b.pdf)",
      "a.pdf": FILE_HEADERS.pdf,
      "b.pdf": FILE_HEADERS.pdf,
    }
    const freeSpace = vi
      .spyOn(services.fileStore, "getFreeByteCount")
      .mockResolvedValueOnce(1000)
      .mockResolvedValue(0)
    await expect(importFiles(files)).rejects.toMatchObject({ code: "freeSpaceInsufficient" })
    freeSpace.mockRestore()

    const { memos } = await importFiles(files)

    expect(memos).toMatchObject([
      {
        attachments: [
          { fileName: "a.pdf", status: "ready" },
          { fileName: "b.pdf", status: "ready" },
        ],
      },
    ])
  })
})

describe("an import", () => {
  it("adds an entry once if two files hold it", async () => {
    const journal = buildJournal({ text: "Text" })

    expect(
      (await importIntoEmptyLibrary({ "A.json": journal, "B.json": journal })).memos,
    ).toHaveLength(1)
  })

  it("continues Content past the limit in a second memo", async () => {
    const text = "word ".repeat(25_000).trim()

    const { memos } = await importIntoEmptyLibrary({ "Novel.txt": text })

    expect(memos.map(memo => memo.title)).toEqual(["Novel", "Novel (2)"])
    expect(memos.map(memo => memo.content).join("")).toBe(text)
  })

  it("repeats a title or tag that is too long in Content", async () => {
    const [title, name] = ["t".repeat(201), "n".repeat(41)]

    const { memos } = await importIntoEmptyLibrary({
      "Note.json": buildKeepNote({ title, labels: [{ name }] }),
    })

    expect(memos).toMatchObject([
      { title: title.slice(1), tags: [name.slice(1)], content: `${title}\n\n${name}` },
    ])
  })

  it("joins tag levels past the depth limit", async () => {
    const { memos } = await importIntoEmptyLibrary({
      "Journal.json": buildJournal({ tags: ["a/b//c/d/e/f"] }),
    })

    expect(memos[0].tags).toEqual(["a › b › c › d › e/f"])
  })

  it("stores one spelling of a category", async () => {
    const { memos } = await importIntoEmptyLibrary({
      "Bank.csv": "Date,Amount,Category\n2027-04-14,-1.00,Food\n2027-04-15,-2.00,FOOD",
    })

    expect(memos.map(memo => memo.moneyEntries[0].category)).toEqual(["Food", "Food"])
  })

  it("indexes the memos for search", async () => {
    const { database, importFiles } = await createImportLibrary()

    await importFiles({ "Note.md": "Crème" })

    expect(await database.select().from(memoSearchTexts)).toMatchObject([
      { indexedText: expect.stringContaining("creme") },
    ])
  })

  it("dates an undated note in a ZIP by its modification time", async () => {
    const archive = await buildDatedArchive({ "Notes/Plum jam.md": "2019-08-03T18:20:00" })

    const { memos } = await importIntoEmptyLibrary({ "Notes.zip": archive })

    expect(memos).toMatchObject([{ eventAt: Date.parse("2019-08-03T18:20:00") }])
  })

  it("keeps a text file that was picked together with a Keep note", async () => {
    const { memos } = await importIntoEmptyLibrary({
      "Keep.json": buildKeepNote({ title: "From Keep" }),
      "Letter.txt": "Text",
    })

    expect(memos.map(memo => memo.title)).toEqual(["From Keep", "Letter"])
  })

  it("continues after a damaged file", async () => {
    const { memos, skippedItems } = await importIntoEmptyLibrary({
      "Bad.json": "{",
      "Good.md": "Text",
    })

    expect(memos).toHaveLength(1)
    expect(skippedItems).toMatchObject([{ name: "Bad.json", code: "importJsonInvalid" }])
  })

  it("refuses a file past 100 MB without reading it", async () => {
    const { database, services } = await createImportLibrary()
    const pickedDocument = {
      uri: "content://unreadable",
      fileName: "Journal.json",
      mime: null,
      byteCount: 100_000_001,
    }

    await expect(importDocuments(database, services, [pickedDocument])).rejects.toMatchObject({
      code: "importFileTooLarge",
    })
  })
})

describe("a file without a CSV extension", () => {
  it.each([
    ["Statement.txt", `My account\r\n\r\nDate,Payee,Amount\r\n${FARE_ROW}`],
    ["Excel.txt", Buffer.from("\ufeffDate\tAmount\r\n2027-04-14\t-2.75\r\n", "utf16le")],
    ["Statement", FARE_ROW],
  ])("is read as amounts if it is a table of transactions (%s)", async (fileName, data) => {
    const { memos } = await importIntoEmptyLibrary({ [fileName]: data })

    expect(memos).toMatchObject([{ moneyEntries: [{ direction: "expense", amountMinor: 275 }] }])
  })

  it.each([
    ["prose", `Dear Ana,\nwe arrived, at last.\n${FARE_ROW}It rained.\nMore soon.`],
    ["a log of numbers", "2027-04-13, 71.5\n2027-04-14, 71.2"],
  ])("stays a note if it is %s", async (_description, text) => {
    const { memos } = await importIntoEmptyLibrary({ "Note.txt": text })

    expect(memos).toMatchObject([{ content: text, moneyEntries: [] }])
  })
})
