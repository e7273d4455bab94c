export const exporting = {}

export const exportErrors = {}

export const exportTips = {}
