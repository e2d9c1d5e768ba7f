import { buildDoseContent, buildMealContent } from "../../../src/domains/boarding/actions/diary";
import { listShiftNotes } from "../../../src/domains/boarding/selectors/shiftNotes";
import {
  buildBoardingCache,
  buildCheckedInStay,
  buildMayInstant,
  buildMedicineLine,
  getMayNoonMs,
} from "../../support/boardingRecords";
import { buildLocation } from "../../support/records";

const NOON_MS = getMayNoonMs(5);
const MORNING = { date: "2027-05-05", round: "morning" };
const MEDICINE = buildMedicineLine();
const DOSE = buildDoseContent(MORNING, MEDICINE, MORNING.date);

function listNotes(careLines, contents) {
  const cache = buildBoardingCache([buildCheckedInStay({ careLines })], contents);
  return listShiftNotes(cache, buildLocation(), NOON_MS);
}

const listNoteKinds = (careLines, contents) =>
  listNotes(careLines, contents).map(({ kind }) => kind);

test.each([
  ["an ended round", {}, ["missedDose"]],
  ["yesterday's evening round", { rounds: ["evening"] }, ["missedDose"]],
  ["a round that ended before its confirmation", { confirmedAt: buildMayInstant(5, "11:30") }, []],
  ["a round in progress", { rounds: ["midday"], confirmedAt: buildMayInstant(5, "09:00") }, []],
])("the notes for a dose that is unrecorded in %s", (_description, fields, expectedKinds) => {
  expect(listNoteKinds([buildMedicineLine(fields)])).toEqual(expectedKinds);
});

test("an unconfirmed medicine of a checked-in guest makes a note", () => {
  expect(listNoteKinds([buildMedicineLine({ confirmedAt: null })])).toEqual([
    "unconfirmedMedicine",
  ]);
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

test("the missed doses of one medicine make one note, for the latest", () => {
  const notes = listNotes([buildMedicineLine({ rounds: ["morning", "evening"] })]);

  expect(notes).toMatchObject([{ datedRound: MORNING, missedDoseCount: 2 }]);
});

test("an uneaten meal's datedRound equals the round in which it was recorded", () => {
  const [note] = listNotes([], [buildMealContent(MORNING, "none")]);

  expect(note.datedRound).toEqual(MORNING);
});

test("the common entry for a healthy guest makes no note", () => {
  expect(listNoteKinds([], [{ category: "health", text: "Bright and well" }])).toEqual([]);
});
