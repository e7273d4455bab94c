export const lock = {}

export const lockErrors = {}

export const lockTips = {}
