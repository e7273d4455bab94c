export type PdfServices = object
