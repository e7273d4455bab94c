import type { Database } from "@/lib/database/database"
import { openDatabase } from "@/lib/database/openDatabase"
import { settings } from "@/lib/database/schema"
import type { Services } from "@/lib/services/services"
import type { SqlConnection } from "@/lib/services/sqlConnection"
import { initializeSettings } from "@/lib/settings/settingsRepository"

import { seedEdgeCaseLibrary } from "./edgeCaseLibrary"
import { seedLargeLibrary } from "./largeLibrary"
import { seedSampleLibrary } from "./sampleLibrary"
import { setSplashMessage } from "../services/core/splashScreen"

const SEED_FUNCTIONS = {
  sample: seedSampleLibrary,
  large: seedLargeLibrary,
  edgeCases: seedEdgeCaseLibrary,
}
const DATASET_NAMES = ["sample", "empty", "large", "edgeCases"] as const

type DatasetName = (typeof DATASET_NAMES)[number]
type SeededDatasetName = keyof typeof SEED_FUNCTIONS

export function parseDatasetName(parameter: string | null): DatasetName {
  return DATASET_NAMES.find(name => name === parameter) ?? "sample"
}

async function seedOnce(
  transaction: Database,
  services: Services,
  datasetName: SeededDatasetName,
): Promise<void> {
  // Settings exist from the first start on, even after every memo has been deleted.
  if ((await transaction.$count(settings)) > 0) return
  setSplashMessage(`Creating the ${datasetName} library. This happens only once.`)
  await initializeSettings(transaction, { ...services.getDeviceLocale(), currencyCode: "USD" })
  await SEED_FUNCTIONS[datasetName](transaction, services)
}

async function openSeededConnection(
  services: Services,
  datasetName: SeededDatasetName,
): Promise<SqlConnection> {
  const connection = await services.openSqlConnection()
  const database = await openDatabase({
    ...services,
    openSqlConnection: () => Promise.resolve(connection),
  })
  await database.runTransaction(transaction => seedOnce(transaction, services, datasetName))
  return connection
}

/** Returns `services` with a connection whose database holds the dataset. */
export async function seedDataset(services: Services, datasetName: DatasetName): Promise<Services> {
  if (datasetName === "empty") return services

  // Seeding can outlast the app's timeout for opening, so it ends first. The app shows a failure.
  const seededConnection = openSeededConnection(services, datasetName)
  await Promise.allSettled([seededConnection])
  return { ...services, openSqlConnection: () => seededConnection }
}
