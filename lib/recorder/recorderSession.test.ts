import { expect, it, vi } from "vitest"

import type { AttachmentSource } from "@/lib/attachments/attachmentSource"
import { createFakeAudioRecorder } from "@/test/fakes/audioRecorder"
import { createFakeFileServices } from "@/test/fakes/fileServices"

import { createRecorderSession } from "./recorderSession"

function createSession() {
  const { fileStore } = createFakeFileServices()
  const audioRecorder = createFakeAudioRecorder(fileStore)
  const options = {
    memoKey: 1,
    attachSource: vi.fn(async (_source: AttachmentSource) => true),
    onChange: vi.fn(),
  }
  return {
    ...options,
    audioRecorder,
    session: createRecorderSession({ audioRecorder, fileStore }, options),
  }
}

it("retries a failed save with the same file", async () => {
  const { session, attachSource, onChange } = createSession()
  attachSource.mockResolvedValueOnce(false)
  await session.startRecording()
  await session.saveRecording()
  expect(onChange).toHaveBeenLastCalledWith({ status: "saveFailed" })

  await session.saveRecording()

  expect(attachSource.mock.calls[1]).toEqual(attachSource.mock.calls[0])
  expect(onChange).toHaveBeenLastCalledWith({ status: "closed" })
})

it("starts and saves once when both commands are repeated without waiting", async () => {
  const { session, attachSource, audioRecorder } = createSession()

  await Promise.all([
    session.startRecording(),
    session.startRecording(),
    session.saveRecording(),
    session.saveRecording(),
  ])

  expect(audioRecorder.startRecording).toHaveBeenCalledOnce()
  expect(attachSource).toHaveBeenCalledOnce()
})

it("attaches nothing for a recording under half a second", async () => {
  const { session, attachSource, audioRecorder } = createSession()
  await session.startRecording()
  audioRecorder.setStatus({ durationMs: 80 })

  await session.saveRecording()

  expect(attachSource).not.toHaveBeenCalled()
})

it("ignores an interruption during the permission prompt", async () => {
  const { session, attachSource, audioRecorder, onChange } = createSession()
  const permission = Promise.withResolvers<boolean>()
  audioRecorder.requestPermission.mockReturnValueOnce(permission.promise)
  const start = session.startRecording()
  await vi.waitFor(() => expect(audioRecorder.requestPermission).toHaveBeenCalled())

  const interruption = session.interruptRecording()
  permission.resolve(true)
  await Promise.all([start, interruption])

  expect(onChange).toHaveBeenLastCalledWith({ status: "active", recording: expect.anything() })
  expect(attachSource).not.toHaveBeenCalled()
})
