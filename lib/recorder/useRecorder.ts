import { useEffect, useEffectEvent, useState } from "react"

import { useAttachFiles } from "@/lib/attachments/importState"
import { useDraftRegistry } from "@/lib/drafts/useMemoDraft"
import { logError } from "@/lib/errors/logError"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { useServices } from "@/lib/services/servicesContext"

import { createRecorderSession, type RecorderSession, type RecorderState } from "./recorderSession"

/** `memoKey` must not change while the component is mounted. */
export function useRecorder(memoKey: number): [state: RecorderState, session: RecorderSession] {
  const services = useServices()
  const attachFiles = useAttachFiles()
  const registry = useDraftRegistry()
  const [state, setState] = useState<RecorderState>({ status: "closed" })
  const [session] = useState(() =>
    createRecorderSession(services, {
      memoKey,
      attachSource: async source => (await attachFiles(memoKey, [source])).attachments.length > 0,
      onChange: setState,
    }),
  )

  // The system may end a background process, and a file that was only paused would be unplayable.
  useAppStateChange(appState => {
    if (appState === "background" && state.status === "active") void session.interruptRecording()
  })

  const saveOnUnmount = useEffectEvent(() => {
    if (state.status === "closed") return
    // Holding the draft keeps a new, empty memo from being discarded before it has the recording.
    Promise.all([registry.acquireDraft(memoKey), session.saveRecording()])
      .then(() => registry.releaseDraft(memoKey))
      .catch(logError)
  })
  useEffect(() => () => saveOnUnmount(), [])

  return [state, session]
}
