import { setAudioModeAsync } from "expo-audio"

export function setAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  // iOS resets every field that is omitted.
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  })
}
