// The preview serves these files as they are: Metro cannot bundle the WebAssembly builds.
import { cpSync } from "node:fs"
import path from "node:path"

const STATIC_FILES = [
  "assets/icon.svg",
  "node_modules/unpdf/dist/pdfjs.mjs",
  "node_modules/@sqlite.org/sqlite-wasm/dist/index.mjs",
  "node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm",
  "node_modules/canvaskit-wasm/bin/full/canvaskit.wasm",
]

for (const file of STATIC_FILES) {
  cpSync(file, path.join("dev/public/vendor", path.basename(file)))
}
