import { act, fireEvent, waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import type { SpeechAvailability } from "@/lib/services/transcriber"

import { createFakeServices } from "../fakes/services"
import {
  expectNoText,
  expectText,
  findControl,
  findField,
  pressControl,
  setAppState,
} from "../interactions"
import { renderApp } from "../renderApp"
import { expectStoredContent } from "../storedContent"

async function openMemo(availability: SpeechAvailability = "available") {
  const services = createFakeServices()
  const { transcriber } = services
  transcriber.getAvailability.mockResolvedValue(availability)
  const { database } = await renderApp({
    services,
    memos: [{ title: "Groceries", content: "Buy today" }],
  })
  await pressControl(/^Groceries/)

  return {
    database,
    services,
    transcriber,
    dictateText: async (text: string, isFinal = false) => {
      if (!transcriber.isActive()) await pressControl("Dictate")
      await findControl("Stop")
      await act(() => transcriber.emitResult({ text, isFinal }))
    },
  }
}

async function reportSelection(index: number) {
  const nativeEvent = { selection: { start: index, end: index } }
  await fireEvent(await findField("Content"), "selectionChange", { nativeEvent })
}

it("shows partial text beside the input without changing Content", async () => {
  const { dictateText } = await openMemo()

  await dictateText("oat mi")

  await expectText("oat mi")
  expect(await findField("Content")).toHaveDisplayValue("Buy today")
})

it("inserts consecutive final results at the cursor", async () => {
  const { dictateText } = await openMemo()
  await fireEvent(await findField("Content"), "focus")
  await reportSelection(3)

  await dictateText("oat milk", true)
  await dictateText(" and eggs", true)

  expect(await findField("Content")).toHaveDisplayValue("Buy oat milk and eggs today")
})

it("ignores the selection that an unfocused input reports", async () => {
  const { dictateText, database } = await openMemo()
  await reportSelection(0)

  await dictateText("Milk", true)

  await expectStoredContent(database, "Buy today\n\nMilk")
})

it.each([
  ["Stop", () => pressControl("Stop")],
  ["leaving the memo", () => pressControl("Back")],
  ["opening the recorder", () => pressControl("Record audio")],
  ["entering the background", () => setAppState("background").then(() => setAppState("active"))],
])("ends on %s and keeps the partial text", async (_, endDictation) => {
  const { dictateText, database, transcriber } = await openMemo()
  await dictateText("Milk")

  await endDictation()

  await expectStoredContent(database, "Buy today\n\nMilk")
  expect(transcriber.isActive()).toBe(false)
})

it("keeps the partial text when the final result is empty", async () => {
  const { dictateText, database } = await openMemo()
  await dictateText("Milk")

  await dictateText("", true)

  await expectStoredContent(database, "Buy today\n\nMilk")
})

it("names an interruption and keeps the partial text", async () => {
  const { dictateText, database, transcriber } = await openMemo()
  await dictateText("Milk")

  await act(() => transcriber.endTranscription("interrupted"))

  await expectText(/A call or another app interrupted/)
  await expectStoredContent(database, "Buy today\n\nMilk")
})

it("disables the button and explains why after a refusal", async () => {
  const { transcriber } = await openMemo()
  transcriber.requestPermission.mockImplementation(async () => {
    transcriber.getAvailability.mockResolvedValue("permissionDenied")
    return false
  })

  await pressControl("Dictate")

  await expectText(/allow the microphone and speech recognition/)
  expect(await findControl("Dictate")).toBeDisabled()
  expect(transcriber.startTranscription).not.toHaveBeenCalled()
})

it("enables the button on return from the settings", async () => {
  const { services, transcriber } = await openMemo("permissionDenied")
  await pressControl("Open settings")
  transcriber.getAvailability.mockResolvedValue("available")

  await setAppState("active")

  await expectNoText(/allow the microphone/)
  expect(services.systemUi.openAppSettings).toHaveBeenCalled()
  expect(await findControl("Dictate")).toBeEnabled()
})

it("enables the button when a scheduled model download finishes", async () => {
  const { transcriber } = await openMemo("modelMissing")
  await pressControl("Download")
  await expectText(/Waiting for your phone to download/)

  transcriber.getAvailability.mockResolvedValue("available")

  await waitFor(async () => expect(await findControl("Dictate")).toBeEnabled())
})

it("reports a failed model download", async () => {
  const { transcriber } = await openMemo("modelMissing")
  transcriber.downloadModel.mockRejectedValue(new Error("error_2"))

  await pressControl("Download")

  await expectText(/couldn’t be downloaded/)
})

it.each(["unsupportedDevice", "unsupportedLanguage"] as const)(
  "is disabled for %s",
  async status => {
    const { transcriber } = await openMemo(status)

    await expectText(/can’t turn speech into text offline/)
    expect(await findControl("Dictate")).toBeDisabled()
    expect(transcriber.requestPermission).not.toHaveBeenCalled()
  },
)
