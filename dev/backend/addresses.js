export const DEV_PROJECT_ID = "demo-sentby";
export const AUTH_EMULATOR_HOST = "127.0.0.1:9099";
export const FIRESTORE_EMULATOR_HOST = "127.0.0.1:8080";
export const SMTP_URL = "smtp://127.0.0.1:1025";
export const INBOX_URL = "http://127.0.0.1:1080";

/** The host in links. `npm run dev -- --lan` sets it to an address that a phone can reach. */
const linkHost = process.env.SENTBY_DEV_HOST ?? "127.0.0.1";
export const FUNCTIONS_BASE_URL = `http://${linkHost}:5001/${DEV_PROJECT_ID}/us-central1`;
