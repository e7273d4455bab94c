// Lets a Node script import the migrations: node --import tsx --import THIS_FILE script.mts
import { readFileSync } from "node:fs"
import { createRequire } from "node:module"

createRequire(import.meta.url).extensions[".sql"] = (module, filePath) => {
  module.exports = readFileSync(filePath, "utf8")
}
