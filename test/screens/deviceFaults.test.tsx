// Covers the faults that no feature's own tests inject. An unhandled rejection fails the run.
import { act, render, screen, waitFor } from "@testing-library/react-native"
import { beforeEach, describe, expect, it, vi } from "vitest"

import { App } from "@/app/App"

import {
  createImageBytes,
  FILE_HEADERS,
  insertAttachment,
  writeSourceFile,
} from "../attachmentBuilders"
import { createFakeServices, type FakeServices } from "../fakes/services"
import { installFakeTimers } from "../fakeTimers"
import { writeDocuments } from "../importFixtures"
import { expectText, fillField, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"
import { expectStoredContent } from "../storedContent"

const MAX_TIMEOUT_MS = 300_000
const DRAFT = "Do not lose this"
const STORAGE_FULL = /storage is full/
const UNEXPECTED = /Something went wrong/
const TIMED_OUT = /took too long/
const NOT_SCHEDULED = /didn’t accept this reminder/

const FAULTS = {
  fullDisk: () => Promise.reject(new Error("ENOSPC: no space left on device")),
  rejection: () => Promise.reject(new Error("injected failure")),
  noResponse: () => new Promise(() => undefined),
}

/** The buttons that lead to a service call. */
const ACTIONS = {
  addFile: ["Add file"],
  addMedia: ["Add photos or videos"],
  addPosition: ["Add place", "Use current position"],
  addReminder: ["Add reminder", "Set reminder"],
  backUp: [/^Back up and restore/, "Back up now", "Choose where to save"],
  dictate: ["Dictate"],
  exportMemos: ["Export", "Export 1 memo"],
  extractText: ["Photo, 1 of 1", "Extract text"],
  importFiles: ["Import", "Choose files"],
  pickDate: [/^Date and time/],
  recordAudio: ["Record audio"],
  restore: [/^Back up and restore/, /^Restore from a backup/],
  sharePhoto: ["Photo, 1 of 1", "Share"],
  shareText: ["Memo options", "Share as text"],
  takePhoto: ["Camera", "Take photo"],
}

type Action = keyof typeof ACTIONS
type Fault = keyof typeof FAULTS
type MethodPath = `${keyof FakeServices}.${string}`
type FaultCase = [MethodPath, Fault, Action, expectedMessage: RegExp]

beforeEach(() => {
  installFakeTimers({ toFake: ["setInterval", "clearInterval"], shouldAdvanceTime: true })
  vi.spyOn(console, "warn").mockReturnValue()
})

function preparePickers(services: FakeServices, action?: Action) {
  const { documentPicker, fileStore, mediaPicker } = services
  mediaPicker.pickFromLibrary.mockImplementation(async () => [
    await writeSourceFile(fileStore, "Clip.mp4", FILE_HEADERS.video),
  ])
  mediaPicker.captureWithCamera.mockImplementation(async () => [
    await writeSourceFile(fileStore, "Photo.jpg", await createImageBytes(4, 3)),
  ])
  documentPicker.pickDocuments.mockImplementation(() =>
    writeDocuments(
      services,
      action === "addFile" ? { "Talk.m4a": FILE_HEADERS.audio } : { "Notes.zip": { "a.md": "a" } },
    ),
  )
}

async function renderWithFault(methodPath: MethodPath, fault: Fault, action?: Action) {
  const services = createFakeServices()
  preparePickers(services, action)
  const [serviceName, methodName] = methodPath.split(".") as [keyof FakeServices, string]
  const failingMethod = vi.fn(FAULTS[fault])
  const hasPhoto = action === "extractText" || action === "sharePhoto"
  const { database } = await renderApp({
    services,
    memos: [{ title: "Kyoto" }],
    seedDatabase: async seededDatabase => {
      if (hasPhoto) await insertAttachment(seededDatabase, services.fileStore, { memoKey: 1 })
      Object.assign(services[serviceName]!, { [methodName]: failingMethod })
    },
  })
  return { database, waitForCall: () => waitFor(() => expect(failingMethod).toHaveBeenCalled()) }
}

async function expireTimeouts(fault: Fault) {
  if (fault === "noResponse") await act(() => vi.advanceTimersByTime(MAX_TIMEOUT_MS))
}

function countSpinners() {
  return screen.container.queryAll(({ type }) => /ActivityIndicator|ProgressBar/.test(type)).length
}

async function expectNoSpinner() {
  await waitFor(() => expect(countSpinners()).toBe(0))
}

describe("in the editor", () => {
  it.each<FaultCase>([
    ["audioRecorder.requestPermission", "rejection", "recordAudio", /couldn’t record/],
    ["audioRecorder.startRecording", "noResponse", "recordAudio", /couldn’t record/],
    ["datePicker.pickDate", "rejection", "pickDate", UNEXPECTED],
    ["documentPicker.pickDocuments", "rejection", "addFile", UNEXPECTED],
    ["fileStore.copyFile", "noResponse", "addFile", TIMED_OUT],
    ["fileStore.moveFile", "fullDisk", "addMedia", STORAGE_FULL],
    ["flagStore.setItem", "fullDisk", "addMedia", STORAGE_FULL],
    ["flagStore.setItem", "noResponse", "addMedia", TIMED_OUT],
    ["imageProcessor.encodeImage", "fullDisk", "takePhoto", STORAGE_FULL],
    ["imageProcessor.encodeImage", "noResponse", "takePhoto", TIMED_OUT],
    ["locator.getCurrentCoordinates", "noResponse", "addPosition", /couldn’t be found/],
    ["locator.isServiceEnabled", "noResponse", "addPosition", TIMED_OUT],
    ["locator.requestPermission", "rejection", "addPosition", UNEXPECTED],
    ["mediaInspector.getAudioDurationMs", "noResponse", "addFile", TIMED_OUT],
    ["mediaInspector.inspectVideo", "noResponse", "addMedia", TIMED_OUT],
    ["mediaPicker.captureWithCamera", "rejection", "takePhoto", UNEXPECTED],
    ["mediaPicker.requestCameraPermission", "rejection", "takePhoto", /Camera access is off/],
    ["scheduler.getPermissions", "rejection", "addReminder", NOT_SCHEDULED],
    ["scheduler.listPendingNotifications", "rejection", "addReminder", NOT_SCHEDULED],
    ["scheduler.scheduleNotification", "noResponse", "addReminder", NOT_SCHEDULED],
    ["shareSheet.shareFile", "rejection", "sharePhoto", UNEXPECTED],
    ["shareSheet.shareText", "rejection", "shareText", UNEXPECTED],
    ["textRecognizer.recognizeText", "noResponse", "extractText", /couldn’t be read/],
    ["transcriber.requestPermission", "rejection", "dictate", /stopped unexpectedly/],
  ])("reports %s with %s, and keeps the draft", async (methodPath, fault, action, message) => {
    const { database, waitForCall } = await renderWithFault(methodPath, fault, action)
    await pressButtons(/^Kyoto/)
    await fillField("Content", DRAFT)

    await pressButtons(...ACTIONS[action])
    await waitForCall()
    await expireTimeouts(fault)

    await expectText(message)
    await expectNoSpinner()
    await expectStoredContent(database, DRAFT)
  })

  it("offers Cancel when a picker closes without a response", async () => {
    await renderWithFault("mediaPicker.pickFromLibrary", "noResponse", "addFile")

    await pressButtons(/^Kyoto/, ...ACTIONS.addMedia, "Cancel", ...ACTIONS.addFile)

    expect(await screen.findByRole("button", { name: /^Audio, 1 of 1/ })).toBeOnTheScreen()
  })

  it("reports speech recognition that does not answer the availability check", async () => {
    const { waitForCall } = await renderWithFault("transcriber.getAvailability", "noResponse")
    await pressButtons(/^Kyoto/)

    await waitForCall()
    await expireTimeouts("noResponse")

    await expectText(/speech recognition isn’t responding/)
  })

  it("reports audio that does not start playing", async () => {
    const { services } = await renderApp({
      memos: [{ title: "Kyoto" }],
      seedDatabase: (database, { fileStore }) =>
        insertAttachment(database, fileStore, { memoKey: 1, kind: "audio" }),
    })
    const player = { play: FAULTS.rejection, pause: vi.fn(), seekTo: vi.fn(), release: vi.fn() }
    services.createAudioPlayer.mockReturnValue(player)

    await pressButtons(/^Kyoto/, /^Audio/, "Play")

    await expectText(UNEXPECTED)
  })
})

describe("under More", () => {
  it.each<FaultCase>([
    ["archiver.createArchive", "fullDisk", "backUp", STORAGE_FULL],
    ["archiver.createArchive", "rejection", "exportMemos", /Nothing was exported/],
    ["archiver.extractArchive", "fullDisk", "importFiles", STORAGE_FULL],
    ["archiver.listEntries", "rejection", "restore", UNEXPECTED],
    ["directoryPicker.pickDirectory", "rejection", "backUp", UNEXPECTED],
    ["documentPicker.pickDocuments", "rejection", "importFiles", UNEXPECTED],
    ["pickedDirectory.saveFile", "rejection", "backUp", /No backup was made/],
  ])("reports %s with %s during %s", async (methodPath, fault, action, message) => {
    await renderWithFault(methodPath, fault, action)

    await pressButtons("More", ...ACTIONS[action])

    await expectText(message)
    await expectNoSpinner()
  })

  it.each<[MethodPath, Action]>([
    ["archiver.listEntries", "backUp"],
    ["archiver.listEntries", "importFiles"],
    ["archiver.listEntries", "restore"],
    ["pickedDirectory.saveFile", "backUp"],
  ])("cancels a wait for %s during %s", async (methodPath, action) => {
    const { waitForCall } = await renderWithFault(methodPath, "noResponse", action)
    await pressButtons("More", ...ACTIONS[action])
    await waitForCall()
    expect(countSpinners()).toBe(1)

    await pressButtons("Cancel")

    await expectNoSpinner()
  })

  it("reports a rejected authentication", async () => {
    await renderWithFault("authenticator.authenticateUser", "rejection")

    await pressButtons("More", "Settings")
    await pressControl(/^App lock/, "switch")

    await expectText(/couldn’t confirm/)
  })
})

describe("at launch", () => {
  it.each<[MethodPath, Fault]>([
    ["fileStore.deleteEntry", "rejection"],
    ["fileStore.getFileSize", "rejection"],
    ["flagStore.getItem", "noResponse"],
    ["scheduler.setLabels", "rejection"],
  ])("shows the memos despite %s with %s", async (methodPath, fault) => {
    const { waitForCall } = await renderWithFault(methodPath, fault)

    await waitForCall()
    await expireTimeouts(fault)

    await expectText("Kyoto")
  })

  it("shows the memos when the disk is too full for any write", async () => {
    await renderApp({
      memos: [{ title: "Kyoto" }],
      seedDatabase: async (_database, services) => services.setSqlFault(/^begin immediate/),
    })

    await expectText("Kyoto")
  })

  it("leaves the splash screen when the database does not open in time", async () => {
    const services = createFakeServices()
    services.openSqlConnection.mockReturnValue(new Promise(() => undefined))
    await render(<App services={services} />)

    await expireTimeouts("noResponse")

    await expectText("Sheaf couldn’t open your memos")
  })
})
