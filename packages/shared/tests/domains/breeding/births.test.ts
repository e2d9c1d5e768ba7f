import {
  buildBirthRecording,
  buildSingleBirthRecording,
} from "../../../src/domains/breeding/actions/litters";
import { formatLitterCounts } from "../../../src/domains/breeding/formatters/litters";
import { isBirthPossible } from "../../../src/domains/breeding/rules/litters";
import { getYoungRowInput } from "../../../src/domains/breeding/schemas/young";
import { getLitterSummary } from "../../../src/domains/breeding/selectors/litters";
import { buildLitter, buildOwnAnimal, buildPuppy } from "../../support/breeding";
import { buildCache } from "../../support/records";

const TODAY = "2027-05-04";
const BIRTH = {
  sex: "f",
  collarColor: "red",
  grams: 410,
  bornOn: "2027-05-02",
  birthTime: "00:20",
  isStillborn: false,
};

function getSummary(animals) {
  return getLitterSummary(
    buildCache({ animals: [buildOwnAnimal("Willow"), ...animals] }),
    buildLitter(),
    TODAY,
  );
}

const listRequests = (mutations) => mutations.map(({ request }) => request);

test("a default name skips a number that is in use", () => {
  expect(getYoungRowInput("cat", [{ name: "Kitten 2" }]).name).toBe("Kitten 3");
});

test("recording a birth sets bornOn and creates the young with their weights", () => {
  const cache = buildCache({ animals: [buildOwnAnimal("Willow")] });
  const summary = getLitterSummary(cache, buildLitter({ sireId: "oak", bornOn: null }), TODAY);
  const young = [{ name: "Clove", sex: "m", coatColor: null, grams: 265 }];

  const mutations = buildBirthRecording(summary, { bornOn: TODAY, breed: null, young });

  expect(listRequests(mutations)).toMatchObject([
    { path: "/litters/litter-1", body: { bornOn: TODAY } },
    {
      path: "/animals",
      body: {
        clientId: null,
        damId: "willow",
        sireId: "oak",
        litterId: "litter-1",
        birthDate: TODAY,
      },
    },
    { path: "/weight-entries", body: { measuredOn: TODAY, weightKg: 0.265 } },
  ]);
});

test("a birth after midnight changes neither the litter nor the siblings", () => {
  const mutations = buildSingleBirthRecording(getSummary([buildPuppy("Clove")]), BIRTH);

  expect(listRequests(mutations)).toMatchObject([
    { path: "/animals", body: { name: "Red", birthDate: "2027-05-02", birthTime: "00:20" } },
    { path: "/weight-entries" },
  ]);
});

test("a birth that is recorded late is listed by its time", () => {
  const { young } = getSummary([
    buildPuppy("Clove", { birthTime: "02:10" }),
    buildPuppy("Sumac", { birthTime: "01:30" }),
  ]);

  expect(young).toMatchObject([{ name: "Sumac" }, { name: "Clove" }]);
});

test("a stillborn puppy is deceased on its birth date, and has no collar", () => {
  const [creation] = buildSingleBirthRecording(getSummary([buildPuppy("Clove")]), {
    ...BIRTH,
    isStillborn: true,
  });

  expect(creation.request.body).toMatchObject({
    name: "Puppy 2",
    deceasedOn: "2027-05-02",
    collarColor: null,
  });
});

test.each([
  [{ deceasedOn: TODAY, isStillborn: true }, "1 puppy · 1 stillborn"],
  [{ deceasedOn: TODAY }, "1 puppy · 1 died"],
  [{ deletedAt: "2027-05-03T09:00:00Z", clientId: "client-1" }, "2 puppies"],
  [{ deletedAt: "2027-05-03T09:00:00Z" }, "1 puppy"],
])("a litter of two, one with %j, counts as %s", (fields, expected) => {
  expect(formatLitterCounts(getSummary([buildPuppy("Clove"), buildPuppy("Sumac", fields)]))).toBe(
    expected,
  );
});

test.each([
  [{ bornOn: null }, true],
  [{ bornOn: null, dueOn: "2027-05-14" }, true],
  [{ bornOn: null, dueOn: "2027-07-01" }, false],
  [{ bornOn: "2027-05-03" }, true],
  [{ bornOn: "2027-05-02" }, false],
])("for a litter with %j, isBirthPossible is %s", (fields, expected) => {
  expect(isBirthPossible(buildLitter(fields), TODAY)).toBe(expected);
});
