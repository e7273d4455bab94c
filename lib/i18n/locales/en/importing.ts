export const importing = {}

export const importErrors = {}

export const importTips = {}
