export const attachments = {}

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

export const attachmentTips = {}
