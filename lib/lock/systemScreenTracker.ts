import type { Services } from "@/lib/services/services"

/** Android resolves a text share before its chooser has sent the app to the background. */
const SHARE_CHOOSER_DELAY_MS = 1500

export interface SystemScreenTracker {
  trackedServices: Services
  isSystemScreenOpen: () => boolean
}

/**
 * Wraps each service call that opens a system screen. Android reports such a screen as time in
 * the background, which the app lock must tell apart from the user leaving the app.
 */
export function createSystemScreenTracker(services: Services): SystemScreenTracker {
  let openCount = 0

  function trackCalls<Arguments extends unknown[], Result>(
    openScreen: (...values: Arguments) => Promise<Result>,
    releaseDelayMs?: number,
  ): (...values: Arguments) => Promise<Result> {
    return async (...values) => {
      openCount++
      try {
        return await openScreen(...values)
      } finally {
        if (releaseDelayMs) setTimeout(() => openCount--, releaseDelayMs)
        else openCount--
      }
    }
  }

  const { audioRecorder, authenticator, locator, scheduler, transcriber } = services
  const { directoryPicker, documentPicker, mediaPicker, shareSheet } = services
  const trackedServices: Services = {
    ...services,
    audioRecorder: {
      ...audioRecorder,
      requestPermission: trackCalls(audioRecorder.requestPermission),
    },
    authenticator: {
      ...authenticator,
      authenticateUser: trackCalls(authenticator.authenticateUser),
    },
    directoryPicker: { pickDirectory: trackCalls(directoryPicker.pickDirectory) },
    documentPicker: { pickDocuments: trackCalls(documentPicker.pickDocuments) },
    locator: { ...locator, requestPermission: trackCalls(locator.requestPermission) },
    mediaPicker: {
      ...mediaPicker,
      captureWithCamera: trackCalls(mediaPicker.captureWithCamera),
      pickFromLibrary: trackCalls(mediaPicker.pickFromLibrary),
      requestCameraPermission: trackCalls(mediaPicker.requestCameraPermission),
    },
    scheduler: {
      ...scheduler,
      requestExactAlarmPermission: trackCalls(scheduler.requestExactAlarmPermission),
      requestNotificationPermission: trackCalls(scheduler.requestNotificationPermission),
    },
    shareSheet: {
      shareFile: trackCalls(shareSheet.shareFile),
      shareText: trackCalls(shareSheet.shareText, SHARE_CHOOSER_DELAY_MS),
    },
    transcriber: { ...transcriber, requestPermission: trackCalls(transcriber.requestPermission) },
  }
  return { trackedServices, isSystemScreenOpen: () => openCount > 0 }
}
