import { buildDoseContent, buildMealContent } from "../../../src/domains/boarding/actions/diary";
import { getCurrentRound } from "../../../src/domains/boarding/rules/rounds";
import { listOfferedCareLines } from "../../../src/domains/boarding/selectors/careLines";
import { listCheckInWarnings } from "../../../src/domains/boarding/selectors/checkInWarnings";
import { listOnSiteStays } from "../../../src/domains/boarding/selectors/onSite";
import { getRoundProgress, listRoundGuests } from "../../../src/domains/boarding/selectors/round";
import { listShiftNotes } from "../../../src/domains/boarding/selectors/shiftNotes";
import { buildUpdateMutation } from "../../../src/offline/queue/mutationBuilders";
import {
  buildBox,
  buildFoodLine,
  buildMayInstant,
  buildMedicineLine,
  buildStay,
} from "../../support/boardingRecords";
import { buildMedicine } from "../../support/healthRecords";
import { buildCache, buildLocation, buildRecord } from "../../support/records";

const TIMEZONE = "Europe/Rome";
const NOON_MS = Date.parse(buildMayInstant(5, "12:00"));
const MORNING = { date: "2027-05-05", round: "morning" };
const SCHEDULE = { kind: "boarding", arrivalDate: "2027-05-20" };
const FOOD = buildFoodLine();
const MEDICINE = buildMedicineLine();
const UNCONFIRMED_MEDICINE = buildMedicineLine({ confirmedAt: null });
const DOSE = buildDoseContent(MORNING, MEDICINE);

/** Arrives on 4 May, after the morning round. */
const buildGuest = (fields = {}) =>
  buildStay({ status: "in", plannedIn: buildMayInstant(4, "14:00"), ...fields });

function buildKennel(stays, contents = []) {
  const diaryEntries = contents.map((content, index) =>
    buildRecord({
      id: `entry-${index}`,
      stayId: "stay-1",
      at: buildMayInstant(5, "08:00"),
      ...content,
    }),
  );
  const boxes = [buildBox({ name: "Box 10" }), buildBox({ id: "box-2", name: "Box 2" })];
  return buildCache({ boxes, stays, diaryEntries });
}

function listMorningGuests(stays, contents) {
  const cache = buildKennel(stays, contents);
  return listRoundGuests(cache, listOnSiteStays(cache, "location-1"), MORNING);
}

const listNoteKinds = (careLines, contents) =>
  listShiftNotes(buildKennel([buildGuest({ careLines })], contents), buildLocation(), NOON_MS).map(
    ({ kind }) => kind,
  );

test("the round is in box order", () => {
  const guests = listMorningGuests([buildGuest(), buildGuest({ id: "stay-2", boxId: "box-2" })]);

  expect(guests.map(({ id }) => id)).toEqual(["stay-2", "stay-1"]);
});

test("daycare without lines is not in the round", () => {
  expect(listMorningGuests([buildGuest({ kind: "daycare" })])).toEqual([]);
});

test("a fed guest is not done while a dose is due", () => {
  const stay = buildGuest({ careLines: [FOOD, MEDICINE] });

  const guests = listMorningGuests([stay], [buildMealContent(MORNING, "all")]);

  expect(getRoundProgress(guests)).toEqual({ guestCount: 1, doneCount: 0, dueDoseCount: 1 });
});

test("a dose given before a mistaken check-out counts for the continuing stay", () => {
  const guests = listMorningGuests([buildGuest({ id: "stay-2", careLines: [MEDICINE] })], [DOSE]);

  expect(getRoundProgress(guests).dueDoseCount).toBe(0);
});

test.each([
  [["morning", "evening"], "morning"],
  [["morning", "midday"], "midday"],
])("at noon, with food in rounds=%j, the current round is %s", (rounds, expectedRound) => {
  const stay = buildGuest({ careLines: [buildFoodLine({ rounds })] });

  expect(getCurrentRound([stay], TIMEZONE, NOON_MS).round).toBe(expectedRound);
});

