import "@expo/metro-runtime"

import { App } from "@/app/App"
import { registerRootComponent } from "expo"
import { TextInput } from "react-native"

import { addDatasetSeeding, parseDatasetName } from "./datasets/datasets"
import { loadFonts } from "./fonts"
import { createPreviewServices } from "./services/previewServices"

// The bottom sheet's input calls this on blur, and react-native-web has only the older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
})

async function startPreview(): Promise<void> {
  const datasetName = parseDatasetName(new URLSearchParams(location.search).get("dataset"))
  const services = addDatasetSeeding(
    await createPreviewServices(`sheaf-${datasetName}`),
    datasetName,
  )
  await loadFonts()
  registerRootComponent(() => <App services={services} />)
}

void startPreview()
