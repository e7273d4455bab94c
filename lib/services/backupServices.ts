import type { Archiver } from "./archiver"

export interface BackupServices {
  archiver: Archiver
}
