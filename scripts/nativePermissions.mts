import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { DomUtils, parseDocument } from "htmlparser2"

import packageJson from "../package.json" with { type: "json" }
import { runExpo } from "./expoCli.mts"

const PREBUILD_INPUTS = ["package.json", "app.config.ts", "assets", "lib/i18n", "lib/theme"]

export interface NativePermissions {
  /** The purpose string of each iOS permission. */
  iosUsageDescriptions: Record<string, string>
  /** The keys of the purpose strings that each language translates. */
  iosTranslatedKeys: Record<string, string[]>
  /** Entitlements and background modes. */
  iosCapabilities: string[]
  androidPermissions: string[]
}

function readXmlElements(filePath: string, tagName: string) {
  const document = parseDocument(readFileSync(filePath, "utf8"), { xmlMode: true })
  return DomUtils.getElementsByTagName(tagName, document)
}

function readPlistEntries(filePath: string): [key: string, value: string][] {
  return readXmlElements(filePath, "key").map(key => [
    DomUtils.textContent(key),
    DomUtils.textContent(DomUtils.nextElementSibling(key) ?? []).trim(),
  ])
}

function readTranslatedKeys(supportingDirectory: string): Record<string, string[]> {
  const localeDirectories = readdirSync(supportingDirectory).filter(name => name.endsWith(".lproj"))
  return Object.fromEntries(
    localeDirectories.map(name => {
      const text = readFileSync(path.join(supportingDirectory, name, "InfoPlist.strings"), "utf8")
      return [path.parse(name).name, text.match(/(?<=^")\w+/gm) ?? []]
    }),
  )
}

/** Merges the app's manifest with those of its libraries, as Gradle does. */
function readAndroidPermissions(projectDirectory: string): string[] {
  const manifestPaths = [
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
    ...Object.keys(packageJson.dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync),
  ]
  const declarations = manifestPaths
    .flatMap(manifestPath => readXmlElements(manifestPath, "uses-permission"))
    .map(element => element.attribs)
  const listNames = (items: typeof declarations): Set<string> =>
    new Set(items.flatMap(attributes => attributes["android:name"] ?? []))
  const removals = declarations.filter(attributes => attributes["tools:node"] === "remove")
  return [...listNames(declarations).difference(listNames(removals))]
}

/** Prebuilds in a temporary directory, so that a developer's ios/ and android/ stay untouched. */
export function readPrebuiltPermissions(): NativePermissions {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "sheaf-prebuild-"))
  try {
    for (const input of PREBUILD_INPUTS)
      cpSync(input, path.join(projectDirectory, input), { recursive: true })
    symlinkSync(
      path.resolve("node_modules"),
      path.join(projectDirectory, "node_modules"),
      "junction",
    )
    runExpo(["prebuild", projectDirectory, "--no-install"])

    const infoEntries = readPlistEntries(path.join(projectDirectory, "ios/Sheaf/Info.plist"))
    const entitlements = readPlistEntries(
      path.join(projectDirectory, "ios/Sheaf/Sheaf.entitlements"),
    )
    const backgroundModes = infoEntries.filter(
      ([key, modes]) => key === "UIBackgroundModes" && modes !== "",
    )
    return {
      iosUsageDescriptions: Object.fromEntries(
        infoEntries.filter(([key]) => key.endsWith("UsageDescription")),
      ),
      iosTranslatedKeys: readTranslatedKeys(path.join(projectDirectory, "ios/Sheaf/Supporting")),
      iosCapabilities: [...entitlements, ...backgroundModes].map(entry => entry.join(": ")),
      androidPermissions: readAndroidPermissions(projectDirectory),
    }
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true })
  }
}
