import { setImmediate } from "node:timers/promises"

import { screen } from "@testing-library/react-native"
import { describe, expect, it, vi } from "vitest"

import { attachments } from "@/lib/database/schema"

import { FILE_HEADERS, writeSourceFile } from "../attachmentBuilders"
import { createFakeServices, type FakeServices } from "../fakes/services"
import { expectNoText, expectText, findControl, pressButtons } from "../interactions"
import { relaunchApp, renderApp } from "../renderApp"

const NEVER_SETTLED = new Promise<never>(() => undefined)

/** Attaches a video to a new, empty memo, and suspends the given step forever. */
async function interruptVideo(step: "pick" | "write") {
  const services = createFakeServices()
  const { fileStore, mediaPicker } = services
  const video = await writeSourceFile(fileStore, "IMG_1.mp4", FILE_HEADERS.video)
  mediaPicker.pickFromLibrary.mockResolvedValue([video])
  if (step === "pick") mediaPicker.pickFromLibrary.mockReturnValueOnce(NEVER_SETTLED)
  else vi.spyOn(fileStore, "moveFile").mockReturnValueOnce(NEVER_SETTLED)

  await renderApp({ services })
  await pressButtons("New memo", /^Idea/, "Add photos or videos")
  await expectText(step === "pick" ? "Saving media — keep the app open" : /^1 of 1/)
  return { services, video }
}

/** Unlike an unmount, a kill lets no cleanup write to the database. */
async function killAndRelaunchApp(services: FakeServices) {
  services.setSqlFault(/^begin/)
  await screen.unmount()
  await setImmediate()
  services.setSqlFault(null)
  return renderApp({ services })
}

describe("a kill during the write", () => {
  it("shows the failed badge, and Retry saves the video", async () => {
    const { services } = await interruptVideo("write")

    await killAndRelaunchApp(services)
    await pressButtons(/^Idea/)
    await expectText("Video wasn’t saved")
    await pressButtons("Retry")

    expect(await findControl("Video, 1 of 1, 0:42")).toBeOnTheScreen()
    expect(services.mediaPicker.pickFromLibrary).toHaveBeenCalledOnce()
  })

  it("says so on Retry if the source is gone, and reopens the picker", async () => {
    const { services, video } = await interruptVideo("write")
    await services.fileStore.deleteEntry(video.uri)
    const otherVideo = await writeSourceFile(services.fileStore, "IMG_2.mp4", FILE_HEADERS.video)
    services.mediaPicker.pickFromLibrary.mockResolvedValue([otherVideo])

    const { database } = await killAndRelaunchApp(services)
    await pressButtons(/^Idea/, "Retry")
    await expectText("The original file is no longer available.")
    await pressButtons("Choose again")

    await findControl(/^Video, 1 of 1/)
    expect(await database.select().from(attachments)).toMatchObject([{ fileName: "IMG_2.mp4" }])
  })
})

describe("a kill while the picker copies the video", () => {
  it("keeps the memo, with one failed attachment however often the app is launched", async () => {
    const { services } = await interruptVideo("pick")

    await killAndRelaunchApp(services)
    await findControl(/^Idea/)
    await killAndRelaunchApp(services)
    await pressButtons(/^Idea/)

    await expectText("Attachment wasn’t saved")
    expect(await findControl("Retry")).toBeOnTheScreen()
  })

  it("removes the failed attachment for good", async () => {
    const { services } = await interruptVideo("pick")
    await killAndRelaunchApp(services)

    await pressButtons(/^Idea/, "Remove")
    await expectNoText("Attachment wasn’t saved")
    const { database } = await killAndRelaunchApp(services)

    await findControl("New memo")
    expect(await database.$count(attachments)).toBe(0)
  })

  it("imports the pick that Android recovers, and opens its memo", async () => {
    const { services, video } = await interruptVideo("pick")
    services.mediaPicker.recoverPick.mockResolvedValueOnce([video])

    const { database } = await killAndRelaunchApp(services)

    await findControl(/^Video, 1 of 1/)
    expect(await database.select().from(attachments)).toMatchObject([{ status: "ready" }])
  })
})

it("gives a recovered pick a new memo if closing the editor discarded its empty one", async () => {
  const { services, video } = await interruptVideo("pick")
  services.mediaPicker.recoverPick.mockResolvedValueOnce([video])

  await relaunchApp(services)

  expect(await findControl(/^Video, 1 of 1/)).toBeOnTheScreen()
})
