export const drawing = {}

export const recorder = {}

export const recognition = {}

export const captureErrors = {}

export const captureTips = {}
