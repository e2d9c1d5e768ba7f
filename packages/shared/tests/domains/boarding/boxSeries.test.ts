import { boxSeriesSchema, listNewBoxNames } from "../../../src/domains/boarding/schemas/box";
import { buildBox } from "../../support/boardingRecords";

test("a series of boxes skips existing names", () => {
  const series = { prefix: "Box", firstNumber: 1, lastNumber: 3, capacity: 1 };

  expect(listNewBoxNames(series, [buildBox({ name: "box 2" })])).toEqual(["Box 1", "Box 3"]);
});

test.each(["", "4", "205", "6.5", "ten"])("a series from 5 cannot end at %j", (lastNumber) => {
  const input = { prefix: "Box", firstNumber: "5", lastNumber, capacity: "1" };

  expect(boxSeriesSchema.safeParse(input).error.issues[0].path).toEqual(["lastNumber"]);
});
