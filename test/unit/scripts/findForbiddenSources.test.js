import { findForbiddenSources } from "../../../scripts/build/findForbiddenSources.js";

test.each([
  "/dev/seed/logins.js",
  "/test/support/render.js",
  "/functions/index.js",
  "/functions/src/services/mailer.js",
])("reports %s", (sourcePath) => {
  expect(findForbiddenSources(["/index.js", sourcePath])).toEqual([sourcePath]);
});

test.each([
  "/src/App.jsx",
  "/functions/src/contracts/limits.js",
  "/node_modules/expo/dev/index.js",
])("accepts %s", (sourcePath) => {
  expect(findForbiddenSources(["/index.js", sourcePath])).toEqual([]);
});

test("throws when the paths have an unknown format", () => {
  expect(() => findForbiddenSources(["../../index.js"])).toThrow("path format");
});
