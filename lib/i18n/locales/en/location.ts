export const location = {}

export const map = {}

export const locationErrors = {}

export const locationTips = { map: [{ title: "", body: "" }] }
