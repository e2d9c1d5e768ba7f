import {
  createStayCorrectionSchema,
  getStayCorrectionInput,
} from "../../../src/domains/boarding/schemas/stayCorrection";
import { buildMayInstant, buildStay, getMayNoonMs } from "../../support/boardingRecords";

beforeEach(() => jest.useFakeTimers({ now: getMayNoonMs(9) }));
afterEach(() => jest.useRealTimers());

function parseCorrection(fields) {
  const stay = buildStay({ status: "out" });
  const input = {
    ...getStayCorrectionInput(stay, "Europe/Rome"),
    reason: "Tapped late",
    ...fields,
  };
  return createStayCorrectionSchema(stay, "Europe/Rome").safeParse(input);
}

test("a correction has only the changed time", () => {
  expect(parseCorrection({ departureTime: "09:30" }).data).toEqual({
    checkedOutAt: buildMayInstant(8, "09:30"),
    reason: "Tapped late",
  });
});

test.each([
  [{}, "arrivalTime"],
  [{ departureDate: "2027-05-10" }, "departureTime"],
  [{ departureDate: "2027-05-03" }, "departureTime"],
  [{ arrivalTime: "08:00", reason: " " }, "reason"],
])("%j is a validation error on field %s", (fields, expectedField) => {
  expect(parseCorrection(fields).error.issues[0].path).toEqual([expectedField]);
});
