import { execFileSync } from "node:child_process"
import { createRequire } from "node:module"

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli")

/** Runs the Expo CLI without its network requests, and throws if it fails. */
export function runExpo(commandArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  })
}
