import { buildYoungUpdates } from "../../../src/domains/breeding/actions/litters";
import { formatLitterTiming } from "../../../src/domains/breeding/formatters/litters";
import { estimateDueDate, getLitterStatus } from "../../../src/domains/breeding/rules/litters";
import { createLitterSchema, getLitterInput } from "../../../src/domains/breeding/schemas/litter";
import { listLitterDoses } from "../../../src/domains/breeding/selectors/litterHealth";
import {
  getLitterSummary,
  listLitters,
  listOwnAnimals,
} from "../../../src/domains/breeding/selectors/litters";
import { buildLitter, buildOwnAnimal, buildPuppy } from "../../support/breeding";
import { buildAnimal, buildCache, buildRecord } from "../../support/records";

const TODAY = "2027-05-04";

test.each([
  ["dog", "2027-05-03"],
  ["rabbit", "2027-04-01"],
  ["bird", undefined],
])("a %s mated on 1 March is due on %s", (species, expected) => {
  expect(estimateDueDate("2027-03-01", species)).toBe(expected);
});

test.each([
  ["a few days overdue", "expected", { bornOn: null, dueOn: "2027-05-01" }, []],
  ["months overdue", "past", { bornOn: null, dueOn: "2027-02-01" }, []],
  ["born, without young yet", "current", {}, []],
  ["partly handed over", "current", {}, [{ clientId: "client-1" }, {}]],
  ["all handed over or deceased", "past", {}, [{ clientId: "client-1" }, { deceasedOn: TODAY }]],
  ["a year old, with one kept", "past", { bornOn: "2026-05-01" }, [{}]],
])("a litter that is %s is %s", (_description, expected, litterFields, youngFields) => {
  const young = youngFields.map((fields) => buildPuppy("Clove", fields));

  expect(getLitterStatus(buildLitter(litterFields), { species: "dog", young }, TODAY)).toBe(
    expected,
  );
});

test.each([
  [{ bornOn: null }, "Planned"],
  [{ bornOn: null, dueOn: TODAY }, "Due today"],
  [{ bornOn: null, dueOn: "2027-05-13" }, "Due in 9 days"],
  [{ bornOn: null, dueOn: "2027-05-02" }, "2 days overdue"],
  [{ bornOn: "2027-05-01" }, "3 days old"],
])("the timing of %j is formatted as %s", (fields, expected) => {
  const summary = getLitterSummary(buildCache(), buildLitter(fields), TODAY);

  expect(formatLitterTiming(summary, TODAY)).toBe(expected);
});

test("litters are ordered current, next due, planned, then past", () => {
  const litters = [
    buildLitter({ id: "past", bornOn: "2026-01-01" }),
    buildLitter({ id: "planned", bornOn: null }),
    buildLitter({ id: "due", bornOn: null, dueOn: "2027-05-05" }),
    buildLitter({ id: "current" }),
  ];

  const summaries = listLitters(buildCache({ litters }), TODAY);

  expect(summaries.map(({ id }) => id)).toEqual(["current", "due", "planned", "past"]);
});

test("own animals exclude clients' animals and external ancestors", () => {
  const animals = [
    buildOwnAnimal("Willow"),
    buildOwnAnimal("Oak", { isExternal: true }),
    buildAnimal(),
  ];

  expect(listOwnAnimals(buildCache({ animals }), "", TODAY)).toMatchObject([{ name: "Willow" }]);
});

test.each([
  ["dueOn", { matedOn: "2027-03-01", dueOn: "2027-02-28" }],
  ["bornOn", { matedOn: "2027-03-01", bornOn: "2027-02-28" }],
  ["bornOn", { bornOn: "2027-05-05" }],
  ["sireId", { sireId: "willow" }],
])("the litter form rejects %s in %j", (fieldName, fields) => {
  const { error } = createLitterSchema(buildCache(), [], TODAY).safeParse(
    getLitterInput(buildLitter(fields)),
  );

  expect(error.issues).toMatchObject([{ path: [fieldName] }]);
});

test("a corrected sire skips young whose sire was set individually", () => {
  const animals = [buildPuppy("Clove", { sireId: "oak" }), buildPuppy("Sumac", { sireId: "elm" })];

  const mutations = buildYoungUpdates(buildCache({ animals }), buildLitter({ sireId: "oak" }), {
    sireId: "ash",
  });

  expect(mutations.map(({ request }) => request)).toMatchObject([
    { path: "/animals/clove", body: { sireId: "ash" } },
  ]);
});

test("own animals list adults before the young of a current litter", () => {
  const cache = buildCache({
    animals: [buildPuppy("Clove"), buildOwnAnimal("Willow")],
    litters: [buildLitter()],
  });

  expect(listOwnAnimals(cache, "", TODAY)).toMatchObject([{ name: "Willow" }, { name: "Clove" }]);
});

test("a litter with young keeps its birth date", () => {
  const { error } = createLitterSchema(buildCache(), ["clove"], TODAY).safeParse(
    getLitterInput(buildLitter({ bornOn: null })),
  );

  expect(error.issues).toMatchObject([{ path: ["bornOn"] }]);
});

test("a litter's dose list separates an animal without the latest dose", () => {
  const young = ["Clove", "Sumac", "Ginger"].map((name) => buildPuppy(name));
  const healthRecords = [
    ["clove", TODAY],
    ["sumac", TODAY],
    ["ginger", "2027-05-02"],
  ].map(([animalId, givenOn]) =>
    buildRecord({ id: `dose-${animalId}`, animalId, givenOn, name: "Worming" }),
  );

  expect(listLitterDoses(buildCache({ healthRecords }), young)).toMatchObject([
    { record: { givenOn: TODAY }, recipientCount: 2 },
    { record: { givenOn: "2027-05-02" }, recipientCount: 1 },
  ]);
});
