import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openApp,
  replaceRoute,
} from "./support/app";
import { enableBilling } from "./support/billing";
import { buildRelativeInstant, checkInAsPlanned, createBox, createStay } from "./support/boarding";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: [["grooming", "boarding", "clinic"], { scope: "test" }] });

/** Costs £20, and began ten minutes ago. */
async function createPricedAppointment(owner, fields = {}) {
  await enableBilling(owner);
  return owner.createAppointment({
    start: new Date(Date.now() - 600_000).toISOString(),
    ...fields,
  });
}

test("the owner turns Payments on and sets a price with a decimal comma", async ({
  page,
  owner,
}) => {
  await openApp(page, owner, "/settings/modules");

  await page.getByRole("switch", { name: "Payments" }).click();
  await getButton(page, "Set prices").click();
  await getField(page, "Bath").fill("12,50");
  await getButton(page, "Save").click();

  await owner
    .pollRecords("/treatment-types")
    .toContainEqual(expect.objectContaining({ name: "Bath", priceMinor: 1250 }));
});

test("a part payment with an extra line is taken offline", async ({ page, owner }) => {
  const { id } = await createPricedAppointment(owner);
  await openApp(page, owner, `/calendar/appointments/${id}`);
  await goOffline(page);

  await getButton(page, "Mark done · £20").click();
  await getButton(page, "Add a line").click();
  await getField(page, "What for?").fill("Shampoo");
  await getField(page, "Amount (GBP)").fill("7.50");
  await getButton(page, "Add").click();
  await expect(getText(page, "£27.50")).toBeVisible();
  await getButton(page, "Change amount").click();
  await getField(page, "Amount (GBP)").fill("10");
  await getButton(page, "Cash").click();
  await goOnline(page);

  await owner.pollRecords("/clients").toMatchObject([{ balanceMinor: 1750 }]);
});

test("a deposit is deducted from the bill at check-out", async ({ page, owner }) => {
  await enableBilling(owner);
  const stay = await createStay(owner, await createBox(owner), {
    plannedIn: buildRelativeInstant(-2, "09:00"),
    plannedOut: buildRelativeInstant(0, "17:00"),
  });
  await checkInAsPlanned(owner, stay);
  await openApp(page, owner, `/stays/${stay.id}`);

  await getButton(page, "Take a deposit").click();
  await getField(page, "Amount (GBP)").fill("15");
  await getButton(page, "Transfer").click();
  await getButton(page, "Check out").click();
  await getButton(page, "Card").click();

  await owner
    .pollRecords("/payments")
    .toMatchObject([{ amountMinor: 1500 }, { amountMinor: 3500 }]);
});

test("Same as last time copies a price that was changed for the animal", async ({
  page,
  owner,
}) => {
  const { id, animalId } = await createPricedAppointment(owner, {
    start: buildRelativeInstant(-7, "10:00"),
    status: "done",
  });
  await openApp(page, owner, `/calendar/appointments/${id}`);
  await page.getByRole("button", { name: /^Price of/ }).click();
  await getField(page, "Amount (GBP)").fill("26");
  await getButton(page, "Set price").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await replaceRoute(page, `/calendar/appointments/new?animalId=${animalId}`);
  await getButton(page, "Same as last time").click();
  await getButton(page, "Save").click();

  await owner.pollRecords("/appointments").toMatchObject([
    { status: "done", items: [{ priceMinor: 2600 }] },
    { status: "booked", items: [{ priceMinor: 2600 }] },
  ]);
});

test("a payment that was recorded twice is flagged and can be voided", async ({ page, owner }) => {
  const { clientId } = await createPricedAppointment(owner, { status: "done" });
  for (const method of ["card", "cash"])
    await owner.sendRequest("POST", "/payments", { clientId, method, amountMinor: 2000 });
  await openApp(page, owner, `/clients/${clientId}/payments`);
  await expect(getText(page, "Paid twice?")).toBeVisible();

  await getText(page, "Paid · Cash").click();
  await getText(page, "Void").click();
  await getField(page, "Reason").fill("Entered twice");
  await getButton(page, "Void").click();

  await expect(getText(page, "Nothing to pay")).toBeVisible();
  await owner.pollRecords("/clients").toMatchObject([{ balanceMinor: 0 }]);
});
