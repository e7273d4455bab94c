export const backup = {
  age: {
    days_one: "{{count, number}} day ago",
    days_other: "{{count, number}} days ago",
    never: "Never",
  },
  backUp: "Back up",
  backUpNow: "Back up now",
  counts: {
    attachments: "Attachments",
    budgets: "Budgets",
    memos: "Memos",
    moneyEntries: "Amounts",
    schedules: "Reminders",
    tags: "Tags",
  },
  create: {
    chooseDirectory: "Choose where to save",
    directoryHint: "Pick a cloud folder or a drive, so that the backup outlasts this phone.",
    failed: "No backup was made",
    progress: "Backing up",
    saved: "Backup saved",
    savedMessage: "{{fileName}} is in your folder, and Sheaf has checked it.",
    skipped_one: "{{count, number}} attachment isn’t in it, because its file isn’t on this phone.",
    skipped_other:
      "{{count, number}} attachments aren’t in it, because their files aren’t on this phone.",
    title: "New backup",
  },
  data: {
    detail: "Stored on this phone",
    import: "Import",
    title: "Your data",
  },
  dueMessage: "Your latest memos aren’t in a backup yet.",
  emptyMessage: "If you used Sheaf before, choose its backup to bring everything back.",
  emptyTitle: "Coming from another phone?",
  keepOpen: "Keep Sheaf open until this is done.",
  lastBackup: "Last backup",
  libraryTitle: "On this phone",
  noBackup: "No backup yet",
  noBackupMessage: "One file holds all your memos, attachments, amounts and reminders.",
  password: {
    empty: "Enter a password.",
    label: "Password",
    mismatch: "The two passwords are different.",
    repeatLabel: "Repeat the password",
    toggle: "Protect with a password",
    toggleOffHint: "Without one, anyone with the file can read it.",
    toggleOnHint: "If you forget it, nobody can open this backup.",
    tooLong: "Use a shorter password: up to 128 plain letters, or 32 characters of any kind.",
    unlock: "Open backup",
    unlockTitle: "This backup has a password",
  },
  restore: {
    added_one: "{{count, number}} memo was added.",
    added_other: "{{count, number}} memos were added.",
    choose: "Restore from a backup",
    chooseFile: "Choose a backup file",
    chooseHint: "Nothing here gets deleted",
    confirm: "Restore",
    failed: "Nothing was restored",
    mergeHint:
      "Nothing on this phone is deleted. Where a memo differs, you get the newer one, and the other text stays as an earlier version.",
    opening: "Opening the backup",
    previewTitle: "Restore this backup?",
    progress: "Restoring",
    restored: "Backup restored",
    unchanged: "You already had every memo in it.",
    updated_one: "{{count, number}} memo was merged with the one on this phone.",
    updated_other: "{{count, number}} memos were merged with the ones on this phone.",
  },
  restoreOrImport: {
    import: "Import from another app",
    importHint: "Day One, Google Keep, Evernote, Markdown or CSV",
    restoreHint: "Bring everything over from Sheaf on another phone",
    title: "Restore or import",
  },
  stages: {
    collecting: "Collecting your memos…",
    compressing: "Packing the file…",
    extracting: "Unpacking the file…",
    merging: "Adding your memos…",
    saving: "Saving and checking the copy…",
    validating: "Checking every memo…",
    verifying: "Checking the file…",
  },
  title: "Back up and restore",
}

export const storage = {
  database: "Text and search index",
  fileCount_one: "{{count, number}} file",
  fileCount_other: "{{count, number}} files",
  free: "{{size}} free on this phone",
  kinds: {
    audio: "Recordings",
    drawing: "Drawings",
    image: "Photos",
    pdf: "PDFs",
    usdz: "3D models",
    video: "Videos",
  },
  none: "None",
  title: "Storage",
  total: "Used by your memos",
}

export const backupErrors = {
  archiveUnreadable:
    "This file is damaged, incomplete or not a ZIP file. Copy or download it again, then retry.",
  archiveUnsafePath:
    "Sheaf won’t open this ZIP file, because it tries to write outside its folder.",
  archiveWrongPassword: "That isn’t the password for this file.",
  backupDamaged: "Part of this backup is damaged or missing. Try another copy or an older backup.",
  backupForeign: "This isn’t a Sheaf backup. For files from other apps, use Import.",
  backupTooNew: "A newer version of Sheaf made this backup. Update Sheaf to restore it.",
  copyUnverified:
    "The file didn’t save correctly. Check your free space, or choose another folder, and try again.",
  freeSpaceInsufficient:
    "There isn’t enough space on your phone. Free up {{megabytes, number}} MB and try again.",
}

export const backupTips = {
  backup: [
    {
      title: "Keep it somewhere else",
      body: "A backup that stays on this phone is lost with it. Save it to a cloud folder or a drive.",
    },
    {
      title: "Moving to a new phone",
      body: "Back up here, then restore that file there. It works between iPhone and Android too.",
    },
    {
      title: "Restoring is safe",
      body: "It never deletes. Memos that you deleted since the backup come back.",
    },
  ],
  storage: [
    {
      title: "Freeing up space",
      body: "Videos usually take the most. Deleting an attachment or its memo removes the file.",
    },
    {
      title: "Photos stay small",
      body: "Sheaf keeps its own smaller copy of each photo, and leaves your photo library as it is.",
    },
  ],
}
