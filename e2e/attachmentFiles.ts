import type { Page } from "@playwright/test"

import { pressControl } from "./preview"

type PickedFile = { name: string; mimeType: string; buffer: Buffer }

export function createFile(
  name: string,
  content: string | Buffer,
  mimeType = "application/octet-stream",
) {
  return { name, mimeType, buffer: Buffer.from(content) }
}

/** Presses a button that opens a picker, and picks `files` in it. */
export async function pickFiles(page: Page, buttonName: string, ...files: PickedFile[]) {
  const fileChooser = page.waitForEvent("filechooser")
  await pressControl(page, buttonName)
  await (await fileChooser).setFiles(files)
}

/** Returns an image with a black square in its center. The rest is transparent in a PNG. */
export async function createImageFile(
  page: Page,
  width: number,
  height: number,
  format: "jpeg" | "png",
) {
  const dataUrl = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement("canvas"), size)
      canvas.getContext("2d")!.fillRect(size.width / 2 - 100, size.height / 2 - 100, 200, 200)
      return canvas.toDataURL(size.mime)
    },
    { width, height, mime: `image/${format}` },
  )
  const content = Buffer.from(dataUrl.split(",")[1]!, "base64")
  return createFile(`photo.${format}`, content, `image/${format}`)
}

/** Records about two seconds of a setting sun. */
export async function createVideoFile(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 360 })
    const context = canvas.getContext("2d")!
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: "video/webm" })
    const recording = new Promise<BlobEvent>(resolve => (recorder.ondataavailable = resolve))
    recorder.start()
    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      context.fillStyle = "lightsalmon"
      context.fillRect(0, 0, 640, 360)
      context.fillStyle = "lemonchiffon"
      context.fill(new Path2D(`M270 ${170 + frameIndex * 3} a50 50 0 1 1 0 1`))
      context.fillStyle = "steelblue"
      context.fillRect(0, 240, 640, 120)
      await new Promise(resolve => setTimeout(resolve, 100))
    }
    recorder.stop()
    return Array.from(new Uint8Array(await (await recording).data.arrayBuffer()))
  })
  return createFile("Sunset.webm", Buffer.from(bytes), "video/webm")
}

/** Makes each later file write of the preview hang, until the page is reloaded. */
export function suspendFileWrites(page: Page) {
  return page.evaluate(() => {
    Cache.prototype.put = () => new Promise(() => undefined)
  })
}
