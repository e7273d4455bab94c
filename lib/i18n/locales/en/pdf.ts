export const pdf = {}

export const pdfErrors = {}

export const pdfTips = {}
