// Expo's fetch needs a native module; this selects React Native's, which uses XMLHttpRequest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
  "firebase",
  "@firebase",
  "react-error-boundary",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch,
    testEnvironment: "<rootDir>/test/support/app/AppEnvironment.cjs",
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      "\\.mjs$": "babel-jest",
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/app/setUpTests.js"],
  };
}

export default {
  testTimeout: 120_000,
  projects: [
    createProject("ios", ["<rootDir>/test/app/**/*.test.jsx"]),
    createProject("android", ["<rootDir>/test/app/acceptance/*.test.jsx"]),
  ],
};