test.each([
  ["an ended round", {}, ["missedDose"]],
  ["yesterday's evening round", { rounds: ["evening"] }, ["missedDose"]],
  ["a round that ended before its confirmation", { confirmedAt: buildMayInstant(5, "11:30") }, []],
  ["a round in progress", { rounds: ["midday"], confirmedAt: buildMayInstant(5, "09:00") }, []],
])("the notes for a dose that is unrecorded in %s", (_description, fields, expectedKinds) => {
  expect(listNoteKinds([buildMedicineLine(fields)])).toEqual(expectedKinds);
});

test("an unconfirmed medicine of a checked-in guest makes a note", () => {
  expect(listNoteKinds([UNCONFIRMED_MEDICINE])).toEqual(["unconfirmedMedicine"]);
});

test("a dose that is recorded once makes no note", () => {
  expect(listNoteKinds([MEDICINE], [DOSE])).toEqual([]);
});

test("a dose that is recorded twice is flagged", () => {
  expect(listNoteKinds([MEDICINE], [DOSE, DOSE])).toEqual(["repeatedDose"]);
});

test.each([
  [["none"], ["uneatenMeal"]],
  [["none", "all"], []],
])("the notes for a meal with outcomes=%j", (outcomes, expectedKinds) => {
  const contents = outcomes.map((outcome) => buildMealContent(MORNING, outcome));

  expect(listNoteKinds([], contents)).toEqual(expectedKinds);
});

test.each([
  [4, ["health"]],
  [3, []],
])("the notes for a health entry of %i May", (day, expectedKinds) => {
  const content = { category: "health", text: "Limping", at: buildMayInstant(day, "18:00") };

  expect(listNoteKinds([], [content])).toEqual(expectedKinds);
});

test("the last stay's medicine is offered unconfirmed", () => {
  const cache = buildKennel([buildStay({ status: "out", careLines: [FOOD, MEDICINE] })]);

  expect(listOfferedCareLines(cache, "animal-1", SCHEDULE)).toEqual([FOOD, UNCONFIRMED_MEDICINE]);
});

test("a later reservation does not hide the last attended stay's medicine", () => {
  const cache = buildKennel([
    buildStay({ status: "out", careLines: [MEDICINE] }),
    buildStay({ id: "stay-2", plannedIn: buildMayInstant(28, "09:00") }),
  ]);

  expect(listOfferedCareLines(cache, "animal-1", SCHEDULE)).toEqual([UNCONFIRMED_MEDICINE]);
});

test.each([
  ["after", 10, { directions: "6 IU", rounds: [] }],
  ["before", 1, { directions: "4 IU", rounds: ["morning"] }],
])("the offer for a medicine prescribed %s the last confirmation", (_order, day, expectedLine) => {
  const createdAt = buildMayInstant(day, "08:00");
  const cache = buildCache({
    stays: [buildStay({ status: "out", careLines: [MEDICINE] })],
    medicines: [buildMedicine({ name: "insulin", directions: "6 IU", endsOn: null, createdAt })],
  });

  expect(listOfferedCareLines(cache, "animal-1", SCHEDULE)).toMatchObject([
    { ...expectedLine, confirmedAt: null },
  ]);
});

test("a boarder's food is not offered for daycare", () => {
  const cache = buildKennel([buildStay({ status: "out", careLines: [FOOD] })]);

  expect(listOfferedCareLines(cache, "animal-1", { ...SCHEDULE, kind: "daycare" })).toEqual([]);
});

test("an unconfirmed medicine warns at check-in", () => {
  const plannedIn = buildMayInstant(5, "12:00");
  const stay = buildStay({ plannedIn, careLines: [FOOD, UNCONFIRMED_MEDICINE] });

  const warnings = listCheckInWarnings(buildKennel([stay]), [stay], TIMEZONE, NOON_MS);

  expect(warnings).toMatchObject([{ kind: "medicine", medicineName: "Insulin" }]);
});

test("an edit lists only the changed line in changedKeys", () => {
  const stay = buildGuest({ careLines: [FOOD, MEDICINE] });
  const careLines = [FOOD, buildMedicineLine({ directions: "5 IU" })];

  const { recordPatches } = buildUpdateMutation("stays", stay, { careLines });

  expect(recordPatches[0].changedKeys).toEqual({ careLines: [MEDICINE.id] });
});
