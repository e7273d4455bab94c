import { createRequiredContext } from "@/lib/react/createRequiredContext"

import type { Database } from "./database"

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>("DatabaseContext")
