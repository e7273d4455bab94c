export const attachments = {
  addFile: "Add file",
  addFromCamera: "Camera",
  addFromLibrary: "Add photos or videos",
  cameraDeniedMessage: "To take photos and videos for a memo, allow Sheaf to use the camera.",
  cameraDeniedTitle: "Camera access is off",
  chooseAgain: "Choose again",
  deleteMessage: "It will be removed from this memo. This can’t be undone.",
  deleteTitles: {
    audio: "Delete this audio?",
    drawing: "Delete this drawing?",
    image: "Delete this photo?",
    pdf: "Delete this PDF?",
    usdz: "Delete this 3D model?",
    video: "Delete this video?",
  },
  failedTitles: {
    audio: "Audio wasn’t saved",
    drawing: "Drawing wasn’t saved",
    image: "Photo wasn’t saved",
    pdf: "PDF wasn’t saved",
    unknown: "Attachment wasn’t saved",
    usdz: "3D model wasn’t saved",
    video: "Video wasn’t saved",
  },
  failuresTitle_one: "{{count, number}} file wasn’t added",
  failuresTitle_other: "{{count, number}} files weren’t added",
  kinds: {
    audio: "Audio",
    drawing: "Drawing",
    image: "Photo",
    pdf: "PDF",
    usdz: "3D model",
    video: "Video",
  },
  moveEarlier: "Move earlier",
  moveLater: "Move later",
  name: "{{kind}}, {{position, number}} of {{total, number}}",
  recordVideo: "Record video",
  removeMessage: "It hasn’t been saved, and you won’t be able to retry.",
  removeTitle: "Remove this attachment?",
  saveElsewhere: "Save it elsewhere",
  saving: "Saving media — keep the app open",
  savingProgress: "{{position, number}} of {{total, number}} · {{size}}",
  sourceMissingTitle: "Choose the file again",
  takePhoto: "Take photo",
  viewer: {
    missingMessage: "It’s no longer on this phone. A backup may still have it.",
    missingTitle: "This file is missing",
    modelHint: "To see this model, share it with an app that opens USDZ files.",
    page: "Page {{position, number}} of {{total, number}}",
    pause: "Pause",
    play: "Play",
    playbackPosition: "Playback position",
    playbackTime: "{{elapsed}} of {{duration}}",
    position: "{{position, number}} of {{total, number}}",
    shareModel: "Share model",
    skipBack: "Back {{seconds, number}} seconds",
    skipForward: "Forward {{seconds, number}} seconds",
    unreadableMessage:
      "It may be damaged, locked with a password, or in a format that this phone can’t read. You can still share it.",
    unreadableTitle: "This file can’t be opened",
    viewModel: "View in 3D",
  },
}

export const attachmentErrors = {
  attachmentDamaged: "This file is damaged, or in a format that this phone can’t open.",
  attachmentEmpty: "This file is empty.",
  attachmentSourceMissing: "The original file is no longer available.",
  attachmentUnsupported:
    "This kind of file can’t be attached. Use a photo, video, audio file, PDF or USDZ model.",
  documentTooLarge:
    "This file is too large. A PDF or 3D model can be up to {{limitMb, number}} MB.",
  videoTooLarge: "This video is too large. A video can be up to {{limitMb, number}} MB.",
}

export const attachmentTips = {
  viewer: [
    {
      title: "Look closer",
      body: "Pinch or double-tap a photo to zoom. Swipe sideways for the next attachment.",
    },
    {
      title: "Turn it into text",
      body: "Extract text reads a photo, and Transcribe writes down a recording. Both add to the memo’s Content.",
    },
    {
      title: "Change the order",
      body: "In the memo, touch and hold an attachment, then drag it. The first picture shows in the list.",
    },
    {
      title: "Photos stay small",
      body: "Sheaf keeps a copy of up to 1024 pixels, with no location in the file. Your photo library isn’t changed.",
    },
  ],
}
