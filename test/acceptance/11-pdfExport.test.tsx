import { expect, it } from "vitest"

import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"

import { insertAttachment } from "../attachmentBuilders"
import { insertMemo } from "../builders"
import { expectText, fillField, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"
import { readSharedFile } from "../sharedFile"

it("opens the share sheet on a PDF with the Content and images of two memos", async () => {
  const expectedParts: string[] = []
  const { services } = await renderApp({
    seedDatabase: async (database, { fileStore }) => {
      for (const [title, width] of [
        ["Ramen", 64],
        ["Gyoza", 32],
      ] as const) {
        const content = `How to make ${title}`
        const memoKey = (await insertMemo(database, { title, content })).key
        const { fileUri } = await insertAttachment(database, fileStore, { memoKey, width })
        expectedParts.push(
          content,
          await fileStore.readBase64(resolveStoredPath(fileStore, fileUri)),
        )
      }
    },
  })
  await pressButtons("More", "Make a PDF", "Choose memos")
  await pressControl(/^Ramen/, "checkbox")
  await pressControl(/^Gyoza/, "checkbox")
  await pressControl("Done")
  await expectText("2 chosen")

  await fillField("Title", "Dinner for two")
  await pressControl("Create and share")

  const file = await readSharedFile(services)
  expect(file).toMatchObject({ name: "Dinner for two.pdf", mime: "application/pdf" })
  expect(file.text.match(/How to make \w+|(?<=base64,)[^"]+/g)).toEqual(expectedParts)
})
