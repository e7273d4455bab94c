import { beforeEach } from "vitest"

import { setTimeZone } from "../timeZone"

setTimeZone("UTC")
beforeEach(() => setTimeZone("UTC"))
