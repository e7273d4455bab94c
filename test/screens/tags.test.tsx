import { waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { insertTag, listTagPaths } from "../builders"
import { expectNoText, expectText, fillField, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

async function openTagManager() {
  const app = await renderApp({ seedDatabase: database => insertTag(database, "Travel/Japan") })
  await pressButtons("More", "Tags")
  return app
}

it("creates a tag inside another", async () => {
  const { database } = await openTagManager()
  await pressButtons(/^Japan/, "Add a tag inside")

  await fillField("Tag name", "Kyoto")
  await pressControl("Create")

  await waitFor(async () => expect(await listTagPaths(database)).toContain("Travel/Japan/Kyoto"))
})

it("shows a duplicate name as an error beside the field", async () => {
  await openTagManager()
  await pressControl("New tag")

  await fillField("Tag name", " travel ")
  await pressControl("Create")

  await expectText("There is already a tag named “Travel” there.")
})

it("renames a tag", async () => {
  await openTagManager()
  await pressButtons(/^Travel/, "Rename")

  await fillField("Tag name", "Trips")
  await pressControl("Save")

  await expectText("Trips")
})

it("moves a tag to the top level", async () => {
  const { database } = await openTagManager()
  await pressButtons(/^Japan/, "Move")

  await pressControl("Top level", "radio")

  await waitFor(async () => expect(await listTagPaths(database)).toEqual(["Travel", "Japan"]))
})

it("hides the children of a collapsed tag", async () => {
  await openTagManager()

  await pressControl("Collapse Travel")

  await expectNoText("Japan")
})

it("offers no child for a tag at the deepest level", async () => {
  await renderApp({ seedDatabase: database => insertTag(database, "A/B/C/D/Deepest") })

  await pressButtons("More", "Tags", /^Deepest/)

  await expectText("Rename")
  await expectNoText("Add a tag inside")
})
