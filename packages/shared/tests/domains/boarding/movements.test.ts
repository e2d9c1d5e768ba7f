import { getTodayMovements } from "../../../src/domains/boarding/selectors/movements";
import { buildBox, buildStay, getMayNoonMs } from "../../support/boardingRecords";
import { buildCache, buildLocation } from "../../support/records";

function getMovements(stay, day) {
  const cache = buildCache({ boxes: [buildBox()], stays: [stay] });
  const { arrivals, departures } = getTodayMovements(cache, buildLocation(), getMayNoonMs(day));
  return { arrivalCount: arrivals.length, departureCount: departures.length };
}

test.each([
  ["an expected arrival", "reserved", 4, [1, 0]],
  ["a completed arrival", "in", 4, [1, 0]],
  ["a late arrival", "reserved", 5, [1, 0]],
  ["an unresolved no-show", "reserved", 20, [1, 0]],
  ["a guest in mid-stay", "in", 5, [0, 0]],
  ["a completed departure", "out", 8, [0, 1]],
  ["an overdue guest", "in", 20, [0, 1]],
  ["a cancelled stay", "cancelled", 4, [0, 0]],
])("today's movements count %s", (_name, status, day, [arrivalCount, departureCount]) => {
  expect(getMovements(buildStay({ status }), day)).toEqual({ arrivalCount, departureCount });
});

test("today's movements omit another location's stays", () => {
  const cache = buildCache({
    boxes: [buildBox({ locationId: "location-2" })],
    stays: [buildStay()],
  });

  expect(getTodayMovements(cache, buildLocation(), getMayNoonMs(4)).arrivals).toEqual([]);
});
