import { it } from "vitest"

import { expectTextOrder, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

it("lists a memo tagged Travel › Japan under the filter Travel", async () => {
  await renderApp({
    memos: [
      { title: "Memo A", tagPaths: ["Travel/Japan"] },
      { title: "Memo B", tagPaths: ["Home"] },
    ],
  })

  await pressControl("Filter")
  await pressControl(/^Travel/, "checkbox")
  await pressControl("Show 1 memo")

  await expectTextOrder(/^Memo [AB]$/, ["Memo A"])
})
