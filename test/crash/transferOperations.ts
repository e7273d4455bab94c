import { openBackupArchive, unlockBackup } from "@/lib/backup/backupArchive"
import { createBackup } from "@/lib/workflows/createBackup"
import { restoreBackup } from "@/lib/workflows/restoreBackup"

import { importDocuments } from "../importing"
import { createTestJob } from "../jobs"
import {
  getExternalUri,
  writeDocument,
  writeMediaFiles,
  type OperationContext,
} from "./operationContext"
import { createNodePickedDirectory } from "../node/pickedDirectory"

export async function importNotes(context: OperationContext) {
  const { database, services, label, text } = context
  const mediaFiles = await writeMediaFiles(context)
  const links = mediaFiles.map(file => `![](${file.fileName})`)
  const notes = [[], links.slice(0, 1), links.slice(1)].map((noteLinks, index) =>
    writeDocument(
      context,
      `${label}-note${index}.md`,
      `---\ntags: [${label}/${label}-child${index}]\n---\n${text}\n${noteLinks.join("\n")}`,
    ),
  )
  await importDocuments(database, services, [...mediaFiles, ...(await Promise.all(notes))])
}

export async function importCsv(context: OperationContext) {
  const rows = [1, 2, 3].map(day => `2027-04-0${day},${context.label}-payee${day},-${day}.50`)
  const text = ["Date,Payee,Amount", ...rows].join("\n")
  const document = await writeDocument(context, `${context.label}.csv`, text)
  await importDocuments(context.database, context.services, [document])
}

export async function backUpLibrary({ database, services }: OperationContext) {
  const directoryUri = getExternalUri(services, "backups/")
  await services.fileStore.deleteEntry(directoryUri)
  const directory = createNodePickedDirectory(services.fileStore, directoryUri)
  await createBackup(database, services, { directory }, createTestJob())
}

export async function restoreLibrary({ database, services }: OperationContext) {
  const [file] = await services.fileStore.listEntries(getExternalUri(services, "backups/"))
  const backup = await unlockBackup(services, await openBackupArchive(services, file!.uri))
  await restoreBackup(database, services, backup, createTestJob())
}
