export const attachments = {}

export const attachmentErrors = {}

export const attachmentTips = {}
