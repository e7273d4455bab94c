export type BackupServices = object
