import { range } from "es-toolkit";

import { expect, test } from "../support/fixtures";
import { runSimulation } from "./simulation/runSimulation";

/** seedRange is one seed ("17") or an inclusive range ("1-1000"). */
function parseSeeds(seedRange) {
  const [, firstSeed, lastSeed = firstSeed] = /^(\d+)(?:-(\d+))?$/.exec(seedRange) ?? [];
  if (!firstSeed || Number(lastSeed) < Number(firstSeed))
    throw new Error(`FAUNADAY_SIMULATION_SEEDS=${seedRange} must be a seed or an ascending range`);
  return range(Number(firstSeed), Number(lastSeed) + 1);
}

test.use({ businessTypes: [["grooming", "boarding", "clinic"], { scope: "test" }] });

for (const seed of parseSeeds(process.env.FAUNADAY_SIMULATION_SEEDS ?? "1-10")) {
  test(`three devices converge without data loss with seed=${seed}`, async ({ baseURL, owner }) => {
    const { violations, trace } = await runSimulation({ seed, apiUrl: baseURL, owner });

    expect(violations, trace).toEqual([]);
  });
}
