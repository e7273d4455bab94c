import type { LockServices } from "@/lib/services/lockServices"

export function createLockServices(): LockServices {
  return {}
}
