import { getBuyerDeposit } from "../../../src/domains/workflows/selectors/buyerDeposits";
import { buildLitterBuyer, buildOwnAnimal, buildPuppy } from "../../support/breeding";
import { buildCache, buildRecord } from "../../support/records";

const willow = buildOwnAnimal("Willow");

const buildDeposit = (paidOn, amountMinor, fields = {}) =>
  buildRecord({
    id: `payment-${paidOn}`,
    clientId: "client-1",
    locationId: "location-1",
    animalId: "willow",
    stayId: null,
    voidedAt: null,
    amountMinor,
    paidAt: `${paidOn}T10:00:00Z`,
    ...fields,
  });

test("a deposit follows its buyer to another dam's litter", () => {
  const cache = buildCache({ animals: [willow], payments: [buildDeposit("2027-05-01", 25000)] });

  expect(getBuyerDeposit(cache, buildLitterBuyer(), "fern").amountMinor).toBe(25000);
});

test("a deposit on the reserved puppy adds to the one on its dam", () => {
  const cache = buildCache({
    animals: [willow, buildPuppy("Clove")],
    payments: [
      buildDeposit("2027-04-01", 10000),
      buildDeposit("2027-05-20", 15000, { animalId: "clove" }),
    ],
  });
  const buyer = buildLitterBuyer({ animalId: "clove" });

  expect(getBuyerDeposit(cache, buyer, "willow").amountMinor).toBe(25000);
});

test.each([
  ["clove", 25000],
  ["sumac", 30000],
  [null, 35000],
])("a repeat buyer's entry with animalId=%s has only its own deposit", (animalId, expected) => {
  const cache = buildCache({
    animals: [
      willow,
      buildPuppy("Sumac", { clientId: "client-1", handedOverOn: "2028-07-01" }),
      buildPuppy("Clove", { clientId: "client-1", handedOverOn: "2027-06-26" }),
    ],
    payments: [
      buildDeposit("2027-05-01", 25000),
      buildDeposit("2028-05-01", 30000),
      buildDeposit("2029-05-01", 35000),
    ],
  });

  expect(getBuyerDeposit(cache, buildLitterBuyer({ animalId }), "willow").amountMinor).toBe(
    expected,
  );
});
