// Runs as native ES modules: `node --experimental-vm-modules`.
export default {
  testEnvironment: "node",
  roots: ["<rootDir>/test"],
  testMatch: ["<rootDir>/test/{unit,server,rules,pages}/**/*.test.js"],
  transform: {},
  // Colliding transactions take several seconds in the Firestore emulator.
  testTimeout: 90_000,
};
