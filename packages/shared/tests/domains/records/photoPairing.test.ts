import { buildTagChange } from "../../../src/domains/records/actions/photoTags";
import {
  getAppointmentPair,
  getPairForDate,
  listPhotoPairs,
} from "../../../src/domains/records/selectors/media";
import { buildMedia } from "../../support/mediaFiles";
import { applyMutations, buildAppointment, buildCache, buildLocation } from "../../support/records";

const TIMEZONE = "Europe/Rome";
const pairId = getPairForDate(buildCache(), "animal-1", "2027-05-04", TIMEZONE).id;
const beforePhoto = buildMedia({ id: "first", tag: "before", pairId });

function retagSecondPhoto(fields, tag) {
  const photo = buildMedia({ id: "second", createdAt: "2027-05-04T09:00:00Z", ...fields });
  const cache = buildCache({ media: [beforePhoto, photo] });
  applyMutations(cache, buildTagChange(cache, photo, tag, TIMEZONE));
  return listPhotoPairs(cache, "animal-1");
}

test("two devices derive the same pair id for an appointment", () => {
  const [pair, otherDevicePair] = [buildCache(), buildCache()].map((cache) =>
    getAppointmentPair(cache, buildAppointment()),
  );

  expect(pair.id).toBe(otherDevicePair.id);
});

test("a photo without appointmentId uses the pair of that date's appointment", () => {
  const cache = buildCache({ appointments: [buildAppointment()] });

  expect(getPairForDate(cache, "animal-1", "2027-05-04", TIMEZONE)).toEqual(
    getAppointmentPair(cache, buildAppointment()),
  );
});

test("photos without an appointment get one pair id per date", () => {
  const [pair, nextDayPair] = ["2027-05-04", "2027-05-05"].map((date) =>
    getPairForDate(buildCache(), "animal-1", date, TIMEZONE),
  );

  expect(pair.id).not.toBe(nextDayPair.id);
});

test("a pair shows the newest photo of each side", () => {
  const cache = buildCache({
    media: [
      buildMedia({
        id: "retake",
        pairId: "pair-1",
        tag: "before",
        createdAt: "2027-05-04T08:01:00Z",
      }),
      buildMedia({
        id: "first",
        pairId: "pair-1",
        tag: "before",
        createdAt: "2027-05-04T08:00:00Z",
      }),
      buildMedia({ id: "result", pairId: "pair-1", tag: "after" }),
    ],
  });

  expect(listPhotoPairs(cache, "animal-1")).toMatchObject([
    { before: { id: "retake" }, after: { id: "result" } },
  ]);
});

test("an appointment that is booked after the before photo shares its pair", () => {
  const appointment = buildAppointment();
  const cache = buildCache({
    locations: [buildLocation()],
    media: [beforePhoto],
    appointments: [appointment],
  });

  expect(getAppointmentPair(cache, appointment)).toMatchObject({ id: pairId, before: beforePhoto });
});

test("a second appointment on the same date has its own pair", () => {
  const second = buildAppointment({ id: "appointment-2", start: "2027-05-04T13:00:00Z" });
  const cache = buildCache({ media: [beforePhoto], appointments: [buildAppointment(), second] });

  expect(getAppointmentPair(cache, second).before).toBeUndefined();
});

test("an untagged photo that is tagged joins the pair of its date", () => {
  expect(retagSecondPhoto({}, "after")).toMatchObject([
    { before: { id: "first" }, after: { id: "second" } },
  ]);
});

test("retagging one photo of a complete pair swaps both", () => {
  expect(retagSecondPhoto({ tag: "after", pairId }, "before")).toMatchObject([
    { before: { id: "second" }, after: { id: "first" } },
  ]);
});
