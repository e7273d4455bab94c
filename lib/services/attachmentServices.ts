export type AttachmentServices = object
