import {
  compareRecords,
  findMergeErrorCode,
  needsChoice,
} from "../../../src/domains/workflows/selectors/merging";
import { buildStay } from "../../support/boardingRecords";
import { buildAnimal, buildCache } from "../../support/records";

test("only a field with two different values needs a choice", () => {
  const source = buildAnimal({ breed: "Pug", sex: "f", isNeutered: false });
  const target = buildAnimal({ breed: "Pug", isNeutered: true });

  expect(compareRecords(source, target).filter(needsChoice)).toMatchObject([
    { field: "isNeutered", sourceText: "No", targetText: "Yes" },
  ]);
});

test.each([
  ["merge_pedigree", { animals: [buildAnimal({ id: "animal-2", damId: "animal-1" })] }],
  ["merge_open_stay", { stays: [buildStay()] }],
  [undefined, { stays: [buildStay({ status: "out" })] }],
])("findMergeErrorCode returns %s", (expectedCode, records) => {
  expect(findMergeErrorCode(buildCache(records), buildAnimal())).toBe(expectedCode);
});
