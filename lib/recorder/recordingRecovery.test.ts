import { expect, it, vi } from "vitest"

import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import { failInterruptedWrites, listAttachments } from "@/lib/attachments/attachmentRepository"
import { attachments, memos } from "@/lib/database/schema"
import { createAttachmentFixture } from "@/test/attachmentFixture"
import { createFakeAudioRecorder } from "@/test/fakes/audioRecorder"

import { createRecorderSession } from "./recorderSession"
import { recoverRecordings } from "./recordingRecovery"

/** Starts a recording. A test simulates a crash by not ending the session. */
async function startRecording() {
  const fixture = await createAttachmentFixture()
  const { database, services, fileStore, memoKey, importSources } = fixture
  const session = createRecorderSession(
    { fileStore, audioRecorder: createFakeAudioRecorder(fileStore) },
    {
      memoKey,
      attachSource: async source => (await importSources(source)).attachments.length > 0,
      onChange: vi.fn(),
    },
  )
  await session.startRecording()

  async function runRecovery() {
    await failInterruptedWrites(database)
    await recoverRecordings(database, services)
    return listAttachments(database, memoKey)
  }
  const makeUnplayable = () =>
    vi.spyOn(services.mediaInspector, "getAudioDurationMs").mockResolvedValue(null)
  return { ...fixture, session, runRecovery, makeUnplayable }
}

it("attaches a playable recording", async () => {
  const { runRecovery, listStoredPaths } = await startRecording()

  const rows = await runRecovery()

  expect(rows).toMatchObject([{ kind: "audio", status: "ready", durationMs: 42_000 }])
  expect(listStoredPaths()).toEqual([rows[0]?.fileUri])
})

it("replaces an unplayable recording with a failed attachment", async () => {
  const { runRecovery, makeUnplayable, listStoredPaths } = await startRecording()
  makeUnplayable()

  expect(await runRecovery()).toMatchObject([{ kind: "audio", status: "failed" }])
  expect(listStoredPaths()).toEqual([])
})

it("reports an unplayable recording once when its deletion needs a second launch", async () => {
  const { runRecovery, makeUnplayable, fileStore, listStoredPaths } = await startRecording()
  makeUnplayable()
  vi.spyOn(console, "warn").mockReturnValueOnce()
  vi.spyOn(fileStore, "deleteEntry").mockRejectedValueOnce(new Error("injected failure"))
  await runRecovery()

  expect(await runRecovery()).toHaveLength(1)
  expect(listStoredPaths()).toEqual([])
})

it("keeps a playable recording for the next launch when its row cannot be inserted", async () => {
  const { database, services, runRecovery } = await startRecording()
  vi.spyOn(console, "warn").mockReturnValueOnce()
  vi.spyOn(database, "runTransaction").mockRejectedValueOnce(new Error("injected failure"))
  await recoverRecordings(database, services)

  expect(await runRecovery()).toMatchObject([{ status: "ready" }])
})

it("leaves a recording that has a failed attachment to its Retry", async () => {
  const { session, fileStore, runRecovery } = await startRecording()
  vi.spyOn(fileStore, "moveFile").mockRejectedValueOnce(new Error("injected failure"))
  await session.saveRecording()

  expect(await runRecovery()).toMatchObject([{ status: "failed", bytes: 12 }])
})

it("attaches to a new memo when the recording's memo was discarded", async () => {
  const { database, runRecovery } = await startRecording()
  await database.delete(memos)

  await runRecovery()

  expect(await database.select().from(attachments)).toMatchObject([{ status: "ready" }])
})

it("attaches a recording although another journal entry is empty", async () => {
  const { fileStore, runRecovery } = await startRecording()
  vi.spyOn(console, "warn").mockReturnValueOnce()
  await fileStore.writeFile(resolveStoredPath(fileStore, "recording-journal/a.m4a.json"), "")

  expect(await runRecovery()).toMatchObject([{ status: "ready" }])
})

it("leaves no journal entry after a save", async () => {
  const { session, listStoredPaths } = await startRecording()

  await session.saveRecording()

  expect(listStoredPaths()).toEqual([expect.stringMatching(/^media\/attachments\//)])
})

it("leaves no file after a discard", async () => {
  const { session, listStoredPaths } = await startRecording()

  await session.discardRecording()

  expect(listStoredPaths()).toEqual([])
})
