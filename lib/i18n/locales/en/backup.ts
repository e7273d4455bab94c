export const backup = {}

export const storage = {}

export const backupErrors = {}

export const backupTips = {}
