export const backup = {}

export const storage = {}

export const backupErrors = {
  archiveUnreadable:
    "This file is damaged, incomplete or not a ZIP file. Copy or download it again, then retry.",
  archiveUnsafePath:
    "Sheaf won’t open this ZIP file, because it tries to write outside its folder.",
  archiveWrongPassword: "That isn’t the password for this file.",
  freeSpaceInsufficient:
    "There isn’t enough space on your phone. Free up {{megabytes, number}} MB and try again.",
}

export const backupTips = {}
