export const MAX_NAME_LENGTH = 80;
export const MAX_CONTACT_LENGTH = 320;
export const MAX_IMAGE_BYTES = 600 * 1024;
export const DEFAULT_TIMEOUT_MS = 15_000;
export const BULK_TIMEOUT_MS = 300_000;
