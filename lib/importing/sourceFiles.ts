import type { ListedFile } from "@/lib/files/directoryListing"

const FILE_TYPE_PATTERNS = [
  ["zip", /\.zip$/i],
  ["json", /\.json$/i],
  ["enex", /\.enex$/i],
  ["csv", /\.[ct]sv$/i],
  ["text", /\.(md|markdown|mdown|txt|text)$/i],
] as const

export type FileType = (typeof FILE_TYPE_PATTERNS)[number][0]

export interface SourceFile extends ListedFile {
  modifiedAt?: number
}

export function getFileType(path: string): FileType | undefined {
  return FILE_TYPE_PATTERNS.find(([, pattern]) => pattern.test(path))?.[0]
}

export function getDirectoryPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/") + 1)
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1)
}

export function getStem(path: string): string {
  return getBaseName(path).replace(/\.[^.]+$/, "")
}
