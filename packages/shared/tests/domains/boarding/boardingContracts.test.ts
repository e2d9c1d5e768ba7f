import {
  calculateRequiredCapacity,
  findOverlappingStays,
  isTransitionAllowed,
  listFullDates,
} from "../../../src/domains/boarding/rules/stays";
import { careLineSchema } from "../../../src/domains/boarding/schemas/careLines";
import { loadVectors } from "../../support/contracts";

const getOptions = ({ now, allowSameDayChangeover = false }) => ({
  timezone: "Europe/Rome",
  allowSameDayChangeover,
  nowMs: Date.parse(now),
});

const parseStay = (fields) => ({ boxMoves: [], ...fields });

const getChange = (vector) => ({
  savedStay: vector.saved && parseStay({ ...vector.stay, ...vector.saved }),
  otherStays: vector.others.map(parseStay),
  capacity: vector.capacity,
  options: getOptions(vector),
});

test.each(loadVectors("stay-transitions.json"))("transitions: $name", ({ status, expected }) => {
  const statuses = ["reserved", "in", "out", "cancelled"];

  expect(statuses.filter((nextStatus) => isTransitionAllowed(status, nextStatus))).toEqual(
    expected,
  );
});

test.each(loadVectors("box-capacity.json"))("capacity: $name", (vector) => {
  expect(listFullDates(parseStay(vector.stay), getChange(vector))).toEqual(vector.expected);
});

test.each(loadVectors("stay-overlap.json"))("overlap: $name", (vector) => {
  expect(
    findOverlappingStays(parseStay(vector.stay), getChange(vector)).map(({ id }) => id),
  ).toEqual(vector.expected);
});

test.each(loadVectors("box-required-capacity.json"))("required capacity: $name", (vector) => {
  expect(calculateRequiredCapacity(vector.stays.map(parseStay), getOptions(vector))).toBe(
    vector.expected,
  );
});

test.each(loadVectors("care-lines.json"))("care line: $name", ({ line, expected }) => {
  expect(careLineSchema.safeParse(line).success).toBe(expected);
});
