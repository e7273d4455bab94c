import { App } from "@/app/App"
import { registerRootComponent } from "expo"

import { addDatasetSeeding, parseDatasetName } from "./datasets/datasets"
import { loadFonts } from "./fonts"
import { createPreviewServices } from "./services/previewServices"

export async function startPreview(): Promise<void> {
  const datasetName = parseDatasetName(new URLSearchParams(location.search).get("dataset"))
  const services = addDatasetSeeding(
    await createPreviewServices(`sheaf-${datasetName}`),
    datasetName,
  )
  await loadFonts()
  registerRootComponent(() => <App services={services} />)
}
