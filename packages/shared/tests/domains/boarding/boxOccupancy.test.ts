import { listBoxOccupancy, listLocationBoxes } from "../../../src/domains/boarding/selectors/boxes";
import { buildBox, buildMayInstant, buildStay, getMayNoonMs } from "../../support/boardingRecords";
import { buildCache, buildLocation } from "../../support/records";

function getOccupancy({ stays, date, day, box = buildBox() }) {
  return listBoxOccupancy(
    buildCache({ boxes: [box], stays }),
    buildLocation(),
    date,
    getMayNoonMs(day),
  )[0];
}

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

test("an overdue stay is not listed for tomorrow", () => {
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

  const boxes = listBoxOccupancy(cache, buildLocation(), date, getMayNoonMs(7));

  expect(boxes.map(({ occupiedCount }) => occupiedCount)).toEqual(expectedCounts);
});
