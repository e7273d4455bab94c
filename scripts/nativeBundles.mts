import { globSync, readFileSync, statSync } from "node:fs"

import packageJson from "../package.json" with { type: "json" }
import { runExpo } from "./expoCli.mts"

export interface NativeBundle {
  platform: string
  byteCount: number
  /** Relative to the repository root, with forward slashes. */
  sourcePaths: string[]
}

function readNativeBundle(platform: string): NativeBundle {
  const pattern = `dist/_expo/static/js/${platform}/*.hbc`
  const [bundlePath] = globSync(pattern)
  if (!bundlePath) throw new Error(`no Hermes bundle matches ${pattern}`)
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] }
  const sourcePaths = sources.map(source =>
    source.replace(process.cwd(), "").replaceAll("\\", "/").replace(/^\//, ""),
  )
  if (!sourcePaths.includes("app/App.tsx")) {
    throw new Error(`the source map of ${bundlePath} does not list app/App.tsx`)
  }
  return { platform, byteCount: statSync(bundlePath).size, sourcePaths }
}

/** Compiles the phone entry to Hermes bytecode in dist/. */
export function exportNativeBundles(): NativeBundle[] {
  runExpo(["export", "--platform", "ios", "--platform", "android", "--source-maps"])
  return ["ios", "android"].map(readNativeBundle)
}

/** Lists the bundled packages, and the direct dependencies, which add native code and fonts. */
export function listShippedPackages(bundles: NativeBundle[]): string[] {
  const bundledNames = bundles
    .flatMap(bundle => bundle.sourcePaths)
    .flatMap(sourcePath => /^node_modules\/((@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? [])
  return [...new Set([...bundledNames, ...Object.keys(packageJson.dependencies)])].sort()
}
