import {
  addDoseInterval,
  calculateRenewalDueDate,
  getDueStatus,
} from "../../../src/domains/records/rules/health";
import {
  createHealthRecordSchema,
  getHealthRecordInput,
} from "../../../src/domains/records/schemas/health";
import { listCurrentHealthRecords } from "../../../src/domains/records/selectors/health";
import { listDueHealthRecords } from "../../../src/domains/records/selectors/healthDue";
import { buildPatch } from "../../../src/offline/queue/mutationBuilders";
import { loadVectors } from "../../support/contracts";
import { buildHealthRecord } from "../../support/healthRecords";
import { buildAnimal, buildCache } from "../../support/records";

const TODAY = "2027-05-04";

test.each(loadVectors("current-health-records.json"))("$name", ({ records, expectedIndexes }) => {
  const healthRecords = records.map((fields, index) =>
    buildHealthRecord({ ...fields, id: `record-${index}` }),
  );

  const currentRecords = listCurrentHealthRecords(buildCache({ healthRecords }), "animal-1");

  expect(currentRecords.map((record) => healthRecords.indexOf(record)).sort()).toEqual(
    expectedIndexes,
  );
});

test.each([
  ["2026-05-03", "2027-05-03", "overdue"],
  ["2026-05-04", "2027-05-04", "dueSoon"],
  ["2026-06-03", "2027-06-03", "dueSoon"],
  ["2026-06-04", "2027-06-04", "upToDate"],
  ["2027-05-01", "2027-06-01", "upToDate"],
  ["2027-04-10", "2027-05-10", "dueSoon"],
  ["2020-01-01", null, "upToDate"],
])("a dose given on %s and next due on %s is %s on 4 May 2027", (givenOn, nextDueOn, expected) => {
  expect(getDueStatus({ givenOn, nextDueOn }, TODAY)).toBe(expected);
});

test.each([
  ["2027-01-31", 1, "months", "2027-02-28"],
  ["2028-02-29", 1, "years", "2029-02-28"],
  ["2027-11-15", 3, "months", "2028-02-15"],
  ["2027-12-25", 2, "weeks", "2028-01-08"],
])("%s plus %i %s is %s", (date, count, unit, expected) => {
  expect(addDoseInterval(date, { count, unit })).toBe(expected);
});

test("renewing a yearly dose keeps the day of the month across a leap day", () => {
  expect(calculateRenewalDueDate(buildHealthRecord(), TODAY)).toBe("2028-05-04");
});

test("renewing a fortnightly dose keeps its number of days", () => {
  const dose = { givenOn: "2027-04-01", nextDueOn: "2027-04-15" };

  expect(calculateRenewalDueDate(dose, TODAY)).toBe("2027-05-18");
});

test.each([
  ["givenOn", "2027-05-05"],
  ["nextDueOn", TODAY],
])("the form rejects %s=%s", (fieldName, date) => {
  const input = getHealthRecordInput(TODAY, { name: "Rabies", [fieldName]: date });

  const { error } = createHealthRecordSchema(TODAY).safeParse(input);

  expect(error.issues).toMatchObject([{ path: [fieldName] }]);
});

describe("the due list", () => {
  const createCache = (healthRecords = [buildHealthRecord()]) =>
    buildCache({ animals: [buildAnimal()], healthRecords });

  test("starts with the date nearest to today", () => {
    const cache = createCache([
      buildHealthRecord({ id: "long-overdue", name: "DHPP", nextDueOn: "2026-06-01" }),
      buildHealthRecord({ id: "next-week", name: "Worming", nextDueOn: "2027-05-11" }),
      buildHealthRecord({ id: "just-overdue" }),
    ]);

    const recordIds = listDueHealthRecords(cache, TODAY).map(({ id }) => id);

    expect(recordIds).toEqual(["just-overdue", "next-week", "long-overdue"]);
  });

  test.each([
    ["the animal dies", buildPatch("animals", "animal-1", { deceasedOn: TODAY })],
    [
      "the animal is deleted",
      buildPatch("animals", "animal-1", { deletedAt: `${TODAY}T08:00:00Z` }),
    ],
    ["its date is cleared", buildPatch("healthRecords", "health-record-1", { nextDueOn: null })],
  ])("excludes a record when %s", (_description, patch) => {
    const cache = createCache();
    listDueHealthRecords(cache, TODAY);

    cache.setPatches([patch]);

    expect(listDueHealthRecords(cache, TODAY)).toEqual([]);
  });

  test("includes a new record after a date change without a cache change", () => {
    const cache = createCache();
    listDueHealthRecords(cache, "2027-01-01");

    expect(listDueHealthRecords(cache, TODAY)).toHaveLength(1);
  });
});
