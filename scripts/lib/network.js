import net from "node:net";
import os from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { CommandError } from "./CommandError.js";

export const LOOPBACK_ADDRESS = "127.0.0.1";
export const WILDCARD_ADDRESS = "0.0.0.0";

const POLL_INTERVAL_MS = 200;

export function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = net.connect(port, LOOPBACK_ADDRESS);
    socket.once("connect", () => {
      socket.destroy();
      resolve(true);
    });
    socket.once("error", () => resolve(false));
  });
}

export async function waitForPort(port) {
  while (!(await isPortInUse(port))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
export function getLanAddress() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  const lanAddress = process.env.SENTBY_DEV_HOST ?? lanInterface?.address;
  if (!lanAddress) {
    throw new CommandError(
      "--lan found no IPv4 address: connect to a network or set SENTBY_DEV_HOST.",
    );
  }
  return lanAddress;
}
