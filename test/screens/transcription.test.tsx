import { act, fireEvent } from "@testing-library/react-native"
import { expect, it } from "vitest"

import type { SpeechAvailability } from "@/lib/services/transcriber"

import { insertAttachment } from "../attachmentBuilders"
import { expectNoText, expectText, findField, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"
import { expectStoredContent } from "../storedContent"

async function openMemo(availability: SpeechAvailability = "available") {
  const { database, services } = await renderApp({
    memos: [{ title: "Interview", content: "She said: End." }],
    seedDatabase: (seededDatabase, { fileStore }) =>
      insertAttachment(seededDatabase, fileStore, { memoKey: 1, kind: "audio" }),
  })
  services.transcriber.getAvailability.mockResolvedValue(availability)
  await pressControl(/^Interview/)
  return {
    database,
    transcriber: services.transcriber,
  }
}

async function startTranscription() {
  await pressButtons(/^Audio, 1 of 1/, "Transcribe")
  await expectText(/^Transcribing/)
}

it("inserts the transcript of a recording where the cursor was left", async () => {
  const { transcriber, database } = await openMemo()
  const field = await findField("Content")
  await fireEvent(field, "selectionChange", { nativeEvent: { selection: { start: 9, end: 9 } } })
  await fireEvent(field, "focus")
  await fireEvent(field, "blur")
  await startTranscription()

  await act(() => {
    transcriber.emitResult({ text: "Hello.", isFinal: true })
    transcriber.endTranscription()
  })

  await expectText("Added to Content")
  await expectStoredContent(database, "She said: Hello. End.")
  expect(transcriber.startTranscription.mock.lastCall?.[0].audioFile?.uri).toMatch(/^file:.*\.m4a$/)
})

it("keeps the partial text of a cancelled transcription", async () => {
  const { transcriber, database } = await openMemo()
  await startTranscription()
  await act(() => transcriber.emitResult({ text: "Half a", isFinal: false }))

  await pressControl("Stop")

  await expectText(/^Stopped early/)
  await expectStoredContent(database, "She said: End.\n\nHalf a")
})

it("says so when a recording has no speech", async () => {
  const { transcriber } = await openMemo()
  await startTranscription()

  await act(() => transcriber.endTranscription())

  await expectText("No speech found")
})

it("starts once the missing model is downloaded", async () => {
  const { transcriber } = await openMemo("modelMissing")
  await pressButtons(/^Audio, 1 of 1/, "Transcribe")
  transcriber.downloadModel.mockImplementation(async () => {
    transcriber.getAvailability.mockResolvedValue("available")
  })

  await pressControl("Download")

  await expectText(/^Transcribing/)
})

it("starts again on Retry after a failure", async () => {
  const { transcriber } = await openMemo()
  await startTranscription()
  await act(() => transcriber.endTranscription("failed"))

  await pressControl("Retry")

  await expectText(/^Transcribing/)
})

it("offers no Retry once part of the text is in Content", async () => {
  const { transcriber } = await openMemo()
  await startTranscription()
  await act(() => transcriber.emitResult({ text: "Hello.", isFinal: true }))

  await act(() => transcriber.endTranscription("failed"))

  await expectText(/stopped unexpectedly/)
  await expectNoText("Retry")
})
