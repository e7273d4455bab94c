import { createRequiredContext } from "@/lib/react/createRequiredContext"

import type { Services } from "./services"

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext")
