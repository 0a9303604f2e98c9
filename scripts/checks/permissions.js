import fs from "node:fs";
import path from "node:path";
import configPlugins from "expo/config-plugins.js";
import plist from "plist";
import { CommandError } from "../lib/CommandError.js";
import { EXPO_ENVIRONMENT } from "../lib/expo.js";
import { createTemporaryDirectory } from "../lib/files.js";
import { resolveFromRoot } from "../lib/paths.js";
import { runCommand } from "../lib/runCommand.js";
import { runTask } from "../lib/runTask.js";
import { findAndroidViolations, findIosViolations } from "./comparePermissions.js";

const { AndroidConfig, IOSConfig } = configPlugins;

const PREBUILD_INPUTS = ["package.json", "app.config.js", "index.js", "src"];

/** `expo prebuild` rewrites package.json, so it runs on a copy of the project. */
async function generateNativeProjects() {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(resolveFromRoot(input), path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(resolveFromRoot("node_modules"), path.join(directory, "node_modules"));
  await runTask("expo prebuild", "expo", ["prebuild", "--no-install"], {
    cwd: directory,
    env: EXPO_ENVIRONMENT,
  });
  return directory;
}

async function readAndroidPermissions(directory) {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(directory);
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest["uses-permission"].map((element) => element.$);
}

function readInfoPlist(directory) {
  return plist.parse(fs.readFileSync(IOSConfig.Paths.getInfoPlistPath(directory), "utf8"));
}

await runCommand(async () => {
  const directory = await generateNativeProjects();
  const violations = [
    ...findAndroidViolations(await readAndroidPermissions(directory)),
    ...findIosViolations(readInfoPlist(directory)),
  ];
  if (violations.length > 0) throw new CommandError(violations.join("\n"));
  console.log("The Android manifest and Info.plist request only the allowed permissions.");
});
