export type LocationServices = object
