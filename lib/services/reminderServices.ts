export type ReminderServices = object
