import { expect, it } from "vitest"

import { insertTag, listTagPaths } from "../builders"
import { expectText, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

it("refuses to move Travel under its child Japan", async () => {
  const { database } = await renderApp({
    seedDatabase: database => insertTag(database, "Travel/Japan"),
  })

  await pressButtons("More", "Tags", /^Travel/, "Move")
  await pressControl("Japan", "radio")

  await expectText("A tag can’t be moved under itself or a tag inside it.")
  expect(await listTagPaths(database)).toEqual(["Travel", "Travel/Japan"])
})
