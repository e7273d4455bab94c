import { registerRootComponent } from "expo"

import { App } from "@/app/App"

import { parseDatasetName, seedDataset } from "./datasets/datasets"
import { loadFonts } from "./fonts"
import { applyFontScale } from "./fontScale"
import { createPreviewServices } from "./services/previewServices"

export async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search)
  const datasetName = parseDatasetName(parameters.get("dataset"))
  const services = await seedDataset(
    await createPreviewServices(`sheaf-${datasetName}`),
    datasetName,
  )
  await loadFonts()
  if (parameters.has("fontScale")) applyFontScale(Number(parameters.get("fontScale")))
  registerRootComponent(() => <App services={services} />)
}
