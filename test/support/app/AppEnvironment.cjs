const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/**
 * React Native's Jest environment, plus `globalThis.testBackend`. The Admin SDK cannot load under
 * React Native's module resolution, so the backend runs outside the sandbox.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  #timers = new Set();

  async setup() {
    await super.setup();
    const { createAppTestBackend } = require("./createAppTestBackend.js");
    this.backend = createAppTestBackend();
    this.global.testBackend = this.backend;

    // A terminated Firestore client leaves a 45 s timer, which would keep the worker alive.
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.#timers.add(timer);
      return timer;
    };
  }

  async teardown() {
    this.#timers.forEach(clearTimeout);
    await this.backend.close();
    await super.teardown();
  }
};
