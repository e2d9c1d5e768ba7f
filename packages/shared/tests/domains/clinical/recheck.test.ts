import { findRecheckTreatment } from "../../../src/domains/clinical/selectors/recheck";
import { buildCache, buildTreatmentType } from "../../support/records";

test.each([
  [["Consultation", "Vaccination", "Check-up"], "Check-up"],
  [["Check-up", "Post-op re-check"], "Post-op re-check"],
  [["Surgery", "Consultation"], "Consultation"],
  [["Surgery", "Vaccination"], undefined],
])("the recheck treatment among %j is %s", (names, expectedName) => {
  const treatmentTypes = names.map((name) => buildTreatmentType({ id: name, name }));

  expect(findRecheckTreatment(buildCache({ treatmentTypes }))?.name).toBe(expectedName);
});

test("an inactive treatment is not suggested for a recheck", () => {
  const treatmentTypes = [buildTreatmentType({ name: "Recheck", active: false })];

  expect(findRecheckTreatment(buildCache({ treatmentTypes }))).toBeUndefined();
});
