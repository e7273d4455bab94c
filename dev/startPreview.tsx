import { registerRootComponent } from "expo"

import { App } from "@/app/App"

import { parseDatasetName, seedDataset } from "./datasets/datasets"
import { loadFonts } from "./fonts"
import { createPreviewServices } from "./services/previewServices"

export async function startPreview(): Promise<void> {
  const datasetName = parseDatasetName(new URLSearchParams(location.search).get("dataset"))
  const services = await seedDataset(
    await createPreviewServices(`sheaf-${datasetName}`),
    datasetName,
  )
  await loadFonts()
  registerRootComponent(() => <App services={services} />)
}
