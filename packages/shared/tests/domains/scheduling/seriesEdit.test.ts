import { applySeriesEdit } from "../../../src/domains/scheduling/actions/seriesEdit";
import { checkSchedules } from "../../../src/domains/scheduling/selectors/schedule";
import { listLaterOccurrences } from "../../../src/domains/scheduling/selectors/series";
import { buildAppointment, buildCache } from "../../support/records";

const base = buildAppointment({ seriesId: "series-1" });
const winterOccurrence = buildAppointment({
  id: "appointment-2",
  seriesId: "series-1",
  start: "2027-11-02T09:00:00Z",
  end: "2027-11-02T10:00:00Z",
});

const applyEdit = (changes, occurrence = winterOccurrence) =>
  applySeriesEdit(occurrence, { base, edited: { ...base, ...changes } }, "Europe/Rome");

test("a later appointment takes the new weekday and clock time across a DST transition", () => {
  expect(applyEdit({ start: "2027-05-06T12:00:00Z" }).start).toBe("2027-11-04T13:00:00Z");
});

test("a later appointment keeps what the edit did not change", () => {
  const occurrence = { ...winterOccurrence, staffUserId: "user-2" };

  expect(applyEdit({ start: "2027-05-06T12:00:00Z" }, occurrence).staffUserId).toBe("user-2");
});

test("notes are not copied to a later appointment", () => {
  expect(applyEdit({ notes: "Short on the ears" }).notes).toBe("");
});

test("later occurrences exclude earlier and cancelled appointments", () => {
  const cache = buildCache({
    appointments: [
      base,
      winterOccurrence,
      { ...winterOccurrence, id: "cancelled", status: "cancelled" },
      { ...base, id: "earlier", start: "2027-04-27T08:00:00Z" },
    ],
  });

  expect(listLaterOccurrences(cache, base)).toEqual([winterOccurrence]);
});

test("taking the time that another moved appointment leaves is no conflict", () => {
  const cache = buildCache({ appointments: [base, winterOccurrence] });

  const checks = checkSchedules(cache, [
    { ...winterOccurrence, id: base.id },
    { ...winterOccurrence, start: "2027-11-09T09:00:00Z", end: "2027-11-09T10:00:00Z" },
  ]);

  expect(checks.flatMap(({ conflicts }) => conflicts)).toEqual([]);
});
