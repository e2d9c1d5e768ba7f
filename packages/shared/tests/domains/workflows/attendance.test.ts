import { range } from "es-toolkit";

import {
  getAttendance,
  getPresentIds,
  searchAnimalsByAttendance,
} from "../../../src/domains/workflows/selectors/attendance";
import { buildBox, buildMayInstant, buildStay } from "../../support/boardingRecords";
import { buildAnimal, buildAppointment, buildCache, buildLocation } from "../../support/records";

const query = { location: buildLocation(), nowMs: Date.parse(buildMayInstant(4, "12:00")) };
const arrivedAt = buildMayInstant(4, "09:55");

const buildVisit = (day, fields = {}) =>
  buildAppointment({
    id: `visit-${day}`,
    start: buildMayInstant(day, "10:00"),
    end: buildMayInstant(day, "11:00"),
    ...fields,
  });

const getClientAttendance = (changes) =>
  getAttendance(buildCache({ boxes: [buildBox()], ...changes }), "clientId", "client-1", query);

test.each([
  [[1, 2], { kind: "last", date: "2027-05-02" }],
  [[2, 9, 6], { kind: "next", date: "2027-05-06" }],
  [[4, 6], { kind: "today" }],
  [[], undefined],
])("appointments on the days %j of May give %j", (days, expected) => {
  expect(getClientAttendance({ appointments: days.map((day) => buildVisit(day)) })).toEqual(
    expected,
  );
});

test("a cancelled appointment is not the next visit", () => {
  expect(
    getClientAttendance({ appointments: [buildVisit(6, { status: "cancelled" })] }),
  ).toBeUndefined();
});

test("a reserved stay can be the next visit", () => {
  const stays = [buildStay({ plannedIn: buildMayInstant(5, "09:00") })];

  expect(getClientAttendance({ stays, appointments: [buildVisit(6)] })).toEqual({
    kind: "next",
    date: "2027-05-05",
  });
});

test("an animal that has arrived is here after its appointment's end", () => {
  expect(getClientAttendance({ appointments: [buildVisit(4, { arrivedAt })] })).toEqual({
    kind: "here",
  });
});

test("a checked-in animal and its client are present", () => {
  const cache = buildCache({ boxes: [buildBox()], stays: [buildStay({ status: "in" })] });

  expect([...getPresentIds(cache, query)]).toEqual(["animal-1", "client-1"]);
});

test("a collected animal is not present", () => {
  const cache = buildCache({ appointments: [buildVisit(4, { arrivedAt, status: "done" })] });

  expect(getPresentIds(cache, query).size).toBe(0);
});

test("an animal with an appointment today ranks first, even if its index exceeds limit", () => {
  const cache = buildCache({
    animals: range(9).map((index) => buildAnimal({ id: `animal-${index}`, name: "Bella" })),
    appointments: [buildVisit(4, { animalId: "animal-8" })],
  });

  const animals = searchAnimalsByAttendance(cache, "bel", { ...query, limit: 2 });

  expect(animals.map(({ id }) => id)).toEqual(["animal-8", "animal-0"]);
});
