import { writeFile } from "node:fs/promises"

import type { Database } from "@/lib/database/database"

import type { CrashServices } from "./crashServices"

const SIGNATURES = { gif: "GIF89a", mp4: "\0\0\0\x18ftypmp42", pdf: "%PDF-1.7\n" }
const FILE_BYTE_COUNT = 20_000

export interface OperationInput {
  /** Unique within a workload. */
  label: string
  text: string
  /** Selects the memo or tag to change. */
  targetIndex: number
}

export interface OperationContext extends OperationInput {
  database: Database
  services: CrashServices
}

export function getExternalUri({ fileStore }: CrashServices, path: string) {
  return new URL(`../${path}`, fileStore.documentDirectory).href
}

/** Bypasses the file store: a user's own file has no kill points. */
export async function writeDocument(
  { services }: OperationContext,
  fileName: string,
  text: string,
) {
  const uri = getExternalUri(services, fileName)
  await writeFile(new URL(uri), text)
  return { uri, fileName, mime: null, byteCount: null, exif: null }
}

export function writeMediaFiles(context: OperationContext) {
  const { label } = context
  return Promise.all(
    Object.entries(SIGNATURES).map(([extension, signature]) =>
      writeDocument(context, `${label}.${extension}`, signature.padEnd(FILE_BYTE_COUNT, label)),
    ),
  )
}
