/** See createAppTestBackend.js. Its clock affects fixtures only, not the emulated functions. */
export const backend = globalThis.testBackend;
