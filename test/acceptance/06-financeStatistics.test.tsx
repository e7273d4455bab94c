import { screen } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { findControl, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

it("shows a monthly net of 749.50 for income of 1000.00 and expenses of 250.50", async () => {
  await renderApp({
    memos: [
      { entries: [{ direction: "income", amountMinor: 100_000 }] },
      { entries: [{ amountMinor: 20_000 }, { amountMinor: 5050 }] },
    ],
  })

  await pressControl("Money")

  expect(await findControl("Month", "radio")).toBeChecked()
  expect(await screen.findByLabelText("Net, +$749.50")).toHaveTextContent(/\+\$749\.50/)
})
