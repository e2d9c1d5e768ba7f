import {
  createHandOverSchema,
  getHandOverInput,
} from "../../../src/domains/breeding/schemas/handOver";
import { listLitterBuyers } from "../../../src/domains/breeding/selectors/buyers";
import { listHandOverWarnings } from "../../../src/domains/breeding/selectors/handOverWarnings";
import { listDueHealthRecords } from "../../../src/domains/records/selectors/healthDue";
import { getBuyerDeposit } from "../../../src/domains/workflows/selectors/buyerDeposits";
import { buildLitterBuyer, buildOwnAnimal, buildPuppy } from "../../support/breeding";
import { buildCache, buildClient, buildRecord } from "../../support/records";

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

test("a buyer whose reserved puppy died is waiting again", () => {
  const cache = buildCache({
    clients,
    animals: [buildPuppy("Clove", { deceasedOn: TODAY })],
    litterBuyers: [buildLitterBuyer({ animalId: "clove" })],
  });

  expect(listLitterBuyers(cache, "litter-1")).toMatchObject([{ status: "waiting" }]);
});

test("a deposit follows its buyer to another dam's litter", () => {
  const payment = buildRecord({
    id: "payment-1",
    clientId: "client-1",
    animalId: "willow",
    stayId: null,
    voidedAt: null,
    amountMinor: 25000,
    paidAt: "2027-05-01T10:00:00Z",
  });
  const cache = buildCache({ animals: [buildOwnAnimal("Willow")], payments: [payment] });

  expect(getBuyerDeposit(cache, buildLitterBuyer(), "fern").amountMinor).toBe(25000);
});
