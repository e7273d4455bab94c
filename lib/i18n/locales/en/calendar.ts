export const calendar = {}

export const calendarErrors = {}

export const calendarTips = { calendar: [{ title: "", body: "" }] }
