import {
  createHandOverSchema,
  getHandOverInput,
} from "../../../src/domains/breeding/schemas/handOver";
import { listHandOverWarnings } from "../../../src/domains/breeding/selectors/handOverWarnings";
import { listDueHealthRecords } from "../../../src/domains/records/selectors/healthDue";
import { buildBuyerCorrection } from "../../../src/domains/workflows/actions/handOver";
import { listNonBuyerBookings } from "../../../src/domains/workflows/selectors/handOverBookings";
import { buildPuppy } from "../../support/breeding";
import { buildAppointment, buildCache, buildClient, buildRecord } from "../../support/records";

const TODAY = "2027-07-10";
const clients = [buildClient()];

test.each([
  ["dog", "2027-06-25", "123", [expect.stringContaining("under 8 weeks")]],
  ["cat", "2027-06-26", " ", ["Clove has no microchip."]],
  ["dog", "2027-06-26", "123", []],
  ["bird", "2027-05-13", null, []],
])(
  "the warnings for a %s that leaves on %s with microchip=%j",
  (species, handedOverOn, microchip, expected) => {
    expect(
      listHandOverWarnings(buildCache(), buildPuppy("Clove", { species }), {
        buyerKind: "new",
        handedOverOn,
        microchip,
      }),
    ).toEqual(expected);
  },
);

test("a littermate's microchip is rejected", () => {
  const clove = buildPuppy("Clove");
  const cache = buildCache({
    clients,
    animals: [clove, buildPuppy("Sumac", { microchip: "999000" })],
  });

  const { error } = createHandOverSchema(cache, clove, TODAY).safeParse({
    ...getHandOverInput(cache, clove, TODAY),
    clientId: "client-1",
    microchip: "999 000",
  });

  expect(error.issues).toMatchObject([{ path: ["microchip"] }]);
});

test.each([
  ["moves an animal that is with the wrong buyer", "client-1", "client-3"],
  ["does not move an animal that has a later owner", "client-2", undefined],
])("a buyer correction %s", (_description, clientId, expectedClientId) => {
  const clove = buildPuppy("Clove", { clientId, buyerId: "client-1" });
  const values = { buyerKind: "existing", clientId: "client-3", buyerCorrectionReason: "Typo" };

  const [{ request }] = buildBuyerCorrection(buildCache({ animals: [clove] }), clove, values);

  expect(request.body.buyerId).toBe("client-3");
  expect(request.body.clientId).toBe(expectedClientId);
});

test("a dose from before the hand-over is not due", () => {
  const cache = buildCache({
    animals: [buildPuppy("Clove", { clientId: "client-1", handedOverOn: "2027-06-26" })],
    healthRecords: [
      buildRecord({
        id: "dose-1",
        animalId: "clove",
        name: "Worming",
        givenOn: "2027-06-20",
        nextDueOn: "2027-07-04",
      }),
    ],
  });

  expect(listDueHealthRecords(cache, TODAY)).toEqual([]);
});

test.each([
  ["a visitor's booking", { clientId: "client-2" }, 1],
  ["a booking without a client", { clientId: null }, 1],
  ["the buyer's booking", { clientId: "client-1" }, 0],
  ["a cancelled booking", { clientId: null, status: "cancelled" }, 0],
])("the cancellations that a hand-over offers for %s", (_description, fields, expectedCount) => {
  const clove = buildPuppy("Clove", { clientId: "client-1" });
  const appointment = buildAppointment({ animalId: "clove", ...fields });
  const cache = buildCache({ animals: [clove], appointments: [appointment] });

  const bookings = listNonBuyerBookings(cache, clove, Date.parse("2027-05-03T08:00:00Z"));

  expect(bookings).toHaveLength(expectedCount);
});
