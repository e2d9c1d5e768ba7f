import {
  buildOpenDay,
  fitBookableHours,
  insertBreak,
  suggestBreak,
} from "../../../src/domains/identity/rules/hoursEditing";

const buildOpening = (from, to) => ({ kind: "opening", weekday: 0, from, to });
const buildBookable = (from, to) => ({ kind: "bookable", weekday: 0, from, to });
const LUNCH_BREAK = { from: "13:00", to: "14:00" };

test("the default break is suggested if a range contains it", () => {
  expect(suggestBreak([buildOpening("08:00", "19:00")])).toEqual(LUNCH_BREAK);
});

test("a second break is suggested in the middle of the longest range", () => {
  expect(suggestBreak([buildOpening("10:00", "13:00"), buildOpening("14:00", "24:00")])).toEqual({
    from: "19:00",
    to: "19:30",
  });
});

test("no break is suggested in a short range", () => {
  expect(suggestBreak([buildOpening("09:00", "10:00")])).toBeUndefined();
});

test("a break in the opening hours also shortens the bookable hours", () => {
  const dayRules = [buildOpening("08:00", "19:00"), buildBookable("09:00", "13:30")];

  expect(insertBreak(dayRules, "opening", LUNCH_BREAK)).toEqual([
    buildOpening("08:00", "13:00"),
    buildOpening("14:00", "19:00"),
    buildBookable("09:00", "13:00"),
  ]);
});

test("a break in the bookable hours leaves the opening hours unchanged", () => {
  const dayRules = [buildOpening("08:00", "19:00"), buildBookable("09:00", "18:00")];

  expect(insertBreak(dayRules, "bookable", LUNCH_BREAK)).toEqual([
    buildOpening("08:00", "19:00"),
    buildBookable("09:00", "13:00"),
    buildBookable("14:00", "18:00"),
  ]);
});

test("fitting trims the bookable hours to each opening range", () => {
  const openingRules = [buildOpening("10:00", "12:00"), buildOpening("15:00", "19:00")];

  expect(fitBookableHours([...openingRules, buildBookable("09:00", "18:00")])).toEqual([
    ...openingRules,
    buildBookable("10:00", "12:00"),
    buildBookable("15:00", "18:00"),
  ]);
});

test("fitting a day without bookable hours copies its opening hours", () => {
  expect(fitBookableHours([buildOpening("10:00", "12:00")])).toContainEqual(
    buildBookable("10:00", "12:00"),
  );
});

test("a weekday's default rules are copied from a weekday with rules", () => {
  expect(buildOpenDay([[buildOpening("10:00", "12:00")], []], 1)).toEqual([
    { kind: "opening", weekday: 1, from: "10:00", to: "12:00" },
  ]);
});
