import { buildCollarChange } from "../../../src/domains/breeding/actions/litters";
import {
  COLLAR_COLORS,
  findDuplicateCollarColor,
} from "../../../src/domains/breeding/rules/collars";
import { buildPuppy } from "../../support/breeding";

test.each([
  ["two red collars", ["red", "blue", "red"], "red"],
  ["no collars", [null, null], undefined],
  ["more young than colours", [...COLLAR_COLORS, "red"], undefined],
])("the duplicate colour of a litter with %s", (_description, colors, expectedColor) => {
  const young = colors.map((collarColor) => buildPuppy("Clove", { collarColor }));

  expect(findDuplicateCollarColor(young)).toBe(expectedColor);
});

test.each([
  ["Red", "Blue"],
  ["Red Admiral", undefined],
])("a change from a red to a blue collar renames %s to %s", (name, expectedName) => {
  const mutation = buildCollarChange(buildPuppy(name, { collarColor: "red" }), "blue");

  expect(mutation.request.body.name).toBe(expectedName);
});
