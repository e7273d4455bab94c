export const compare = {}

export const revisions = {}

export const compareErrors = {}

export const compareTips = {}
