import { buildDoseContent, buildMealContent } from "../../../src/domains/boarding/actions/diary";
import { getCurrentRound } from "../../../src/domains/boarding/rules/rounds";
import {
  getRoundProgress,
  listRoundStays,
  listTodayDoses,
} from "../../../src/domains/boarding/selectors/round";
import {
  buildBoardingCache,
  buildCheckedInStay,
  buildFoodLine,
  buildMayInstant,
  buildMedicineLine,
} from "../../support/boardingRecords";
import { buildLocation } from "../../support/records";

const TIMEZONE = "Europe/Rome";
const NOON_MS = Date.parse(buildMayInstant(5, "12:00"));
const MORNING = { date: "2027-05-05", round: "morning" };
const FOOD = buildFoodLine();
const MEDICINE = buildMedicineLine();
const DOSE = buildDoseContent(MORNING, MEDICINE);

const listMorningStays = (stays) =>
  listRoundStays(buildBoardingCache(stays), buildLocation(), MORNING);

const getMorningProgress = (stay, contents) =>
  getRoundProgress(buildBoardingCache([stay], contents), [stay], MORNING);

test("the round is in box order", () => {
  const stays = listMorningStays([
    buildCheckedInStay(),
    buildCheckedInStay({ id: "stay-2", boxId: "box-2" }),
  ]);

  expect(stays.map(({ id }) => id)).toEqual(["stay-2", "stay-1"]);
});

test("daycare without lines is not in the round", () => {
  expect(listMorningStays([buildCheckedInStay({ kind: "daycare" })])).toEqual([]);
});

test("a guest that arrived after a round ended is not in it", () => {
  const stay = buildCheckedInStay({
    plannedIn: buildMayInstant(5, "11:30"),
    careLines: [MEDICINE],
  });

  expect(listMorningStays([stay])).toEqual([]);
});

test.each([
  ["08:00", ["morning", "midday"]],
  ["11:30", ["midday"]],
])("at noon, a guest that arrived at %s has doses in rounds=%j", (arrivalTime, expectedRounds) => {
  const careLines = [buildMedicineLine({ rounds: ["morning", "midday", "evening"] })];
  const stay = buildCheckedInStay({ plannedIn: buildMayInstant(5, arrivalTime), careLines });

  const doses = listTodayDoses(buildBoardingCache([stay]), stay, TIMEZONE, NOON_MS);

  expect(doses.map(({ datedRound }) => datedRound.round)).toEqual(expectedRounds);
});

test("a fed guest is not done while a dose is due", () => {
  const stay = buildCheckedInStay({ careLines: [FOOD, MEDICINE] });

  const progress = getMorningProgress(stay, [buildMealContent(MORNING, "all")]);

  expect(progress).toEqual({ guestCount: 1, doneCount: 0, dueDoseCount: 1 });
});

test("a dose given before a mistaken check-out counts for the continuing stay", () => {
  const stay = buildCheckedInStay({ id: "stay-2", careLines: [MEDICINE] });

  expect(getMorningProgress(stay, [DOSE]).dueDoseCount).toBe(0);
});

test.each([
  [["morning", "evening"], "morning"],
  [["morning", "midday"], "midday"],
])("at noon, with food in rounds=%j, the current round is %s", (rounds, expectedRound) => {
  const stay = buildCheckedInStay({ careLines: [buildFoodLine({ rounds })] });

  expect(getCurrentRound([stay], TIMEZONE, NOON_MS).round).toBe(expectedRound);
});
