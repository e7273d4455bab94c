// Writes the license notices that About shows, for every package that a phone build contains.
import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import path from "node:path"

import { exportNativeBundles, listShippedPackages } from "./nativeBundles.mts"

const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice)/i

function readLicense(name: string): { name: string; license: string; notice: string } {
  const directory = path.join("node_modules", name)
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), "utf8")
  const { license } = JSON.parse(readText("package.json")) as { license: string }
  const paragraphs = readdirSync(directory)
    .filter(fileName => NOTICE_FILE_PATTERN.test(fileName))
    .flatMap(fileName =>
      readText(fileName)
        .trim()
        .split(/\n\s*\n/),
    )
    // The files are wrapped for a terminal, which is wider than a phone.
    .map(paragraph => paragraph.trim().replace(/\s+/g, " "))
  return { name, license, notice: paragraphs.join("\n\n") || license }
}

const licenses = listShippedPackages(exportNativeBundles()).map(readLicense)
writeFileSync("assets/licenses.json", `${JSON.stringify(licenses, null, 2)}\n`)
