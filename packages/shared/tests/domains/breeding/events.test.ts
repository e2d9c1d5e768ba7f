import { listBreedingEvents } from "../../../src/domains/breeding/selectors/events";
import { buildHeat, buildLitter, buildOwnAnimal } from "../../support/breeding";
import { buildCache } from "../../support/records";

const records = {
  animals: [buildOwnAnimal("Willow")],
  litters: [buildLitter(), buildLitter({ id: "litter-2", bornOn: null, dueOn: "2027-12-01" })],
  healthRecords: ["2026-01-01", "2026-07-20"].map(buildHeat),
};

test.each([
  ["2026-07-20", "heat"],
  ["2027-02-05", "expectedHeat"],
  ["2027-06-26", "leaving"],
  ["2027-12-01", "due"],
])("the calendar's event on %s is %s", (date, kind) => {
  expect(listBreedingEvents(buildCache(records), date)).toMatchObject([{ kind }]);
});
