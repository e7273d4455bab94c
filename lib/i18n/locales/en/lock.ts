export const lock = {
  sectionTitle: "Privacy",
  title: "App lock",
  description: "Open Sheaf with your face, fingerprint or phone passcode.",
  enabledDescription: "Your memos are also hidden in the app switcher and in notifications.",
  paused: "App lock is paused until this phone has a passcode again.",
  lockedTitle: "Sheaf is locked",
  lockedMessage: "Use your face, fingerprint or phone passcode to open your memos.",
  unlock: "Unlock",
  prompts: {
    unlock: "Unlock Sheaf",
    enable: "Turn on App lock",
    disable: "Turn off App lock",
  },
}

export const lockErrors = {
  authenticationFailed: "Your phone couldn’t confirm it’s you. Try again, or use its passcode.",
  passcodeNotSet: "Set a passcode in your phone’s settings first, then turn on App lock.",
}
