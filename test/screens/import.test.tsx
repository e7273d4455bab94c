import { waitFor } from "@testing-library/react-native"
import { describe, expect, it } from "vitest"

import { createFakeServices } from "../fakes/services"
import { buildJournal, writeDocuments, type FileContents } from "../importFixtures"
import { readImportedMemos } from "../importing"
import { expectNoText, expectText, findControl, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

const JOURNAL = buildJournal({ text: "# Lake day" }, { text: "Undated", creationDate: null })
const STATEMENT = "Date,Payee,Amount,Branch\n2027-04-14,Bakery,-12.50,Harbour\n"

async function chooseFiles(files: FileContents) {
  const services = createFakeServices()
  services.documentPicker.pickDocuments.mockResolvedValue(await writeDocuments(services, files))
  const app = await renderApp({ services })
  await pressButtons("More", "Import", "Choose files")
  return app
}

describe("importing notes", () => {
  it("shows what a file holds before adding anything", async () => {
    const { database } = await chooseFiles({ "Journal.json": JOURNAL })

    await expectText("Lake day")

    expect(await findControl("Import 1 memo")).toBeOnTheScreen()
    expect(await readImportedMemos(database)).toEqual([])
  })

  it("says afterwards what was skipped and why", async () => {
    await chooseFiles({ "Journal.json": JOURNAL })

    await pressControl("Import 1 memo")

    await expectText("1 memo imported")
    await expectText("Its “creationDate” is missing or damaged.")
  })

  it("leads to the imported memos", async () => {
    await chooseFiles({ "Journal.json": JOURNAL })

    await pressButtons("Import 1 memo", "Show memos")

    expect(await findControl(/^Lake day/)).toBeOnTheScreen()
  })

  it("finds nothing new in the same file", async () => {
    await chooseFiles({ "Journal.json": JOURNAL })

    await pressButtons("Import 1 memo", "Import more")

    await expectText("Nothing new to import")
  })

  it("deletes its temporary files", async () => {
    const { fileStore } = (await chooseFiles({ "Export.zip": { "Journal.json": JOURNAL } }))
      .services

    await pressControl("Import 1 memo")

    await waitFor(async () =>
      expect(await fileStore.listEntries(`${fileStore.cacheDirectory}temporary/`)).toEqual([]),
    )
  })

  it("can be retried after a full disk", async () => {
    const { services } = await chooseFiles({ "Journal.json": JOURNAL })
    services.setSqlFault(/insert into "memos"/)
    await pressControl("Import 1 memo")
    await expectText(/storage is full/)
    services.setSqlFault(null)

    await pressControl("Import 1 memo")

    await expectText("1 memo imported")
  })

  it("reads a text file in the encoding that the user chooses", async () => {
    await chooseFiles({ "Note.txt": Buffer.from("---\ntitle: Grüße\n---\n", "latin1") })

    await pressControl(/^Text encoding/)
    await pressControl("Western (Windows-1252)", "radio")

    await expectText("Grüße")
  })

  it("cancels reading an archive that never responds", async () => {
    const { services } = await chooseFiles({ "Export.zip": { "Journal.json": JOURNAL } })
    await expectText("Ready to import")
    services.archiver.listEntries = () => new Promise(() => undefined)
    await pressControl("Choose other files")
    await expectText("Reading your files")

    await pressControl("Cancel")

    await expectNoText("Reading your files")
  })

  it("points a backup to Restore", async () => {
    await chooseFiles({ "Backup.zip": { "manifest.json": "{}", "records/memos.jsonl": "{}" } })

    await expectText(/This is a Sheaf backup/)
  })
})

describe("importing a CSV file", () => {
  it("asks which day an ambiguous date is", async () => {
    const { database } = await chooseFiles({ "Bank.csv": "01/02/2027,Bakery,-12.50" })
    await expectText("Which day is 01/02/2027?")
    expect(await findControl("Continue")).toBeDisabled()

    await pressButtons(/^February 1, 2027/, "Continue", "Import 1 memo")

    await expectText("1 memo imported")
    expect(await readImportedMemos(database)).toMatchObject([
      { template: "finance", title: "Bakery", eventDate: "2027-02-01" },
    ])
  })

  it("previews a corrected column", async () => {
    await chooseFiles({ "Bank.csv": STATEMENT })

    await pressControl("Description, 2 · Payee")
    await pressControl("4 · Branch", "radio")

    await expectText("Harbour")
  })

  it("keeps answers and corrections when the encoding changes", async () => {
    await chooseFiles({
      "Bank.csv": Buffer.from(
        "Date,Payee,Amount,Branch\n01/02/2027,Bakery,-1.00,\xcc\xe8\xf0",
        "latin1",
      ),
    })
    await pressButtons(/^February 1, 2027/, "Description, 2 · Payee")
    await pressControl("4 · Branch", "radio")

    await pressControl(/^Text encoding/)
    await pressControl(/^Cyrillic/, "radio")

    await expectText("Мир")
    await expectText("Feb 1, 2027")
  })

  it("previews inverted signs", async () => {
    await chooseFiles({ "Bank.csv": STATEMENT })

    await pressControl("Positive amounts, Income")
    await pressControl("Expense", "radio")

    await expectText("+$12.50")
  })
})
