import { buildDoseContent, buildMealContent } from "../../../src/domains/boarding/actions/diary";
import { getCurrentRound } from "../../../src/domains/boarding/rules/rounds";
import {
  getRoundProgress,
  listLateDoses,
  listRoundStays,
  listTodayDoses,
} from "../../../src/domains/boarding/selectors/round";
import {
  buildBoardingCache,
  buildCheckedInStay,
  buildFoodLine,
  buildMayInstant,
  buildMedicineLine,
  getMayNoonMs,
} from "../../support/boardingRecords";
import { buildLocation } from "../../support/records";

const TIMEZONE = "Europe/Rome";
const NOON_MS = getMayNoonMs(5);
const TODAY = "2027-05-05";
const MORNING = { date: TODAY, round: "morning" };
const LAST_EVENING = { date: "2027-05-04", round: "evening" };
const FOOD = buildFoodLine();
const MEDICINE = buildMedicineLine();
const DOSE = buildDoseContent(MORNING, MEDICINE, TODAY);
const EVENING_MEDICINE = buildMedicineLine({ rounds: ["evening"] });
const LATE_DOSE = buildDoseContent(LAST_EVENING, EVENING_MEDICINE, TODAY);

const listMorningStays = (stays) =>
  listRoundStays(buildBoardingCache(stays), buildLocation(), MORNING);

const getMorningProgress = (stay, contents) =>
  getRoundProgress(buildBoardingCache([stay], contents), [stay], MORNING);

function listLateRounds(line, contents) {
  const stay = buildCheckedInStay({ careLines: [line] });
  const rounds = listLateDoses(buildBoardingCache([stay], contents), stay, TIMEZONE, NOON_MS);
  return rounds.map(({ datedRound }) => datedRound);
}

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

test.each([
  ["unrecorded", [], [LAST_EVENING]],
  ["recorded today", [LATE_DOSE], [LAST_EVENING]],
  ["recorded yesterday", [{ ...LATE_DOSE, at: buildMayInstant(4, "18:00") }], []],
])(
  "the late rounds for a dose of yesterday that is %s",
  (_description, contents, expectedRounds) => {
    expect(listLateRounds(EVENING_MEDICINE, contents)).toEqual(expectedRounds);
  },
);

test.each([
  ["check-in", MEDICINE],
  ["confirmation", { ...EVENING_MEDICINE, confirmedAt: buildMayInstant(5, "09:00") }],
])("a round that ended before the %s has no late dose", (_event, line) => {
  expect(listLateRounds(line)).toEqual([]);
});

test("the diary text of a late dose names its round", () => {
  expect(LATE_DOSE.text).toBe("Given last night: Insulin, 4 IU");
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
