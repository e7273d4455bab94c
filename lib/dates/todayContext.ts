import { createRequiredContext } from "@/lib/react/createRequiredContext"

import type { IsoDate } from "./isoDate"

export const [TodayContext, useCurrentDate] = createRequiredContext<IsoDate>("TodayContext")
