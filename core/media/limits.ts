const MB = 1024 * 1024;

export const MAX_BYTES = { photo: 25 * MB, video: 200 * MB, document: 25 * MB };
/** Holds a 200-megapixel phone camera's picture, and refuses a small file that unpacks to gigabytes. */
export const MAX_PIXELS = 210_000_000;
/** HEIC is unpacked whole, and so is each frame of a video. */
export const MAX_UNPACKED_PIXELS = 52_000_000;
export const FILE_NAME_MAX = 160;
export const UPLOADS_PER_HOUR = 600;

export const TAG_MAX = 30;
export const MAX_TAGS = 10;

export const GRANT_LIFETIME_MS = 15 * 60_000;
/** A player renews its grant when no more than this is left. */
export const GRANT_MARGIN_MS = 60_000;
/** Items or grants in one request. */
export const MAX_BATCH = 100;

/** A thumbnail's short side: a third of a phone's width, at three pixels a point. */
export const THUMBNAIL_SIDE = 384;
