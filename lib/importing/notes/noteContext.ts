import type { FileIndex } from "../fileIndex"
import type { CreateImportKey } from "../importKey"
import type { SourceFile } from "../sourceFiles"

/** What a parser knows besides the note itself. */
export interface NoteContext extends FileIndex {
  file: SourceFile
  createImportKey: CreateImportKey
}
