import { buildEntryVoid, buildPaymentCreation } from "../../../src/domains/billing/actions/ledger";
import { getPeriod } from "../../../src/domains/billing/rules/periods";
import {
  findPossibleDuplicatePayment,
  getBalance,
  listDebtors,
} from "../../../src/domains/billing/selectors/balances";
import { getBill } from "../../../src/domains/billing/selectors/bill";
import { getTakings } from "../../../src/domains/billing/selectors/takings";
import { buildCreationPatch, buildPatch } from "../../../src/offline/queue/mutationBuilders";
import {
  buildBillingOrganisation,
  buildCharge,
  buildPayment,
  buildPricedItems,
} from "../../support/billingRecords";
import { buildBox, buildMayInstant, buildStay } from "../../support/boardingRecords";
import {
  buildAnimal,
  buildAppointment,
  buildCache,
  buildClient,
  buildLocation,
  buildOrganisation,
  buildTreatmentType,
} from "../../support/records";

const CLOCK = { nowMs: Date.parse("2027-05-04T09:10:00Z"), timezone: "Europe/Rome" };
const FINISH_PATCH = buildPatch("appointments", "appointment-1", { status: "done" });
const DONE_APPOINTMENT = buildAppointment({ status: "done", items: buildPricedItems(2000) });
const CHARGED_RECORDS = {
  appointments: [DONE_APPOINTMENT],
  charges: [buildCharge({ kind: "appointment", appointmentId: "appointment-1" })],
};

function buildBillingCache(balanceMinor, records = {}) {
  return buildCache({
    organisations: [buildBillingOrganisation()],
    locations: [buildLocation()],
    boxes: [buildBox()],
    treatmentTypes: [buildTreatmentType({ name: "Bath", priceMinor: 2400 })],
    clients: [buildClient({ balanceMinor })],
    animals: [buildAnimal({ name: "Nell" })],
    appointments: [buildAppointment({ items: buildPricedItems(2000) })],
    ...records,
  });
}

beforeEach(() => jest.useFakeTimers({ now: CLOCK.nowMs }));
afterEach(() => jest.useRealTimers());

test("a queued finish adds a provisional charge to a balance from uncached history", () => {
  const cache = buildBillingCache(700);

  cache.setPatches([FINISH_PATCH]);

  expect(getBalance(cache, "client-1")).toBe(2700);
});

test("a queued finish adds nothing once another device's finish has been charged", () => {
  const cache = buildBillingCache(2000, CHARGED_RECORDS);

  cache.setPatches([FINISH_PATCH]);

  expect(getBalance(cache, "client-1")).toBe(2000);
});

test("a queued finish adds nothing while the module is off", () => {
  const cache = buildBillingCache(0, { organisations: [buildOrganisation()] });

  cache.setPatches([FINISH_PATCH]);

  expect(getBalance(cache, "client-1")).toBe(0);
});

test("an appointment booked and finished offline takes its type's price", () => {
  const cache = buildBillingCache(0, { appointments: [] });

  cache.setPatches([
    { ...FINISH_PATCH, fields: buildAppointment(), isCreation: true },
    FINISH_PATCH,
  ]);

  expect(listDebtors(cache)).toMatchObject([{ id: "client-1", balanceMinor: 2400 }]);
});

test.each([
  ["reopening", { status: "booked" }, 0],
  ["repricing", { items: buildPricedItems(2600) }, 2600],
])("queued %s supersedes the stored charge", (_name, fields, expected) => {
  const cache = buildBillingCache(2000, CHARGED_RECORDS);

  cache.setPatches([buildPatch("appointments", "appointment-1", fields)]);

  expect(getBalance(cache, "client-1")).toBe(expected);
});

test("a queued note on uncharged past work adds no charge", () => {
  const cache = buildBillingCache(0, { appointments: [DONE_APPOINTMENT] });

  cache.setPatches([buildPatch("appointments", "appointment-1", { notes: "Short coat" })]);

  expect(getBalance(cache, "client-1")).toBe(0);
});

