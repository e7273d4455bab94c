import { useEffect } from "react"

import { useDatabase } from "@/lib/database/databaseContext"
import { startBackgroundRecognition } from "@/lib/recognition/backgroundRecognition"
import { useServices } from "@/lib/services/servicesContext"

/** Makes the text in imported photos searchable, for as long as the app runs. */
export function RecognitionHost() {
  const database = useDatabase()
  const services = useServices()
  useEffect(() => startBackgroundRecognition(database, services), [database, services])
  return null
}
