import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"

import type { WakeLock } from "@/lib/services/backupServices"

// Android rejects both calls while the app has no activity, and then there is no screen to keep on.
export const wakeLock: WakeLock = {
  acquireLock: tag => void activateKeepAwakeAsync(tag).catch(() => undefined),
  releaseLock: tag => void deactivateKeepAwake(tag).catch(() => undefined),
}
