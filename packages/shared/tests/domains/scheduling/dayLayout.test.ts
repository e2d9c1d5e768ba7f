import {
  assignLanes,
  clipToDate,
  listUnavailableRanges,
} from "../../../src/domains/scheduling/rules/dayLayout";
import { parseInterval } from "../../../src/time/intervals";
import { buildLocation } from "../../support/records";

function describeLanes(...ranges) {
  return assignLanes(ranges.map(([startMinute, endMinute]) => ({ startMinute, endMinute }))).map(
    ({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`,
  );
}

test("adjacent ranges each take the full width", () => {
  expect(describeLanes([0, 30], [30, 60])).toEqual(["0/1", "0/1"]);
});

test("a chain of overlaps reuses a freed lane", () => {
  expect(describeLanes([0, 30], [15, 60], [30, 45])).toEqual(["0/2", "1/2", "0/2"]);
});

test("an interval that passes midnight starts at the top of the next date", () => {
  const interval = parseInterval({ start: "2027-05-07T21:30:00Z", end: "2027-05-07T22:45:00Z" });

  expect(clipToDate(interval, "2027-05-08", "Europe/Rome")).toEqual({
    startMinute: 0,
    endMinute: 45,
  });
});

test("open time outside bookable hours is distinct from closed time", () => {
  const location = buildLocation({
    hoursRules: [
      { kind: "opening", weekday: 1, from: "09:00", to: "24:00" },
      { kind: "bookable", weekday: 1, from: "09:00", to: "12:00" },
    ],
  });

  expect(listUnavailableRanges(location, "2027-05-04")).toEqual({
    closed: [{ startMinute: 0, endMinute: 540 }],
    notBookable: [{ startMinute: 720, endMinute: 1440 }],
  });
});
