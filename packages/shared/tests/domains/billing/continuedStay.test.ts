import { getBalance } from "../../../src/domains/billing/selectors/balances";
import {
  buildReplacementMutations,
  planReplacementStay,
} from "../../../src/domains/boarding/actions/replacementStay";
import { buildBillingOrganisation, buildCharge } from "../../support/billingRecords";
import { buildBox, buildMayInstant, buildStay } from "../../support/boardingRecords";
import { applyMutations, buildCache, buildClient, buildLocation } from "../../support/records";

const CHECKED_OUT_AT = buildMayInstant(4, "10:00");

/** The closed stay lasted one hour on 4 May, and was booked at a rate of 2000. */
function getBalanceAfterReplacement(stayFields, times) {
  const closedStay = buildStay({
    status: "out",
    checkedInAt: buildMayInstant(4, "09:00"),
    checkedOutAt: CHECKED_OUT_AT,
    rateMinor: 2000,
    ...stayFields,
  });
  const amountMinor = closedStay.priceMinor ?? closedStay.rateMinor;
  const cache = buildCache({
    organisations: [buildBillingOrganisation()],
    locations: [buildLocation()],
    boxes: [buildBox()],
    clients: [buildClient({ balanceMinor: amountMinor })],
    stays: [closedStay],
    charges: [buildCharge({ stayId: closedStay.id, amountMinor })],
  });
  const replacement = { id: "stay-2", checkedInAt: CHECKED_OUT_AT, ...times };
  const stay = planReplacementStay(cache, closedStay, replacement, buildLocation());
  const mutations = buildReplacementMutations(stay, replacement);
  applyMutations(cache, mutations);
  return getBalance(cache, "client-1");
}

test.each([
  ["each night at its booked rate", {}, 7, 6000],
  ["a manual total", { priceMinor: 9000 }, 7, 9000],
  ["a daycare day", { kind: "daycare" }, 4, 2000],
])("a queued continuation charges %s once", (_name, stayFields, departureDay, expected) => {
  const times = { checkedOutAt: buildMayInstant(departureDay, "17:00") };

  expect(getBalanceAfterReplacement(stayFields, times)).toBe(expected);
});

test("a return on a later date is charged separately, at the current rate", () => {
  const times = {
    checkedInAt: buildMayInstant(6, "09:00"),
    checkedOutAt: buildMayInstant(7, "17:00"),
  };

  expect(getBalanceAfterReplacement({ priceMinor: 9000 }, times)).toBe(9000 + 2500);
});
