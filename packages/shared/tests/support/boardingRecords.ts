import { buildCache, buildRecord } from "./records";

/** A wall-clock time at the test location, in May 2027. */
export const buildMayInstant = (day, clockTime) =>
  new Date(`2027-05-${String(day).padStart(2, "0")}T${clockTime}:00+02:00`)
    .toISOString()
    .replace(".000Z", "Z");

export const getMayNoonMs = (day) => Date.parse(buildMayInstant(day, "12:00"));

export const buildBox = (fields = {}) =>
  buildRecord({
    id: "box-1",
    locationId: "location-1",
    name: "Box 1",
    capacity: 1,
    active: true,
    isGroupArea: false,
    ...fields,
  });

/** Defaults to 4 May at 09:00 until 8 May at 10:00. Recorded times default to the planned ones. */
export function buildStay({
  status = "reserved",
  plannedIn = buildMayInstant(4, "09:00"),
  plannedOut = buildMayInstant(8, "10:00"),
  ...fields
} = {}) {
  return buildRecord({
    id: "stay-1",
    animalId: "animal-1",
    clientId: "client-1",
    seriesId: null,
    boxId: "box-1",
    kind: "boarding",
    status,
    plannedIn,
    plannedOut,
    checkedInAt: ["in", "out"].includes(status) ? plannedIn : null,
    checkedOutAt: status === "out" ? plannedOut : null,
    careNotes: "",
    careLines: [],
    animalDeletedAt: null,
    boxMoves: [],
    corrections: [],
    ...fields,
  });
}

export const buildMedicineLine = (fields = {}) => ({
  id: "medicine-1",
  kind: "medicine",
  name: "Insulin",
  directions: "4 IU",
  rounds: ["morning"],
  confirmedAt: buildMayInstant(1, "09:00"),
  ...fields,
});

export const buildFoodLine = (fields = {}) =>
  buildMedicineLine({ id: "food-1", kind: "food", name: "Kibble", directions: "150 g", ...fields });

/** Arrives on 4 May, after the morning round. */
export const buildCheckedInStay = (fields = {}) =>
  buildStay({ status: "in", plannedIn: buildMayInstant(4, "14:00"), ...fields });

/** contents become diary entries of stay-1, on 5 May at 08:00. */
export function buildBoardingCache(stays, contents = []) {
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
