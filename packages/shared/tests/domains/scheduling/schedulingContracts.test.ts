import {
  findHoursError,
  isWithinHours,
  listHoursIntervals,
} from "../../../src/domains/identity/rules/hours";
import { getEffectivePermissions } from "../../../src/domains/identity/rules/permissions";
import {
  calculateEnd,
  findConflicts,
  isTimeOffApplicable,
  listFreeStarts,
} from "../../../src/domains/scheduling/rules/appointments";
import { listNonWorkingIntervals } from "../../../src/domains/scheduling/rules/workingHours";
import { parseInterval } from "../../../src/time/intervals";
import { formatInstant, MINUTE_MS } from "../../../src/time/time";
import { loadVectors } from "../../support/contracts";

const getLocationHours = ({ timezone, rules }) => ({ timezone, hoursRules: rules });

test.each(loadVectors("appointment-end.json"))("end: $name", ({ start, itemMinutes, expected }) => {
  expect(calculateEnd(start, itemMinutes)).toBe(expected);
});

test.each(loadVectors("appointment-conflicts.json"))(
  "conflicts: $name",
  ({ appointment, others, expectedIds }) => {
    expect(findConflicts(appointment, others).map(({ id }) => id)).toEqual(expectedIds);
  },
);

test.each(loadVectors("hours.json"))("hours: $name", (vector) => {
  expect(isWithinHours(getLocationHours(vector), vector.kind, parseInterval(vector))).toBe(
    vector.expected,
  );
});

test.each(loadVectors("hours-errors.json"))("hours errors: $name", ({ rules, expected }) => {
  expect(rules.map((rule) => findHoursError(rules, rule))).toEqual(expected);
});

test.each(loadVectors("free-slots.json"))("free slots: $name", (vector) => {
  const windows = listHoursIntervals(getLocationHours(vector), "bookable", vector.date);

  const freeStarts = listFreeStarts(
    windows,
    vector.busy.map(parseInterval),
    vector.minutes * MINUTE_MS,
  );

  expect(freeStarts.map(formatInstant)).toEqual(vector.expected);
});

test.each(loadVectors("time-off.json"))("time off: $name", (vector) => {
  expect(isTimeOffApplicable(vector.timeOff, vector)).toBe(vector.expected);
});

test.each(loadVectors("working-hours.json"))("working hours: $name", (vector) => {
  expect(
    listNonWorkingIntervals(vector.workingHours, parseInterval(vector), vector.timezone),
  ).toEqual(vector.expected.map(parseInterval));
});

test.each(loadVectors("permissions.json"))("permissions: $name", (vector) => {
  expect(getEffectivePermissions(vector, vector.modules).sort()).toEqual(vector.expected);
});
