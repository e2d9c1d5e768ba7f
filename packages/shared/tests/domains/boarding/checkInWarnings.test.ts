import { formatCheckInWarning } from "../../../src/domains/boarding/formatters/warnings";
import { listCheckInWarnings } from "../../../src/domains/boarding/selectors/checkInWarnings";
import { buildBox, buildMayInstant, buildStay } from "../../support/boardingRecords";
import {
  buildAnimal,
  buildCache,
  buildClient,
  buildOrganisation,
  buildRecord,
} from "../../support/records";

const TIMEZONE = "Europe/Rome";
const NOW_MS = Date.parse(buildMayInstant(4, "09:00"));

const buildOtherStay = (fields) =>
  buildStay({ id: "stay-2", animalId: "animal-2", clientId: "client-2", ...fields });
const buildVaccination = (givenOn, nextDueOn) =>
  buildRecord({
    id: givenOn,
    animalId: "animal-1",
    kind: "vaccination",
    name: "Rabies",
    givenOn,
    nextDueOn,
  });
const LEAVING_STAY = buildOtherStay({
  status: "in",
  plannedIn: buildMayInstant(1, "09:00"),
  plannedOut: buildMayInstant(4, "11:00"),
});

function listMessages({ stay = buildStay(), otherStays = [], ...records }) {
  const cache = buildCache({
    clients: [buildClient(), buildClient({ id: "client-2", lastName: "Smith" })],
    animals: [buildAnimal(), buildAnimal({ id: "animal-2", name: "Bella" })],
    boxes: [buildBox(), buildBox({ id: "box-2", name: "Box 2" })],
    stays: [stay, ...otherStays],
    ...records,
  });
  return listCheckInWarnings(cache, [stay], TIMEZONE, NOW_MS).map((warning) =>
    formatCheckInWarning(cache, warning, TIMEZONE, NOW_MS),
  );
}

test.each([
  ["2027-05-03", ["Biscuit’s Rabies vaccination ran out on 3 May"]],
  ["2027-05-04", []],
])("a vaccination due on %s gives %j on 4 May", (nextDueOn, expectedMessages) => {
  expect(listMessages({ healthRecords: [buildVaccination("2026-05-03", nextDueOn)] })).toEqual(
    expectedMessages,
  );
});

test("a renewed vaccination gives no warning", () => {
  const healthRecords = [
    buildVaccination("2026-05-01", "2027-05-01"),
    buildVaccination("2027-04-20", "2028-04-20"),
  ];

  expect(listMessages({ healthRecords })).toEqual([]);
});

test.each([
  [{ species: "dog", name: "DHPP" }, ["Biscuit has no DHPP vaccination on record"]],
  [{ species: "dog", name: "rabies" }, []],
  [{ species: "cat", name: "FVRCP" }, []],
])("requiring %j of a dog with a Rabies record gives %j", (vaccination, expectedMessages) => {
  const messages = listMessages({
    organisations: [buildOrganisation({ requiredVaccinations: [vaccination] })],
    healthRecords: [buildVaccination("2027-01-01", null)],
  });

  expect(messages).toEqual(expectedMessages);
});

test("an animal that is checked in elsewhere gives a warning", () => {
  const otherStays = [{ ...LEAVING_STAY, animalId: "animal-1", boxId: "box-2" }];

  expect(listMessages({ otherStays })).toEqual(["Biscuit is already checked in, in Box 2"]);
});

test.each([
  [{ capacity: 1 }, ["Bella Smith is in Box 1 until 11:00"]],
  [{ capacity: 2 }, ["Bella Smith is in Box 1 until 11:00"]],
  [{ capacity: 1, isGroupArea: true }, ["Bella Smith is in Box 1 until 11:00"]],
  [{ capacity: 2, isGroupArea: true }, []],
])("another client's guest in a box with %j gives %j", (boxFields, expectedMessages) => {
  expect(listMessages({ boxes: [buildBox(boxFields)], otherStays: [LEAVING_STAY] })).toEqual(
    expectedMessages,
  );
});

test("an early arrival is checked against the reservations before its own", () => {
  const messages = listMessages({
    stay: buildStay({ plannedIn: buildMayInstant(7, "09:00") }),
    otherStays: [
      buildOtherStay({
        plannedIn: buildMayInstant(5, "09:00"),
        plannedOut: buildMayInstant(6, "09:00"),
      }),
    ],
  });

  expect(messages).toContain("Bella Smith has Box 1 for 5 May – 6 May");
});
