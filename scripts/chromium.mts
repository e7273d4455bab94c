import { existsSync } from "node:fs"
import path from "node:path"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"]

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromium(): string {
  const { PATH = "", CHROMIUM_PATH }: Partial<Record<string, string>> = process.env
  const directories = PATH.split(path.delimiter)
  const candidates = directories.flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  )
  const executablePath = CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is unset`)
  }
  return executablePath
}