test.each([
  [null, 5000],
  [9000, 9000],
])("a queued early check-out with priceMinor=%j charges %i", (priceMinor, expected) => {
  const cache = buildBillingCache(0, { stays: [buildStay({ status: "in", priceMinor })] });

  cache.setPatches([
    buildPatch("stays", "stay-1", { status: "out", checkedOutAt: buildMayInstant(6, "10:00") }),
  ]);

  expect(getBalance(cache, "client-1")).toBe(expected);
});

test("a stay booked and checked out offline takes the standard rate", () => {
  const cache = buildBillingCache(0);
  const stay = buildStay({ status: "out", checkedOutAt: buildMayInstant(6, "10:00") });

  cache.setPatches([buildCreationPatch("stays", stay)]);

  expect(getBalance(cache, "client-1")).toBe(5000);
});

test("a queued time correction of an uncharged stay adds no charge", () => {
  const checkedOutAt = buildMayInstant(6, "10:00");
  const cache = buildBillingCache(0, {
    stays: [buildStay({ status: "out", checkedOutAt, rateMinor: 2500 })],
  });

  cache.setPatches([buildPatch("stays", "stay-1", { checkedOutAt: buildMayInstant(5, "10:00") })]);

  expect(getBalance(cache, "client-1")).toBe(0);
});

test.each([
  ["before", 2000, []],
  ["after", 0, [buildPayment()]],
])("a queued payment counts once %s its result is pulled", (_name, balanceMinor, payments) => {
  const cache = buildBillingCache(balanceMinor, { payments });

  cache.setPatches(buildPaymentCreation(buildPayment(), "user-1").recordPatches);

  expect(getBalance(cache, "client-1")).toBe(0);
});

test("a queued void restores the debt", () => {
  const cache = buildBillingCache(0, { payments: [buildPayment()] });

  cache.setPatches(buildEntryVoid(buildPayment(), "Declined", "user-1").recordPatches);

  expect(getBalance(cache, "client-1")).toBe(2000);
});

test("a bill has the household's work of today and the earlier debt", () => {
  const cache = buildBillingCache(700, {
    charges: [buildCharge({ amountMinor: 700, chargedAt: "2027-03-23T10:00:00Z" })],
    animals: [buildAnimal({ name: "Nell" }), buildAnimal({ id: "animal-2", name: "Dot" })],
    appointments: [
      buildAppointment({ items: buildPricedItems(2000) }),
      buildAppointment({ id: "sibling", animalId: "animal-2", items: buildPricedItems(800) }),
    ],
  });

  cache.setPatches([FINISH_PATCH]);

  expect(getBill(cache, "client-1", CLOCK)).toMatchObject({
    totalMinor: 3500,
    lines: [
      { label: "Nell · Bath" },
      { label: "Dot · Not finished yet" },
      { label: "Owed from 23 Mar" },
    ],
  });
});

test("two equal payments that leave a credit are reported as a possible duplicate", () => {
  const cache = buildBillingCache(-2000, {
    payments: [buildPayment(), buildPayment({ id: "payment-2" })],
  });

  expect(findPossibleDuplicatePayment(cache, "client-1")).toBeDefined();
});

test("takings cover the unvoided payments of the location's own day", () => {
  const payments = [
    { amountMinor: 1, paidAt: "2027-05-03T21:59:00Z" },
    { amountMinor: 10, paidAt: "2027-05-03T22:00:00Z" },
    { amountMinor: 100, voidedAt: "2027-05-04T09:06:00Z" },
    { amountMinor: 1000, locationId: "location-2" },
    { amountMinor: -3 },
  ].map((fields, index) => buildPayment({ ...fields, id: `payment-${index}` }));

  const takings = getTakings(
    buildBillingCache(0, { payments }),
    buildLocation(),
    getPeriod("day", "2027-05-04", 0),
  );

  expect(takings.paidByMethod).toEqual([{ key: "card", amountMinor: 7, entryCount: 2 }]);
});
