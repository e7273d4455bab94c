export const reminders = {}

export const habits = {}

export const reminderErrors = {}

export const reminderTips = {}
