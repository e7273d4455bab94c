export type CaptureServices = object
