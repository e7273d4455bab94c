import type { CoreServices } from "./coreServices"

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export type Services = CoreServices
