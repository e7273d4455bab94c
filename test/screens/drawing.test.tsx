import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { expect, it, vi } from "vitest"

import { attachments } from "@/lib/database/schema"

import { expectText, findControl, findField, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

function findHosts(type: string) {
  return screen.getByLabelText(/^Canvas/).queryAll(element => element.type === type)
}

/** The last path is the one under the finger. */
function listStrokes() {
  return findHosts("SkiaPath")
    .slice(0, -1)
    .map(element => element.props)
}

async function resizeCanvas(width: number, height: number) {
  const canvas = await screen.findByLabelText(/^Canvas/)
  await fireEvent(canvas, "layout", { nativeEvent: { layout: { width, height } } })
}

async function openCanvas() {
  const app = await renderApp({ memos: [{ title: "Shelf" }] })
  await pressButtons(/^Shelf/, "Add drawing")
  await resizeCanvas(300, 600)
  return app
}

async function drawStroke(start = { x: 10, y: 10 }, ...points: object[]) {
  const canvas = findHosts("SkiaCanvas")[0]!
  await fireEvent(canvas, "begin", start)
  for (const point of points) await fireEvent(canvas, "update", point)
  await fireEvent(canvas, "finalize")
}

it("draws a smooth stroke in the selected color and width", async () => {
  await openCanvas()
  await pressControl("Green", "radio")
  await pressControl("Thick", "radio")

  await drawStroke({ x: 0, y: 0 }, { x: 20, y: 0 }, { x: 20, y: 40 })

  expect(listStrokes()).toMatchObject([
    { color: "#17804a", strokeWidth: 9, path: "M0 0L0 0Q0 0 10 0Q20 0 20 20L20 40" },
  ])
})

it("restores an undone stroke with Redo", async () => {
  await openCanvas()
  await drawStroke()
  await pressControl("Undo")
  expect(listStrokes()).toHaveLength(0)

  await pressControl("Redo")

  expect(listStrokes()).toHaveLength(1)
})

it("clears the redo history on a new stroke", async () => {
  await openCanvas()
  await drawStroke()
  await pressControl("Undo")

  await drawStroke()

  expect(await findControl("Redo")).toBeDisabled()
})

it("has nothing to save after erasing a blank canvas", async () => {
  await openCanvas()
  await pressControl("Eraser", "radio")

  await drawStroke()

  expect(await findControl("Save")).toBeDisabled()
})

it("scales the drawing and its touches after a rotation", async () => {
  await openCanvas()
  await drawStroke({ x: 100, y: 500 })

  await resizeCanvas(600, 300)
  await drawStroke({ x: 50, y: 250 })

  const [first, second] = listStrokes()
  expect(second?.path).toBe(first?.path)
})

it("attaches a PNG and returns to the memo", async () => {
  const { database } = await openCanvas()
  await drawStroke()

  await pressControl("Save")

  await findField("Content")
  expect(await database.select().from(attachments)).toMatchObject([
    { kind: "drawing", mime: "image/png", status: "ready" },
  ])
})

it("keeps the drawing when the disk is full", async () => {
  const { services } = await openCanvas()
  await drawStroke()
  vi.spyOn(services.fileStore, "writeFile").mockRejectedValueOnce(new Error("ENOSPC"))

  await pressControl("Save")

  await expectText(/storage is full/)
  expect(listStrokes()).toHaveLength(1)
})

it("discards a drawing only after confirmation", async () => {
  await openCanvas()
  await drawStroke()

  await pressButtons("Close", "Keep drawing")
  expect(listStrokes()).toHaveLength(1)

  await pressButtons("Close", "Discard")
  await waitFor(() => expect(screen.queryByLabelText(/^Canvas/)).not.toBeOnTheScreen())
})
