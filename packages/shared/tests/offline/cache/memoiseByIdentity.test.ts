import { memoiseByIdentity } from "../../../src/offline/cache/memoiseByIdentity";

const sortNames = memoiseByIdentity((names: string[]) => [...names].sort());

test("the same input returns the same result object", () => {
  const names = ["Olive", "Biscuit"];

  expect(sortNames(names)).toBe(sortNames(names));
});

test("another input is computed", () => {
  sortNames(["Olive", "Biscuit"]);

  expect(sortNames(["Rex", "Olive"])).toEqual(["Olive", "Rex"]);
});
