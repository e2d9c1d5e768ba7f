import { listCurrentMedicines } from "../../../src/domains/records/selectors/medicines";
import { buildMedicine } from "../../support/healthRecords";
import { buildCache } from "../../support/records";

const listCurrentIds = (medicines, date) =>
  listCurrentMedicines(buildCache({ medicines }), "animal-1", date).map(({ id }) => id);

test.each([
  ["is current on its last day", {}, "2027-05-07", ["medicine-1"]],
  ["is not current after its last day", {}, "2027-05-08", []],
  ["stays current without an end date", { endsOn: null }, "2030-01-01", ["medicine-1"]],
  ["is not current once stopped", { stoppedOn: "2027-05-03" }, "2027-05-03", []],
])("a medicine %s", (_title, fields, date, expectedIds) => {
  expect(listCurrentIds([buildMedicine(fields)], date)).toEqual(expectedIds);
});

test("a later report replaces a medicine of the same name", () => {
  const laterMedicine = buildMedicine({
    id: "medicine-2",
    visitReportId: "report-2",
    name: "meloxicam",
    startsOn: "2027-05-03",
  });

  expect(listCurrentIds([buildMedicine(), laterMedicine], "2027-05-04")).toEqual(["medicine-2"]);
});

test("two lines of one report with the same name are both current", () => {
  const medicines = [buildMedicine(), buildMedicine({ id: "medicine-2" })];

  expect(listCurrentIds(medicines, "2027-05-04")).toEqual(["medicine-1", "medicine-2"]);
});
