import { useEffect, useEffectEvent } from "react"

import { useRootNavigation } from "@/components/navigation/routes"
import { useRunImport } from "@/lib/attachments/importState"
import { findPendingPick } from "@/lib/attachments/pendingPick"
import { recoverPick } from "@/lib/attachments/pickAttachments"
import { useDatabase } from "@/lib/database/databaseContext"
import { logError } from "@/lib/errors/logError"
import { useServices } from "@/lib/services/servicesContext"

/** Finishes a pick during which Android ended the app, and returns the user to its memo. */
export function usePickRecovery(): void {
  const database = useDatabase()
  const services = useServices()
  const navigation = useRootNavigation()
  const runImport = useRunImport()

  const recoverPendingPick = useEffectEvent(async () => {
    const pick = await findPendingPick(services.flagStore)
    if (!pick) return
    const result = await runImport(onProgress => recoverPick(database, services, pick, onProgress))
    if (result.attachments.length > 0) navigation.navigate("Editor", { memoKey: pick.memoKey })
  })

  useEffect(() => {
    recoverPendingPick().catch(logError)
  }, [])
}
