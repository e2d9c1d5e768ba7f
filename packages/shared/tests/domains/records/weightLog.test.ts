import {
  buildDailyWeightRecording,
  buildWeightEntryDeletion,
  buildWeightEntryUpdate,
  buildWeightRecording,
} from "../../../src/domains/records/actions/health";
import { calculateWeightChartLayout } from "../../../src/domains/records/rules/weightChartLayout";
import { createWeightEntrySchema } from "../../../src/domains/records/schemas/health";
import { loadVectors } from "../../support/contracts";
import { buildWeightEntry } from "../../support/healthRecords";
import { buildAnimal, buildCache } from "../../support/records";

function buildVectorMutation(cache, entries, { creation, update, deletion }) {
  if (creation)
    return buildWeightRecording(cache, { id: "new", animalId: "animal-1", ...creation });
  if (update) return buildWeightEntryUpdate(cache, entries[update.index], update.fields);
  return buildWeightEntryDeletion(cache, entries[deletion.index]);
}

const parseWeight = (weightKg) =>
  createWeightEntrySchema("2027-05-04").safeParse({ weightKg, measuredOn: "2027-05-04" });

test.each(loadVectors("animal-weight.json"))("$name", (vector) => {
  const weightEntries = vector.entries.map((fields, index) =>
    buildWeightEntry({ ...fields, id: `entry-${index}` }),
  );
  const cache = buildCache({
    animals: [buildAnimal({ weightKg: vector.weightKg })],
    weightEntries,
  });

  cache.setPatches(buildVectorMutation(cache, weightEntries, vector).recordPatches);

  expect(cache.getRecord("animals", "animal-1").weightKg).toBe(vector.expectedWeightKg);
});

test("a daily recording corrects the entry of the same date", () => {
  const cache = buildCache({ weightEntries: [buildWeightEntry({ measuredOn: "2027-05-04" })] });

  const { request } = buildDailyWeightRecording(cache, {
    animalId: "animal-1",
    measuredOn: "2027-05-04",
    weightKg: 9.4,
  });

  expect(request).toMatchObject({ method: "PATCH", path: "/weight-entries/weight-entry-1" });
});

test.each([
  ["4,5", 4.5],
  ["4.5", 4.5],
  [",35", 0.35],
])("the input %j is %f kg", (text, expected) => {
  expect(parseWeight(text).data.weightKg).toBe(expected);
});

test.each(["", "0", "-1", "4,5,6", "1e3", "5001"])("the input %j is rejected", (text) => {
  expect(parseWeight(text).error.issues[0].path).toEqual(["weightKg"]);
});

test.each([
  [
    [8.6, 9.8],
    [10, 9.5, 9, 8.5],
  ],
  [
    [0.21, 0.74],
    [0.8, 0.6, 0.4, 0.2],
  ],
  [
    [30, 30],
    [32, 31, 30, 29, 28],
  ],
])("a chart of the weights %j has the grid lines %j", (weightsKg, expected) => {
  const entries = weightsKg.map((weightKg) => buildWeightEntry({ weightKg }));

  expect(calculateWeightChartLayout(entries, "kg").gridWeightsKg).toEqual(expected);
});

test("a single weight is drawn in the centre", () => {
  const entry = buildWeightEntry({ weightKg: 30 });

  expect(calculateWeightChartLayout([entry], "kg").getPosition(entry)).toEqual({ x: 0.5, y: 0.5 });
});
