import { sumBuyerDeposits } from "../../../src/domains/workflows/selectors/buyerDeposits";
import { buildLitter, buildLitterBuyer, buildOwnAnimal, buildPuppy } from "../../support/breeding";
import { buildCache, buildClient, buildRecord } from "../../support/records";

const fernEntry = buildLitterBuyer({ id: "litter-buyer-2", litterId: "litter-2" });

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
    createdAt: `${paidOn}T10:00:00Z`,
    ...fields,
  });

function listDepositTotals({ animals = [], litterBuyers, payments }) {
  const cache = buildCache({
    clients: [buildClient()],
    animals: [
      buildOwnAnimal("Willow"),
      buildOwnAnimal("Fern", { clientId: "client-2" }),
      ...animals,
    ],
    litters: [buildLitter(), buildLitter({ id: "litter-2", damId: "fern" })],
    litterBuyers,
    payments,
  });
  return litterBuyers.map((buyer) => sumBuyerDeposits(cache, buyer));
}

test("a deposit follows its buyer to another dam's litter", () => {
  const payments = [buildDeposit("2027-05-01", 25000)];

  expect(listDepositTotals({ litterBuyers: [fernEntry], payments })).toEqual([25000]);
});

test("a deposit on a dam that belongs to a client counts", () => {
  const payments = [buildDeposit("2027-05-01", 25000, { animalId: "fern" })];

  expect(listDepositTotals({ litterBuyers: [fernEntry], payments })).toEqual([25000]);
});

test("a deposit on a stay does not count", () => {
  const payments = [buildDeposit("2027-05-01", 25000, { stayId: "stay-1" })];

  expect(listDepositTotals({ litterBuyers: [fernEntry], payments })).toEqual([0]);
});

test("a deposit on the reserved puppy adds to the one on its dam", () => {
  const totals = listDepositTotals({
    animals: [buildPuppy("Clove")],
    litterBuyers: [buildLitterBuyer({ animalId: "clove" })],
    payments: [
      buildDeposit("2027-04-01", 10000),
      buildDeposit("2027-05-20", 15000, { animalId: "clove" }),
    ],
  });

  expect(totals).toEqual([25000]);
});

test.each([
  ["reserved", {}],
  ["handed over", { clientId: "client-1", handedOverOn: "2027-06-26" }],
])("each of a buyer's two lists has its own deposit when one puppy is %s", (_status, fields) => {
  const totals = listDepositTotals({
    animals: [buildPuppy("Clove", fields)],
    litterBuyers: [buildLitterBuyer({ animalId: "clove" }), fernEntry],
    payments: [
      buildDeposit("2027-04-01", 10000),
      buildDeposit("2027-05-20", 15000, { animalId: "fern" }),
    ],
  });

  expect(totals).toEqual([10000, 15000]);
});

test("each of a repeat buyer's entries for one dam has its own deposit", () => {
  const totals = listDepositTotals({
    animals: [
      buildPuppy("Sumac", { clientId: "client-1", handedOverOn: "2028-07-01" }),
      buildPuppy("Clove", { clientId: "client-1", handedOverOn: "2027-06-26" }),
    ],
    litterBuyers: [
      buildLitterBuyer({ id: "1", animalId: "clove" }),
      buildLitterBuyer({ id: "2", animalId: "sumac", createdAt: "2028-01-01T00:00:00Z" }),
      buildLitterBuyer({ id: "3", createdAt: "2029-01-01T00:00:00Z" }),
    ],
    payments: [
      buildDeposit("2027-05-01", 25000),
      buildDeposit("2028-05-01", 30000),
      buildDeposit("2029-05-01", 35000),
    ],
  });

  expect(totals).toEqual([25000, 30000, 35000]);
});

test("a deposit that a hand-over settled does not count for a later entry", () => {
  const totals = listDepositTotals({
    animals: [buildPuppy("Clove", { clientId: "client-1", handedOverOn: "2027-06-26" })],
    litterBuyers: [buildLitterBuyer({ createdAt: "2029-01-01T00:00:00Z" })],
    payments: [buildDeposit("2027-05-01", 25000)],
  });

  expect(totals).toEqual([0]);
});
