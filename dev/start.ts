/** Starts the development server and Expo together. When one stops, so does the other. */
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { concurrently } from "concurrently";

const API_PORT = 8000;

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface) throw new Error("--lan requires a network interface with an IPv4 address");
  return lanInterface.address;
}

const { values: flags } = parseArgs({
  options: { "in-memory": { type: "boolean" }, lan: { type: "boolean" } },
});
const host = flags.lan ? findLanAddress() : "localhost";

const { result } = concurrently(
  [
    {
      command: `server/.venv/bin/python -m dev.server --host ${host} --port ${API_PORT} ${flags["in-memory"] ? "--in-memory" : ""}`,
      env: { PYTHONPATH: "server" },
    },
    {
      command: "expo start",
      cwd: "apps/mobile",
      env: { EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}` },
    },
  ],
  // raw keeps the terminal attached, which Expo needs for its QR code and key commands.
  { raw: true, killOthersOn: ["success", "failure"] },
);

console.log("Web app: http://localhost:8081");
result.catch(() => (process.exitCode = 1));
