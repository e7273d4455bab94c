export const drawing = {
  add: "Add drawing",
  canvas_one: "Canvas with {{count, number}} stroke",
  canvas_other: "Canvas with {{count, number}} strokes",
  color: "Color",
  colors: {
    black: "Black",
    blue: "Blue",
    green: "Green",
    orange: "Orange",
    red: "Red",
    teal: "Teal",
    violet: "Violet",
  },
  discardTitle: "Discard this drawing?",
  eraser: "Eraser",
  keepDrawing: "Keep drawing",
  pen: "Pen",
  redo: "Redo",
  title: "Drawing",
  tool: "Tool",
  width: "Width",
  widths: { fine: "Fine", marker: "Extra thick", medium: "Medium", thick: "Thick" },
}

export const recorder = {
  add: "Record audio",
  discard: "Discard recording",
  discardTitle: "Discard this recording?",
  notices: {
    failed: "Sheaf couldn’t record. A call or another app may be using the microphone.",
    interrupted: "The recording stopped. Everything up to that point is saved in this memo.",
    permissionDenied: "Sheaf needs the microphone to record. Allow it in your phone’s settings.",
    saveFailed: "This recording isn’t saved yet.",
  },
  pause: "Pause",
  paused: "Paused",
  recording: "Recording",
  recordMore: "Record more",
  resume: "Resume",
  starting: "Starting…",
  title: "Voice recording",
}

export const recognition = {
  dictate: "Dictate",
  download: "Download",
  extracting: "Reading…",
  extractText: "Extract text",
  failures: {
    failed: "Speech recognition stopped unexpectedly. Please try again.",
    interrupted: "A call or another app interrupted speech recognition.",
    serviceDisabled:
      "Speech recognition is turned off on this phone. Turn on Dictation in its keyboard settings, then try again.",
    unsupportedFormat: "This phone can transcribe only M4A (AAC) and WAV recordings.",
  },
  hints: {
    checkFailed: "This phone’s speech recognition isn’t responding.",
    modelDownloading: "Waiting for your phone to download your language. It may need Wi-Fi.",
    modelMissing: "To turn speech into text offline, download your language once.",
    permissionDenied: "To turn speech into text, allow the microphone and speech recognition.",
    unsupportedDevice: "This phone can’t turn speech into text offline.",
    unsupportedLanguage:
      "This phone can’t turn speech into text offline in its language and region.",
  },
  listening: "Listening…",
  noTextFound: "No text found",
  progress: {
    added: "Added to Content",
    cancelled: "Stopped before any words were recognized",
    noSpeech: "No speech found",
    partlyAdded: "Stopped early. The text so far is in Content.",
    running: "Transcribing on this phone…",
  },
  stop: "Stop",
  textAdded: "Text added to Content",
  transcribe: "Transcribe",
  transcript: "Transcript",
}

export const captureErrors = {
  speechDownloadFailed: "The language couldn’t be downloaded. Check your connection and try again.",
  textRecognitionFailed: "The text in this picture couldn’t be read. Please try again.",
  textSourceMissing: "This picture is no longer on this phone, so its text can’t be read.",
}

export const captureTips = {
  drawing: [
    {
      title: "Draw with one finger",
      body: "Pick a color and a width, then draw. A tap makes a dot.",
    },
    {
      title: "Fix a slip",
      body: "Undo takes back one stroke at a time. The width also sets the size of the eraser.",
    },
    {
      title: "Save it to the memo",
      body: "A saved drawing is a picture: you can share it or put it in a PDF, but not change it.",
    },
  ],
  recorder: [
    {
      title: "Take a break",
      body: "Pause and resume as often as you like. It all stays one recording.",
    },
    {
      title: "Nothing gets lost",
      body: "If you take a call, lock your phone or leave Sheaf, what you recorded so far is kept.",
    },
    {
      title: "Turn it into text",
      body: "Open a saved recording and tap Transcribe.",
    },
  ],
  transcript: [
    {
      title: "Choose where it goes",
      body: "The text goes in where you left the cursor in Content, or else at the end.",
    },
    {
      title: "Stop at any time",
      body: "The words recognized so far stay in the memo. Keep Sheaf open until it has finished.",
    },
    {
      title: "It stays on this phone",
      body: "Speech is recognized offline, in your phone’s language.",
    },
  ],
}
