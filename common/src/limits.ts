/** The numbers that the app and the server must agree on. */

export const TEXT_MIN_LENGTH = 2;
export const TEXT_MAX_LENGTH = 120;
export const NOTE_MAX_LENGTH = 200;

/** An answer below this confidence is shown as unsure. */
export const SURE_CONFIDENCE = 0.6;
export const MAX_ALTERNATIVES = 3;

export const IDENTIFY_TIMEOUT_MS = 20_000;
export const IDENTIFICATIONS_PER_HOUR = 60;

export const PHOTO_LONG_EDGE_PX = 1024;
export const THUMBNAIL_LONG_EDGE_PX = 256;
export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;
export const PHOTO_MAX_PIXELS = 16_000_000;
export const PHOTO_RETENTION_HOURS = 48;

export const HISTORY_MAX_SCANS = 1000;

export const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 25;
export const MAX_DROPOFF_POINTS = 1000;
export const CLUSTER_BELOW_ZOOM = 14;

/** Positions leave the phone rounded to this many decimals, about 100 m. */
export const POSITION_DECIMALS = 3;
