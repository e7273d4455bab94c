import { useStore } from "jotai"
import { useTranslation } from "react-i18next"

import { useRequestConfirmation } from "@/components/ui/ConfirmDialog"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { activeImportAtom, useRunImport } from "@/lib/attachments/importState"
import { pickAttachments, type PickRequest } from "@/lib/attachments/pickAttachments"
import { useDatabase } from "@/lib/database/databaseContext"
import { logError } from "@/lib/errors/logError"
import { useServices } from "@/lib/services/servicesContext"

/** Returns a function that opens a picker or the camera, and resolves to what it attached. */
export function usePickAttachments(): (request: PickRequest) => Promise<Attachment[]> {
  const { t } = useTranslation()
  const store = useStore()
  const database = useDatabase()
  const services = useServices()
  const runImport = useRunImport()
  const requestConfirmation = useRequestConfirmation()

  async function requestCameraAccess(): Promise<boolean> {
    if (await services.mediaPicker.requestCameraPermission().catch(logError)) return true
    const isConfirmed = await requestConfirmation({
      title: t("attachments.cameraDeniedTitle"),
      message: t("attachments.cameraDeniedMessage"),
      confirmLabel: t("common.openSettings"),
    })
    if (isConfirmed) await services.systemUi.openAppSettings().catch(logError)
    return false
  }

  return async request => {
    const usesCamera = request.origin === "photoCamera" || request.origin === "videoCamera"
    if (usesCamera && !(await requestCameraAccess())) return []
    // A double tap must not open a second picker.
    if (store.get(activeImportAtom)) return []
    const controller = new AbortController()
    const { signal } = controller
    const result = await runImport(
      onProgress => pickAttachments(database, services, { ...request, signal }, onProgress),
      controller,
    )
    return result.attachments
  }
}
