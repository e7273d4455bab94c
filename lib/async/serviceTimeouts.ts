import type { Services } from "@/lib/services/services"

import { withTimeout, type TimeoutOptions } from "./timeout"

/** For a call that only reads or sets a value. */
const RESPONSE_TIMEOUT = { timeoutMs: 15_000 }
/** For a call that decodes a photo or a video. */
const PROCESSING_TIMEOUT = { timeoutMs: 60_000 }

type MethodTimeouts<Service> = {
  [Name in keyof Service]?: Service[Name] extends (...values: never[]) => Promise<infer Result>
    ? TimeoutOptions<Result>
    : never
}

function applyTimeouts<Service>(service: Service, timeouts: MethodTimeouts<Service>): Service {
  const methods = (Object.keys(timeouts) as (keyof Service)[]).map(name => {
    function callMethod(...values: unknown[]): Promise<unknown> {
      const method = service[name] as (...values: unknown[]) => Promise<unknown>
      return withTimeout(method(...values), timeouts[name] as TimeoutOptions<unknown>)
    }
    return [name, callMethod] as const
  })
  return { ...service, ...Object.fromEntries(methods) }
}

/**
 * Turns a missing response into a rejection, which every caller already handles. Calls that wait
 * for the user, or whose duration grows with the library, are cancellable instead. `stopRecording`
 * has no timeout, because its result is the only copy of the audio.
 */
export function applyServiceTimeouts(services: Services): Services {
  const { fileStore } = services
  return {
    ...applyTimeouts(services, { openSqlConnection: RESPONSE_TIMEOUT }),
    audioRecorder: applyTimeouts(services.audioRecorder, {
      startRecording: {
        ...RESPONSE_TIMEOUT,
        releaseResult: async recording =>
          fileStore.deleteEntry((await recording.stopRecording()).uri),
      },
    }),
    flagStore: applyTimeouts(services.flagStore, {
      getItem: RESPONSE_TIMEOUT,
      removeItem: RESPONSE_TIMEOUT,
      setItem: RESPONSE_TIMEOUT,
    }),
    imageProcessor: applyTimeouts(services.imageProcessor, {
      encodeImage: {
        ...PROCESSING_TIMEOUT,
        releaseResult: image => image && fileStore.deleteEntry(image.uri),
      },
    }),
    locator: applyTimeouts(services.locator, { isServiceEnabled: RESPONSE_TIMEOUT }),
    mediaInspector: applyTimeouts(services.mediaInspector, {
      getAudioDurationMs: PROCESSING_TIMEOUT,
      inspectVideo: {
        ...PROCESSING_TIMEOUT,
        releaseResult: video => video?.poster && fileStore.deleteEntry(video.poster.uri),
      },
    }),
    mediaPicker: applyTimeouts(services.mediaPicker, { recoverPick: PROCESSING_TIMEOUT }),
    scheduler: applyTimeouts(services.scheduler, {
      cancelNotification: RESPONSE_TIMEOUT,
      dismissNotification: RESPONSE_TIMEOUT,
      getPermissions: RESPONSE_TIMEOUT,
      listDeliveredNotifications: RESPONSE_TIMEOUT,
      listPendingNotifications: RESPONSE_TIMEOUT,
      scheduleNotification: RESPONSE_TIMEOUT,
      setLabels: RESPONSE_TIMEOUT,
    }),
    textRecognizer: applyTimeouts(services.textRecognizer, { recognizeText: PROCESSING_TIMEOUT }),
    transcriber: applyTimeouts(services.transcriber, { getAvailability: RESPONSE_TIMEOUT }),
  }
}
