export const reminders = {
  addAnother: "Add another reminder",
  addFirst: "Choose days and a time",
  deleteMessage: "You won’t be reminded at this time again. The memo stays.",
  deleteReminder: "Delete reminder",
  deleteTitle: "Delete this reminder?",
  fields: { repeat: "Repeat", startDate: "Starts", time: "Time", weekdays: "Days", when: "When" },
  finished: "Finished",
  groups: { past: "Recent reminders", upcoming: "Upcoming reminders" },
  monthlyHint: "Comes on day {{day, number}} of every month.",
  next: "Next: {{time}}",
  notification: {
    habitBody: "It’s time for your habit.",
    lockedBody: "Unlock Sheaf to see it.",
  },
  off: "Off",
  permission: {
    allow: "Allow",
    exactAlarms: "On-time reminders",
    exactAlarmsHint: "Allow “Alarms & reminders”, or they may be up to an hour late.",
    exactAlarmsOff: "Reminders may be up to an hour late",
    notifications: "Notifications",
    notificationsOff: "Notifications are off",
    statuses: { denied: "Off", granted: "Allowed", undetermined: "Not set up" },
  },
  problems: {
    failed: "Your phone didn’t accept this reminder. Sheaf keeps trying.",
    overLimit:
      "Waiting for room: your phone holds the next {{limit, number}} notifications. Open Sheaf after earlier ones have arrived.",
  },
  reminder: "Reminder",
  repeats: { daily: "Daily", monthly: "Monthly", none: "Once", weekly: "Weekly" },
  rules: {
    daily: "Daily, {{time}}",
    monthly: "Monthly on day {{day, number}}, {{time}}",
    weekly: "{{weekdays}}, {{time}}",
  },
  saved: "Reminder saved: {{schedule}}",
  setReminder: "Set reminder",
  shortMonthHint: "Comes on day {{day, number}}, or on the last day of a shorter month.",
  showAll_one: "Show {{count, number}} reminder",
  showAll_other: "Show all {{count, number}} reminders",
  title: "Reminders",
}

export const habits = {
  allDone: "All done for today",
  bestStreak: "Best streak",
  cardLabel: "{{title}}, {{schedule}}, {{streak}} in a row",
  completionRate: "Completed",
  createHabit: "Create a habit",
  currentStreak: "Current streak",
  dayLabels: {
    done: "{{date}}: done",
    due: "{{date}}: to do",
    missed: "{{date}}: missed",
    unscheduled: "{{date}}: not due",
  },
  done: "Done",
  doneForToday: "Done for today",
  doneLabel: "Done: {{title}}",
  emptyMessage: "A Cycle memo reminds you on the days you choose, and keeps your streak.",
  emptyTitle: "No habits yet",
  groups: { done: "Done today", due: "Still to do", unscheduled: "Not due today" },
  habit: "Habit",
  history: "History",
  historyHint: "Tap a day to correct it",
  markDone: "Mark done",
  markDoneLabel: "Mark done: {{title}}",
  markedDone: {
    otherDay: "“{{title}}” is done for {{date}}",
    today: "“{{title}}” is done for today",
  },
  markedNotDone: {
    otherDay: "“{{title}}” isn’t done for {{date}}",
    today: "“{{title}}” isn’t done for today",
  },
  moreSchedules_one: "{{schedule}} and {{count, number}} more",
  moreSchedules_other: "{{schedule}} and {{count, number}} more",
  newHabit: "New habit",
  noSchedule: "No days chosen",
  nothingDue: "Nothing due today",
  progress: "{{doneCount, number}} of {{totalCount, number}} done",
  streak: {
    days_one: "{{count, number}} day",
    days_other: "{{count, number}} days",
    times_one: "{{count, number}} time",
    times_other: "{{count, number}} times",
  },
}

export const reminderErrors = {
  scheduleInPast: "Pick a future time.",
  weekdayRequired: "Pick at least one day.",
}

export const reminderTips = {
  habits: [
    {
      title: "One tap a day",
      body: "Tap Mark done here, or Done on the notification. A habit that you finish early stays quiet that day.",
    },
    {
      title: "Streaks follow your days",
      body: "Only the days you chose count, and today can’t break a streak until it’s over.",
    },
    {
      title: "Forgot to mark a day?",
      body: "Open the habit and tap that day in its history.",
    },
    {
      title: "Everything else that’s coming",
      body: "The reminders of your other memos are listed here too.",
    },
  ],
  reminder: [
    {
      title: "Once or on repeat",
      body: "A memo can have several reminders. A monthly one comes on the day of the month on which it starts.",
    },
    {
      title: "When you travel",
      body: "A repeating reminder keeps its clock time. Open Sheaf once after you change time zones.",
    },
    {
      title: "Quiet for a while",
      body: "Turn a reminder’s switch off to keep it without being notified. A habit stays due on its days.",
    },
  ],
}
