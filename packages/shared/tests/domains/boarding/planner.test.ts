import { listPlannerRows } from "../../../src/domains/boarding/selectors/planner";
import { buildBox, buildMayInstant, buildStay, getMayNoonMs } from "../../support/boardingRecords";
import { buildCache, buildLocation } from "../../support/records";

/** The bars of each of two boxes in the week from 3 May, as of 7 May. */
function listBars(...stays) {
  const cache = buildCache({
    boxes: [buildBox(), buildBox({ id: "box-2", name: "Box 2" })],
    stays,
  });
  const nowMs = getMayNoonMs(7);
  const query = { location: buildLocation(), firstDate: "2027-05-03", dayCount: 7, nowMs };
  return listPlannerRows(cache, query).map(({ bars }) => bars);
}

test.each([
  ["runs from midday to midday", {}, 1.5, 5.5],
  ["fills its only date", { plannedOut: buildMayInstant(4, "17:00") }, 1, 2],
  [
    "is clipped to the week",
    { plannedIn: buildMayInstant(1, "09:00"), plannedOut: buildMayInstant(20, "09:00") },
    0,
    7,
  ],
  [
    "reaches today if it is overdue",
    { status: "in", plannedOut: buildMayInstant(5, "09:00") },
    1.5,
    4.5,
  ],
])("a bar %s", (_name, fields, startOffset, endOffset) => {
  expect(listBars(buildStay(fields))[0]).toMatchObject([{ startOffset, endOffset }]);
});

test("a moved guest has a bar in each box", () => {
  const boxMoves = [{ fromBoxId: "box-1", movedAt: buildMayInstant(6, "11:00") }];

  expect(listBars(buildStay({ status: "in", boxId: "box-2", boxMoves }))).toMatchObject([
    [{ startOffset: 1.5, endOffset: 3.5 }],
    [{ startOffset: 3.5, endOffset: 5.5 }],
  ]);
});

test.each([
  ["client-1", [0]],
  ["client-2", [0, 1]],
])("a second guest of %s gives bars in lanes %j", (clientId, expectedLaneIndexes) => {
  const [bars] = listBars(buildStay(), buildStay({ id: "stay-2", animalId: "animal-2", clientId }));

  expect(bars.map(({ laneIndex }) => laneIndex)).toEqual(expectedLaneIndexes);
});
