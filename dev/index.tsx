import "@expo/metro-runtime"
// Installs the loader for the dynamic import below.
import "expo"

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web"
import { TextInput } from "react-native"

// The bottom sheet's input calls this on blur, and react-native-web has only the older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
})

// react-native-web's input ref is the DOM element, which has another name for this method.
Object.assign(HTMLTextAreaElement.prototype, {
  setSelection(this: HTMLTextAreaElement, start: number, end: number): void {
    this.setSelectionRange(start, end)
  },
})

// Skia reads CanvasKit when it is imported, so the app is imported afterwards.
void LoadSkiaWeb({ locateFile: fileName => `/vendor/${fileName}` })
  .then(() => import("./startPreview"))
  .then(({ startPreview }) => startPreview())
