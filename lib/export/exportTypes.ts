import type { StagedProgress } from "@/lib/jobs/stagedProgress"

export type ExportProgress = StagedProgress<"collecting" | "compressing">

/** A temporary file, which lasts until the next launch. */
export interface ExportedFile {
  uri: string
  mime: string
}
