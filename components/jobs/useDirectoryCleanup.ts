import { useEffect } from "react"

import { logError } from "@/lib/errors/logError"
import { useServices } from "@/lib/services/servicesContext"

/** Deletes the directory at `directoryUri` when that value changes or the component unmounts. */
export function useDirectoryCleanup(directoryUri: string | null | undefined): void {
  const { fileStore } = useServices()
  useEffect(() => {
    if (directoryUri) return () => void fileStore.deleteEntry(directoryUri).catch(logError)
  }, [directoryUri, fileStore])
}
