import {
  addStandardPrices,
  buildAppointmentFields,
  buildAppointmentUpdate,
  needsScheduleCheck,
} from "../../../src/domains/scheduling/actions/appointments";
import { toItemInput } from "../../../src/domains/scheduling/rules/itemPrices";
import { buildPricedItems } from "../../support/billingRecords";
import { buildAppointment, buildCache, buildTreatmentType } from "../../support/records";

const APPOINTMENT = buildAppointment({ items: buildPricedItems(2000) });

const buildEdit = (itemFields) =>
  buildAppointmentFields({
    ...APPOINTMENT,
    items: [{ ...toItemInput(APPOINTMENT.items[0]), ...itemFields }],
  });

test("saving an unedited form sends nothing", () => {
  expect(
    buildAppointmentUpdate(APPOINTMENT, buildEdit({}), { allowOverlap: false }),
  ).toBeUndefined();
});

test("an edit of the duration sends no price", () => {
  const mutation = buildAppointmentUpdate(APPOINTMENT, buildEdit({ minutes: 45 }), {
    allowOverlap: false,
  });

  expect(mutation.request.body.items[0]).not.toHaveProperty("priceMinor");
});

test("an edit of the price needs no schedule check", () => {
  expect(needsScheduleCheck(APPOINTMENT, buildEdit({ priceMinor: 2600 }))).toBe(false);
});

test.each([
  [true, 2600],
  [null, undefined],
])("a copy of an item with isCustomPrice=%j has priceMinor=%j", (isCustomPrice, expected) => {
  expect(toItemInput(buildPricedItems(2600, { isCustomPrice })[0]).priceMinor).toBe(expected);
});

test.each([
  [null, 2400],
  [0, 0],
])("a new booking's item with priceMinor=%j is sent with %i", (priceMinor, expected) => {
  const cache = buildCache({ treatmentTypes: [buildTreatmentType({ priceMinor: 2400 })] });

  const fields = addStandardPrices(
    cache,
    buildAppointment({ items: buildPricedItems(priceMinor) }),
  );

  expect(fields.items[0].priceMinor).toBe(expected);
});
