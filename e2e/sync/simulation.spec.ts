import { range } from "es-toolkit";

import { expect, test } from "../support/fixtures";
import { runSimulation } from "./simulation/runSimulation";

const DEFAULT_SEED_COUNT = 3;

/** seedRange is one seed ("17") or an inclusive range ("1-1000"). */
function parseSeeds(seedRange) {
  const [, firstSeed, lastSeed = firstSeed] = /^(\d+)(?:-(\d+))?$/.exec(seedRange) ?? [];
  if (!firstSeed || Number(lastSeed) < Number(firstSeed))
    throw new Error(`FAUNADAY_SIMULATION_SEEDS=${seedRange} must be a seed or an ascending range`);
  return range(Number(firstSeed), Number(lastSeed) + 1);
}

test.use({ businessTypes: [["grooming", "boarding", "clinic"], { scope: "test" }] });

const selectedSeeds = process.env.FAUNADAY_SIMULATION_SEEDS;

for (const seed of parseSeeds(selectedSeeds ?? "1-10")) {
  const tag = selectedSeeds || seed <= DEFAULT_SEED_COUNT ? [] : ["@extended"];
  test(
    `three devices converge without data loss with seed=${seed}`,
    { tag },
    async ({ baseURL, owner }) => {
      const { violations, trace } = await runSimulation({ seed, apiUrl: baseURL, owner });

      expect(violations, trace).toEqual([]);
    },
  );
}
