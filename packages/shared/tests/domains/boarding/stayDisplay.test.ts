import { formatDateRuns, formatStayDates } from "../../../src/domains/boarding/formatters/stays";
import { calculateStayProgress } from "../../../src/domains/boarding/selectors/stays";
import { buildMayInstant, buildStay, getMayNoonMs } from "../../support/boardingRecords";

const TWO_NIGHTS = {
  plannedIn: buildMayInstant(4, "12:00"),
  plannedOut: buildMayInstant(6, "12:00"),
};

test.each([
  ["reserved", 5, 0],
  ["in", 5, 0.5],
  ["in", 9, 1],
  ["out", 5, 1],
])("a stay with status %s on %i May has progress %d", (status, day, expectedProgress) => {
  const stay = buildStay({ status, ...TWO_NIGHTS });

  expect(calculateStayProgress(stay, getMayNoonMs(day))).toBe(expectedProgress);
});

test.each([
  ["2027-05-04", "2027-05-04", "4 May"],
  ["2027-05-04", "2027-05-08", "4 May – 8 May"],
  ["2026-11-30", "2026-12-07", "30 Nov – 7 Dec 2026"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan"],
])("a stay from %s to %s is formatted as %s in 2027", (firstDate, lastDate, expectedText) => {
  const stay = buildStay({
    plannedIn: `${firstDate}T09:00:00Z`,
    plannedOut: `${lastDate}T17:00:00Z`,
  });

  expect(formatStayDates(stay, "UTC", "2027-05-04")).toBe(expectedText);
});

test("consecutive full dates are formatted as a range", () => {
  expect(
    formatDateRuns(["2027-05-05", "2027-05-06", "2027-05-07", "2027-05-12"], "2027-05-01"),
  ).toBe("5 May – 7 May, 12 May");
});
