import { readFile } from "node:fs/promises"

import { describe, expect, it } from "vitest"

import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import { buildEnex, createImportLibrary, importIntoEmptyLibrary } from "@/test/importFixtures"

import { convertEnmlToText } from "./enml"

describe("convertEnmlToText", () => {
  it.each([
    [
      "<div>One</div>\n<div><br/></div><div>Two <b>bold</b> &amp;&nbsp;more<br></br></div>",
      "One\n\nTwo bold & more",
    ],
    ['<div><en-todo checked="true"/>Paid</div><div><en-todo/>Open</div>', "- [x] Paid\n- [ ] Open"],
    [
      '<ul style="--en-todo:true;"><li style="--en-checked:true;"><div>Paid</div></li></ul>',
      "- [x] Paid",
    ],
    ["<ol><li>A</li><ul><li>B</li></ul><li>C</li></ol>", "1. A\n  - B\n2. C"],
    ["<ul><li>A</li><li></li></ul><div>After</div>", "- A\nAfter"],
    [
      "<table><tr><td><div>A</div></td><td><div>B</div></td></tr><tr><td>C</td><td>D</td></tr></table>",
      "A | B\nC | D",
    ],
    ['<a href="https://example.com/a">Site</a>', "Site (https://example.com/a)"],
    ["<pre>if a:\n    b</pre>", "if a:\n    b"],
    ['<div style="display:none">x</div><en-crypt>c2VjcmV0</en-crypt>Shown', "Shown"],
  ])("converts %s", (markup, expectedText) => {
    expect(convertEnmlToText(`<en-note>${markup}</en-note>`)).toBe(expectedText)
  })
})

describe("an ENEX file", () => {
  it("gives a note's text, tasks, time, tags and location", async () => {
    const note = `<title>Tea &amp; cake</title><content><![CDATA[<en-note><div>a &lt; b</div></en-note>]]></content>
      <created>20200229T101500Z</created><tag>Food</tag><tag>Friends</tag>
      <note-attributes><latitude>-33.9</latitude><longitude>18.4</longitude></note-attributes>
      <task><title>Book</title><created>20210101T000000Z</created><taskStatus>completed</taskStatus></task>`

    const { memos } = await importIntoEmptyLibrary({ "Notes.enex": buildEnex(note) })

    expect(memos).toMatchObject([
      {
        title: "Tea & cake",
        content: "a < b\n\n- [x] Book",
        eventAt: Date.UTC(2020, 1, 29, 10, 15),
        tags: ["Food", "Friends"],
        lat: -33.9,
      },
    ])
  })

  it("keeps text and a resource that span several chunks intact", async () => {
    const { importFiles, services } = await createImportLibrary()
    const text = "東京都".repeat(33_000)
    const pdfBytes = Buffer.from(`%PDF-1.7\n${"0123456789".repeat(70_000)}`)
    const base64Lines = pdfBytes.toString("base64").replace(/.{76}/g, "$&\r\n")
    const note = `<content><![CDATA[<en-note>${text}</en-note>]]></content><resource><data encoding="base64">\n${base64Lines}</data></resource>`

    const [memo] = (await importFiles({ "Notes.enex": buildEnex(note) })).memos

    const storedBytes = await readFile(
      new URL(resolveStoredPath(services.fileStore, memo.attachments[0].fileUri)),
    )
    expect(storedBytes.equals(pdfBytes)).toBe(true)
    expect(memo.content).toBe(text)
  })

  it("gives its whole notes and reports that it is truncated", async () => {
    const enex = buildEnex("<title>Whole</title>", "<title>Truncated</title>").slice(0, -25)

    const { memos, skippedItems } = await importIntoEmptyLibrary({ "Notes.enex": enex })

    expect(memos).toMatchObject([{ title: "Whole" }])
    expect(skippedItems).toMatchObject([{ name: "Notes.enex", code: "importEnexIncomplete" }])
  })

  it("reports a resource of an unsupported type and keeps its note", async () => {
    const resource =
      "<resource><data>AAECAw==</data><resource-attributes><file-name>a.docx</file-name></resource-attributes></resource>"

    const { memos, skippedItems } = await importIntoEmptyLibrary({
      "Notes.enex": buildEnex(`<title>Lease</title>${resource}`),
    })

    expect(memos).toMatchObject([{ title: "Lease", attachments: [] }])
    expect(skippedItems).toMatchObject([{ name: "Lease › a.docx", code: "attachmentUnsupported" }])
  })
})
