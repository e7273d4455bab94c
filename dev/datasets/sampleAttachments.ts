import { Asset } from "expo-asset"

import { storeRecognizedLines } from "@/lib/attachments/attachmentRepository"
import type { AttachmentSource } from "@/lib/attachments/attachmentSource"
import { importAttachments } from "@/lib/attachments/importAttachments"

import coastSvg from "./images/coast.svg"
import mountainSvg from "./images/mountain.svg"
import ramenSvg from "./images/ramen.svg"
import shrineSvg from "./images/shrine.svg"
import sketchSvg from "./images/sketch.svg"
import { createSampleAudio } from "./sampleAudio"
import type { SampleContext } from "./sampleContext"
import { createSamplePdf } from "./samplePdf"
import { flattenToJpeg } from "../services/attachments/browserMedia"

const IMAGE_WIDTH = 1024
const AUDIO_DURATION_MS = 42_000

const RAMEN_METADATA = {
  capturedAt: "2026-11-20T19:05:00",
  capturedUtcOffsetMinutes: null,
  capturedLat: 45.5231,
  capturedLng: -122.6415,
}
const PASSPORT_FORM_PAGES = [
  ["Passport renewal", "Family name", "Given names", "Date of birth", "Current passport number"],
  ["Declaration", "Date", "Signature"],
]
const RAIL_PASS_PAGES = [["Rail pass voucher", "2 adults, 7 days", "Total paid: 336.00 USD"]]

function rasterizeSvg(svg: number, height = 768): Promise<AttachmentSource> {
  return flattenToJpeg({ uri: Asset.fromModule(svg).uri, width: IMAGE_WIDTH, height }, 0.95)
}

function createObjectUri(data: string | Uint8Array): string {
  return URL.createObjectURL(new Blob([data as BlobPart]))
}

async function createSourcesByTitle(): Promise<Record<string, AttachmentSource[]>> {
  const [coast, mountain, ramen, shrine, sketch] = await Promise.all([
    rasterizeSvg(coastSvg),
    rasterizeSvg(mountainSvg),
    rasterizeSvg(ramenSvg),
    rasterizeSvg(shrineSvg),
    rasterizeSvg(sketchSvg, IMAGE_WIDTH),
  ])
  const audio = {
    uri: createObjectUri(createSampleAudio(AUDIO_DURATION_MS)),
    durationMs: AUDIO_DURATION_MS,
  }
  const form = { uri: createObjectUri(createSamplePdf(PASSPORT_FORM_PAGES)), fileName: "Form.pdf" }
  const voucher = {
    uri: createObjectUri(createSamplePdf(RAIL_PASS_PAGES)),
    fileName: "Voucher.pdf",
  }
  return {
    "Fushimi Inari at dawn": [shrine, mountain, audio, ramen],
    "Rail passes": [voucher],
    "Plant shelf for the balcony": [{ ...sketch, kind: "drawing" }],
    "Lake Kawaguchi": [mountain],
    "Renew passport": [form],
    "Weeknight shoyu ramen": [{ ...ramen, photoMetadata: RAMEN_METADATA }],
    "The lighthouse walk": [coast],
  }
}

export async function seedSampleAttachments({
  database,
  services,
  getMemoByTitle,
}: SampleContext): Promise<void> {
  for (const [title, sources] of Object.entries(await createSourcesByTitle())) {
    const memoKey = getMemoByTitle(title).key
    const { attachments, failures } = await importAttachments(database, services, {
      memoKey,
      sources,
    })
    if (failures[0]) throw failures[0].error
    // Skips background recognition, whose fixed text would make every photo match a search.
    for (const { id } of attachments) await storeRecognizedLines(database, id, null)
  }
}
