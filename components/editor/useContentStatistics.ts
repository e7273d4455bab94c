import { useEffect, useState } from "react"

import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { countWords, exceedsContentLimit } from "@/lib/memos/content"

const RECOUNT_DELAY_MS = 300

interface ContentStatistics {
  wordCount: number
  exceedsLimit: boolean
}

function measureContent(draft: MemoDraft): ContentStatistics {
  const { content } = draft.getText()
  return { wordCount: countWords(content), exceedsLimit: exceedsContentLimit(content) }
}

/** Measures the Content when typing pauses, so that a keystroke does no work on long text. */
export function useContentStatistics(draft: MemoDraft): ContentStatistics {
  const [statistics, setStatistics] = useState(() => measureContent(draft))

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const removeListener = draft.addListener(() => {
      clearTimeout(timer)
      timer = setTimeout(() => setStatistics(measureContent(draft)), RECOUNT_DELAY_MS)
    })
    return () => {
      clearTimeout(timer)
      removeListener()
    }
  }, [draft])

  return statistics
}
