import { readFileSync } from "node:fs";
import path from "node:path";

/** Loads the test vectors that the server's test suite also runs. */
export function loadVectors(fileName) {
  return JSON.parse(readFileSync(path.join(__dirname, "../../../../contracts", fileName), "utf8"));
}
