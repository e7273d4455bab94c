import { getBaseName, getDirectoryPath, getStem, type SourceFile } from "./sourceFiles"

/** Finds the files that a note refers to. Only a file of this import can be found. */
export interface FileIndex {
  /** Resolves `link` from `notePath`, or else as the end of any path, as wiki links do. */
  findLinkedFile: (notePath: string, link: string) => SourceFile | undefined
  findFileByStem: (stem: string) => SourceFile | undefined
}

function normalizePath(path: string): string {
  const segments: string[] = []
  for (const segment of path.normalize("NFC").toLowerCase().split(/[/\\]/)) {
    if (segment === "..") segments.pop()
    else if (segment !== "." && segment !== "") segments.push(segment)
  }
  return `/${segments.join("/")}`
}

export function createFileIndex(files: SourceFile[]): FileIndex {
  const entries = files.map(file => ({ file, path: normalizePath(file.path) }))
  const entriesByStem = Object.groupBy(entries, entry => getStem(entry.path))

  return {
    findLinkedFile: (notePath, link) => {
      const pathSuffix = normalizePath(link)
      const resolvedPath = normalizePath(getDirectoryPath(notePath) + link)
      const candidates = entriesByStem[getStem(pathSuffix)] ?? []
      const entry =
        candidates.find(({ path }) => path === resolvedPath) ??
        candidates.find(({ path }) => path.endsWith(pathSuffix)) ??
        // Files that were picked one by one have lost their directories.
        candidates.find(({ path }) => path === `/${getBaseName(pathSuffix)}`)
      return entry?.file
    },
    findFileByStem: stem => entriesByStem[stem.toLowerCase()]?.[0]?.file,
  }
}
