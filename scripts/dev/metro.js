import { EXPO_ENVIRONMENT } from "../lib/expo.js";
import { LOOPBACK_ADDRESS } from "../lib/network.js";
import { startServer } from "../lib/startServer.js";
import { printMetroLine } from "./output.js";

export const METRO_PORTS = { phone: 8081, preview: 8082 };

/** Starts Metro for the entry point in `dev/<entryName>`. `isProduction` selects a release build. */
export function startMetro(entryName, { lanAddress, isProduction = false }) {
  const port = METRO_PORTS[entryName];
  return startServer({
    name: `metro-${entryName}`,
    command: "expo",
    commandArguments: [
      "start",
      `dev/${entryName}`,
      "--port",
      `${port}`,
      lanAddress ? "--lan" : "--localhost",
      ...(isProduction ? ["--no-dev"] : []),
    ],
    options: {
      env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? LOOPBACK_ADDRESS },
    },
    port,
    onLine: printMetroLine,
  });
}
