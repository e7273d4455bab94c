import { useServices } from "@/lib/services/servicesContext"

/** In degrees. */
interface FitLimits {
  /** How much the map shows around a single location. */
  minSpan: number
  /** The widest spread of memos that the map can show at once. */
  maxLngSpan: number
}

// On a phone, Apple's and Google's maps do not zoom out to the whole world.
const NATIVE_LIMITS: FitLimits = { minSpan: 0.02, maxLngSpan: 50 }
// The offline map has no streets, so it needs coasts and cities in view.
const OFFLINE_LIMITS: FitLimits = { minSpan: 4, maxLngSpan: 360 }

export function useFitLimits(): FitLimits {
  return useServices().NativeMap ? NATIVE_LIMITS : OFFLINE_LIMITS
}
