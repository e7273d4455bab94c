import { globSync, readFileSync } from "node:fs"

import { defineConfig, type Plugin, type TestProjectInlineConfiguration } from "vitest/config"
import { reactNative } from "vitest-native"

/** Does for tests what Babel's inline-import does for the bundle. */
const sqlTextPlugin: Plugin = {
  name: "sql-text",
  load: id =>
    id.endsWith(".sql") ? `export default ${JSON.stringify(readFileSync(id, "utf8"))}` : null,
}

/** Listed in `setupFiles`, these files would run before vitest-native can load React Native. */
const nativeSetupPlugin: Plugin = {
  name: "native-setup",
  enforce: "post",
  config: () => ({ test: { setupFiles: globSync("test/setup/native/*") } }),
}

/** What vitest-native prints for every file: it reads each deprecated export of React Native. */
const LOADER_NOISE_PATTERN = /resolves to two different files|DrawerLayoutAndroid is deprecated/

const resolve = { alias: { "@": import.meta.dirname } }

function createNativeProject(platform: "ios" | "android"): TestProjectInlineConfiguration {
  return {
    resolve,
    plugins: [
      sqlTextPlugin,
      reactNative({
        engine: "native",
        platform,
        transform: ["@rn-primitives/portal"],
        presets: { navigation: false, screens: false, flashList: false },
      }),
      nativeSetupPlugin,
    ],
    test: {
      name: platform,
      include: ["{app,components,test}/**/*.test.tsx", "platform/**/*.test.{ts,tsx}"],
      setupFiles: ["test/setup/timeZone.ts"],
      // Worker threads ignore a change of TZ.
      pool: "forks",
      testTimeout: 60_000,
      hookTimeout: 60_000,
    },
  }
}

export default defineConfig({
  test: {
    onConsoleLog: log => !LOADER_NOISE_PATTERN.test(log),
    projects: [
      {
        resolve,
        plugins: [sqlTextPlugin],
        test: {
          name: "lib",
          include: ["{lib,components,test}/**/*.test.ts"],
          setupFiles: ["test/setup/timeZone.ts"],
          testTimeout: 60_000,
          // These tests mock no module, so their files can share one import of each.
          isolate: false,
          restoreMocks: true,
        },
      },
      createNativeProject("ios"),
      createNativeProject("android"),
    ],
  },
})
