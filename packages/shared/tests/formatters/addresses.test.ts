import { extractTown } from "../../src/formatters/addresses";

test.each([
  ["4 Mill Lane, Wye", "Wye"],
  ["Oak Farm, Mill Lane\nHerne Bay CT6 5AA", "Herne Bay"],
  ["12 Main St, Springfield, IL 62704", "Springfield"],
  ["Via Roma 1, 20100 Milano (MI)", "Milano"],
  ["Oak Farm", undefined],
])("the town of %j is %s", (address, expected) => {
  expect(extractTown(address)).toBe(expected);
});
