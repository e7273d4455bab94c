import { runExpo } from "./expoCli.mts"

runExpo(process.argv.slice(2))
