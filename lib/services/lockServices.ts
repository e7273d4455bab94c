export type LockServices = object
