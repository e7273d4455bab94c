import { it } from "vitest"

import { expectTextOrder, pressButtons } from "../interactions"
import { renderApp } from "../renderApp"

it("shows the oldest memo first once it is pinned", async () => {
  await renderApp({
    memos: [
      { title: "Memo A", localTime: "2027-01-05T09:00" },
      { title: "Memo B", localTime: "2027-02-05T09:00" },
      { title: "Memo C", localTime: "2027-03-05T09:00" },
    ],
  })
  await expectTextOrder(/^Memo [ABC]$/, ["Memo C", "Memo B", "Memo A"])

  await pressButtons(/^Memo A/, "Pin", "Back")

  await expectTextOrder(/^Memo [ABC]$/, ["Memo A", "Memo C", "Memo B"])
})
