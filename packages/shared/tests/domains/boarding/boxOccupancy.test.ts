import { boxSeriesSchema, listNewBoxNames } from "../../../src/domains/boarding/schemas/box";
import { listBoxOccupancy, listLocationBoxes } from "../../../src/domains/boarding/selectors/boxes";
import { getTodayMovements } from "../../../src/domains/boarding/selectors/movements";
import { buildBox, buildMayInstant, buildStay } from "../../support/boardingRecords";
import { buildCache, buildLocation } from "../../support/records";

const getNoonMs = (day) => Date.parse(buildMayInstant(day, "12:00"));

function getMovements(stay, day) {
  const cache = buildCache({ boxes: [buildBox()], stays: [stay] });
  const { arrivals, departures } = getTodayMovements(cache, buildLocation(), getNoonMs(day));
  return { arrivalCount: arrivals.length, departureCount: departures.length };
}

function getOccupancy({ stays, date, day, box = buildBox() }) {
  return listBoxOccupancy(
    buildCache({ boxes: [box], stays }),
    buildLocation(),
    date,
    getNoonMs(day),
  )[0];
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

  expect(getTodayMovements(cache, buildLocation(), getNoonMs(4)).arrivals).toEqual([]);
});

test("a stay checked out today is listed but excluded from occupiedCount", () => {
  const stays = [buildStay({ status: "out" })];

  expect(getOccupancy({ stays, date: "2027-05-08", day: 8 })).toMatchObject({
    stays,
    occupiedCount: 0,
  });
});

test("occupiedCount of a past date includes checked-out stays", () => {
  const stays = [buildStay({ status: "out" })];

  expect(getOccupancy({ stays, date: "2027-05-06", day: 20 }).occupiedCount).toBe(1);
});

test("tomorrow's occupiedCount excludes an overdue stay", () => {
  const stays = [buildStay({ status: "in" })];

  expect(getOccupancy({ stays, date: "2027-05-11", day: 10 }).stays).toEqual([]);
});

test("an inactive box is listed only while it has a stay", () => {
  const query = { stays: [buildStay()], day: 4, box: buildBox({ active: false }) };

  expect(getOccupancy({ ...query, date: "2027-05-08" })).toBeDefined();
  expect(getOccupancy({ ...query, date: "2027-05-09" })).toBeUndefined();
});

test("boxes sort by the numbers in their names", () => {
  const boxes = ["Hutch", "Box 10", "box 2", "Box 1"].map((name) => buildBox({ id: name, name }));

  const names = listLocationBoxes(buildCache({ boxes }), "location-1").map(({ name }) => name);

  expect(names).toEqual(["Box 1", "box 2", "Box 10", "Hutch"]);
});

test("a series of boxes skips existing names", () => {
  const series = { prefix: "Box", firstNumber: 1, lastNumber: 3, capacity: 1 };

  expect(listNewBoxNames(series, [buildBox({ name: "box 2" })])).toEqual(["Box 1", "Box 3"]);
});

test.each(["", "4", "205", "6.5", "ten"])("a series from 5 cannot end at %j", (lastNumber) => {
  const input = { prefix: "Box", firstNumber: "5", lastNumber, capacity: "1" };

  expect(boxSeriesSchema.safeParse(input).error.issues[0].path).toEqual(["lastNumber"]);
});

test.each([
  ["2027-05-05", [1, 0]],
  ["2027-05-06", [0, 1]],
  ["2027-05-07", [0, 1]],
])("a guest who moved on 6 May is counted on %s in the box of that day", (date, expectedCounts) => {
  const boxMoves = [{ fromBoxId: "box-1", movedAt: buildMayInstant(6, "11:00") }];
  const cache = buildCache({
    boxes: [buildBox(), buildBox({ id: "box-2", name: "Box 2" })],
    stays: [buildStay({ status: "in", boxId: "box-2", boxMoves })],
  });

  const boxes = listBoxOccupancy(cache, buildLocation(), date, getNoonMs(7));

  expect(boxes.map(({ occupiedCount }) => occupiedCount)).toEqual(expectedCounts);
});
