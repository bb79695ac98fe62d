export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const MILLISECONDS_PER_SECOND = 1000;
export const METERS_PER_UNIT = { m: 1, km: 1000, yd: 0.9144, mi: 1609.344 };
