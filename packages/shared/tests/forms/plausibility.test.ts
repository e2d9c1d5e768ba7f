import { createDiaryEntrySchema } from "../../src/domains/boarding/schemas/diaryEntry";
import { createTreatmentTypeSchema } from "../../src/domains/identity/schemas/settings";
import { createAnimalSchema, getAnimalInput } from "../../src/domains/records/schemas/animal";
import {
  createHealthRecordSchema,
  createWeightEntrySchema,
  getHealthRecordInput,
  getWeightEntryInput,
} from "../../src/domains/records/schemas/health";
import { buildStay } from "../support/boardingRecords";
import { listInvalidFields } from "../support/forms";
import { buildAnimal, buildTreatmentType, buildCache } from "../support/records";

const TODAY = "2027-05-04";
const birthDate = "2027-03-01";

test("a dose before birth is rejected", () => {
  const input = getHealthRecordInput(TODAY, { name: "Rabies", givenOn: "2027-02-28" });

  expect(listInvalidFields(createHealthRecordSchema(TODAY, { birthDate }), input)).toEqual([
    "givenOn",
  ]);
});

test.each([
  [{ weightKg: "0.001", measuredOn: birthDate }, []],
  [{ weightKg: "0.0004", measuredOn: birthDate }, ["weightKg"]],
  [{ weightKg: "0.3", measuredOn: "2027-02-28" }, ["measuredOn"]],
])("the weight entry %j has the invalid fields %j", (input, expected) => {
  expect(listInvalidFields(createWeightEntrySchema(TODAY, { birthDate }), input)).toEqual(expected);
});

test("a weight entry's implausible saved values are accepted", () => {
  const savedRecord = { weightKg: 0.0001, measuredOn: "2027-02-28" };
  const schema = createWeightEntrySchema(TODAY, { birthDate, savedRecord });

  expect(listInvalidFields(schema, getWeightEntryInput(TODAY, savedRecord, "kg"))).toEqual([]);
});

test("an animal's implausible saved values are accepted", () => {
  const animal = buildAnimal({
    birthDate: "2031-01-01",
    deceasedOn: "2030-01-01",
    weightKg: 0.0001,
  });

  expect(
    listInvalidFields(createAnimalSchema(TODAY, animal), getAnimalInput(animal, "kg")),
  ).toEqual([]);
});

describe("a diary entry", () => {
  // In Rome, the check-in is on 2 May.
  const stay = buildStay({
    checkedInAt: "2026-05-01T22:30:00Z",
    checkedOutAt: "2026-05-04T08:00:00Z",
  });
  const input = {
    category: "note",
    text: "Ate well",
    clockTime: "12:00",
    mediaId: null,
    pickedPhoto: null,
  };

  test.each([
    ["2026-05-01", ["date"]],
    ["2026-05-02", []],
    ["2026-05-04", []],
    ["2026-05-05", ["date"]],
  ])("on %s has the invalid fields %j", (date, expected) => {
    const schema = createDiaryEntrySchema(stay, "Europe/Rome");

    expect(listInvalidFields(schema, { ...input, date })).toEqual(expected);
  });

  test("keeps a saved date outside its stay", () => {
    const schema = createDiaryEntrySchema(stay, "Europe/Rome", { at: "2026-06-01T10:00:00Z" });

    expect(listInvalidFields(schema, { ...input, date: "2026-06-01" })).toEqual([]);
  });
});

describe("a treatment name", () => {
  const savedType = buildTreatmentType({ name: "Full groom" });
  const cache = buildCache({ treatmentTypes: [savedType, { ...savedType, id: "duplicate" }] });

  test("is rejected if it differs from another only in case and spacing", () => {
    const input = { ...savedType, name: " full  Groom" };

    expect(listInvalidFields(createTreatmentTypeSchema(cache), input)).toEqual(["name"]);
  });

  test("is accepted if it is a saved duplicate", () => {
    expect(listInvalidFields(createTreatmentTypeSchema(cache, savedType), savedType)).toEqual([]);
  });
});
