import { formatFileName } from "../../../src/domains/records/formatters/media";
import {
  getAppointmentPair,
  getPairForDate,
  listPhotoPairs,
} from "../../../src/domains/records/selectors/media";
import { detectMimeType, MAX_BYTES_BY_KIND } from "../../../src/offline/uploads/mediaLimits";
import { loadVectors } from "../../support/contracts";
import { buildMedia } from "../../support/mediaFiles";
import { buildAppointment, buildCache } from "../../support/records";

test.each(loadVectors("media-types.json"))("file type: $name", ({ headerHex, expected }) => {
  expect(detectMimeType(Buffer.from(headerHex, "hex")) ?? null).toBe(expected);
});

test.each(loadVectors("media-limits.json"))("size limit: $name", ({ kind, expected }) => {
  expect(MAX_BYTES_BY_KIND[kind]).toBe(expected);
});

test.each([
  ["IMG_0042.HEIC", "IMG_0042.jpg"],
  ["Мурка 4.5.2027", "Мурка 4.5.2027.jpg"],
  ['x-ray/left "fore"?.jpeg', "x-ray left fore.jpg"],
  ["a".repeat(200), `${"a".repeat(60)}.jpg`],
])("a JPEG named %s is stored as %s", (name, expected) => {
  expect(formatFileName(name, "image/jpeg")).toBe(expected);
});

test("two devices derive the same pair id for an appointment", () => {
  const [pair, otherDevicePair] = [buildCache(), buildCache()].map((cache) =>
    getAppointmentPair(cache, buildAppointment()),
  );

  expect(pair.id).toBe(otherDevicePair.id);
});

test("a photo without appointmentId uses the pair of that date's appointment", () => {
  const cache = buildCache({ appointments: [buildAppointment()] });

  expect(getPairForDate(cache, "animal-1", "2027-05-04", "Europe/Rome")).toEqual(
    getAppointmentPair(cache, buildAppointment()),
  );
});

test("photos without an appointment get one pair id per date", () => {
  const [pair, nextDayPair] = ["2027-05-04", "2027-05-05"].map((date) =>
    getPairForDate(buildCache(), "animal-1", date, "Europe/Rome"),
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
