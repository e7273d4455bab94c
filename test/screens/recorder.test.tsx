import { screen, waitFor } from "@testing-library/react-native"
import { expect, it, vi } from "vitest"

import type { Database } from "@/lib/database/database"
import { attachments } from "@/lib/database/schema"
import { writeJournalEntry } from "@/lib/recorder/recordingJournal"

import { insertMemo } from "../builders"
import { expectText, findControl, pressButtons, pressControl, setAppState } from "../interactions"
import { renderApp } from "../renderApp"

async function openNewMemo() {
  const app = await renderApp()
  await pressButtons("New memo", /^General/)
  return app
}

async function startRecording() {
  const app = await openNewMemo()
  await pressControl("Record audio")
  await expectText("Recording")
  app.services.audioRecorder.setStatus({ durationMs: 42_000 })
  return app
}

async function expectStoredDurations(database: Database, durationsMs: number[]) {
  await waitFor(async () =>
    expect(await database.select().from(attachments)).toMatchObject(
      durationsMs.map(durationMs => ({ kind: "audio", status: "ready", durationMs })),
    ),
  )
}

it("shows the timer and attaches the recording", async () => {
  const { database } = await startRecording()
  await expectText("0:42")

  await pressControl("Save")

  await expectStoredDurations(database, [42_000])
})

it("pauses and resumes one recording", async () => {
  const { services } = await startRecording()

  await pressControl("Pause")
  await expectText("Paused")
  await pressControl("Resume")

  await expectText("Recording")
  expect(services.audioRecorder.startRecording).toHaveBeenCalledOnce()
})

it("offers Resume after a call has paused the recording", async () => {
  const { services } = await startRecording()

  services.audioRecorder.setStatus({ state: "paused" })

  expect(await findControl("Resume")).toBeEnabled()
})

it("saves on entering the background, and continues in a second recording", async () => {
  const { database } = await startRecording()

  await setAppState("background")
  await expectStoredDurations(database, [42_000])
  await setAppState("active")
  await pressButtons("Record more", "Save")

  await expectStoredDurations(database, [42_000, 1000])
})

it("saves a recording that the system has ended", async () => {
  const { database, services } = await startRecording()

  services.audioRecorder.setStatus({ state: "ended" })

  await expectText(/Everything up to that point is saved/)
  await expectStoredDurations(database, [42_000])
})

it("keeps an otherwise empty memo that closes while recording", async () => {
  const { database } = await startRecording()

  await screen.unmount()

  await vi.waitFor(async () => expect(await database.$count(attachments)).toBe(1), 10_000)
})

it("shows a recording that a crash left unplayable as not saved, with nothing to retry", async () => {
  await renderApp({
    seedDatabase: async (database, { audioRecorder, fileStore, mediaInspector }) => {
      const { key: memoKey } = await insertMemo(database, { isProvisional: true })
      const { uri } = await audioRecorder.startRecording()
      await writeJournalEntry(fileStore, { memoKey, uri })
      vi.spyOn(mediaInspector, "getAudioDurationMs").mockResolvedValue(null)
    },
  })

  await pressControl(/^General/)

  await expectText("Audio wasn’t saved")
  expect(await findControl("Remove")).toBeEnabled()
  expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen()
})

it("deletes the file of a discarded recording", async () => {
  const { database, services } = await startRecording()
  const deleteEntry = vi.spyOn(services.fileStore, "deleteEntry")

  await pressButtons("Discard recording", "Discard")

  await waitFor(() => expect(deleteEntry).toHaveBeenCalledWith(expect.stringMatching(/\.m4a$/)))
  await expectStoredDurations(database, [])
})

it("links to the settings after a refused permission", async () => {
  const { services } = await openNewMemo()
  services.audioRecorder.requestPermission.mockResolvedValue(false)

  await pressButtons("Record audio", "Open settings")

  expect(services.systemUi.openAppSettings).toHaveBeenCalled()
  expect(services.audioRecorder.startRecording).not.toHaveBeenCalled()
})

it("retries when the microphone is busy", async () => {
  const { services } = await openNewMemo()
  vi.spyOn(console, "warn").mockReturnValueOnce()
  services.audioRecorder.startRecording.mockRejectedValueOnce(new Error("injected failure"))

  await pressButtons("Record audio", "Retry")

  await expectText("Recording")
})

it("gives the reason for a failed save before it offers the retry", async () => {
  const { database, services } = await startRecording()
  services.setSqlFault(/^insert into "attachments"/)

  await pressControl("Save")
  await expectText(/storage is full/)
  services.setSqlFault(null)
  await pressButtons("Got it", "Retry")

  await expectStoredDurations(database, [42_000])
})
