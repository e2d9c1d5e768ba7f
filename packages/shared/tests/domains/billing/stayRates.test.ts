import { getStayPrice } from "../../../src/domains/billing/selectors/prices";
import { buildStayCreation, buildStayUpdate } from "../../../src/domains/boarding/actions/stays";
import { getStayInput } from "../../../src/domains/boarding/schemas/stay";
import { buildScheduledStays } from "../../../src/domains/boarding/selectors/stayPlan";
import { buildBillingOrganisation } from "../../support/billingRecords";
import { buildStay } from "../../support/boardingRecords";
import { buildCache, buildLocation } from "../../support/records";

const location = buildLocation();
const cache = buildCache({ organisations: [buildBillingOrganisation()], locations: [location] });
/** Four nights, booked before the current rate of 2500. */
const bookedStay = buildStay({ rateMinor: 2000 });

function planStay(changes, savedStay = undefined) {
  const schedule = { ...getStayInput(bookedStay, location.timezone), ...changes };
  return buildScheduledStays(cache, schedule, "animal-1", { location, nowMs: 0, savedStay })[0];
}

test("a new stay sends the current rate", () => {
  expect(buildStayCreation(planStay({})).request.body.rateMinor).toBe(2500);
});

test("a change of kind sends that kind's current rate", () => {
  const update = buildStayUpdate(bookedStay, planStay({ kind: "daycare" }, bookedStay));

  expect(update.request.body.rateMinor).toBe(1800);
});

test("an extension keeps the booked rate", () => {
  const stay = planStay({ departureDate: "2027-05-09" }, bookedStay);

  expect(getStayPrice(cache, stay).totalMinor).toBe(5 * 2000);
});
