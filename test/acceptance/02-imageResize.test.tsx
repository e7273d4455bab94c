import { expect, it } from "vitest"

import { attachments } from "@/lib/database/schema"

import { createImageBytes, writeSourceFile } from "../attachmentBuilders"
import { decodeStoredImage } from "../attachmentFixture"
import { createFakeServices } from "../fakes/services"
import { findControl, pressButtons } from "../interactions"
import { renderApp } from "../renderApp"

it("stores a 4000×3000 photo at 1024×768", async () => {
  const services = createFakeServices()
  const { fileStore, mediaPicker } = services
  const photo = await writeSourceFile(fileStore, "IMG_1.jpg", await createImageBytes(4000, 3000))
  mediaPicker.pickFromLibrary.mockResolvedValue([photo])
  const { database } = await renderApp({ services, memos: [{ title: "Kyoto" }] })

  await pressButtons(/^Kyoto/, "Add photos or videos")
  await findControl("Photo, 1 of 1")

  const [attachment] = await database.select().from(attachments)
  const image = await decodeStoredImage(fileStore, attachment!.fileUri)
  expect(image).toMatchObject({ width: 1024, height: 768 })
})
