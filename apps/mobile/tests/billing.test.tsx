import { isUnvoided } from "@faunaday/shared/domains/billing/rules/ledger";
import { t } from "@faunaday/shared/i18n/translate";
import {
  buildBillingOrganisation,
  buildPayment,
  buildPricedItems,
} from "@faunaday/shared/testing/billingRecords";
import { buildReport } from "@faunaday/shared/testing/clinicalRecords";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
} from "@faunaday/shared/testing/records";
import { act, screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";

const APPOINTMENT_URL = "/calendar/appointments/appointment-1";

const buildRecords = (balanceMinor = 0) => ({
  organisations: [buildBillingOrganisation()],
  clients: [buildClient({ balanceMinor })],
  animals: [buildAnimal()],
  appointments: [buildAppointment({ items: buildPricedItems(5600) })],
});

test("one tap after finishing pays today's amount and the earlier debt", async () => {
  const { listQueuedRequests } = await renderApp(APPOINTMENT_URL, { records: buildRecords(2000) });
  await pressControl("Mark done · £56");

  await pressControl("Card");

  expect(listQueuedRequests()[1]).toMatchObject({
    path: "/payments",
    body: { amountMinor: 7600, method: "card" },
  });
});

test("a payment by the wrong method can be undone and taken again", async () => {
  const { workspace } = await renderApp("/clients/client-1/payments", {
    records: buildRecords(2000),
  });
  await pressControl("Take payment");
  await pressControl("Card");

  await pressControl("Undo");
  await pressControl("Cash");

  expect(workspace.cache.listRecords("payments").filter(isUnvoided)).toMatchObject([
    { amountMinor: 2000, method: "cash" },
  ]);
});

test("no sheet opens when credit covers the work", async () => {
  await renderApp(APPOINTMENT_URL, { records: buildRecords(-5600) });

  await pressControl("Mark done · £56");

  expect(screen.queryByText("Pay later")).toBeNull();
});

test("an ambiguous amount shows an error and records no payment", async () => {
  const { listQueuedRequests } = await renderApp("/clients/client-1/payments", {
    records: buildRecords(2000),
  });
  await pressControl("Take payment");
  await pressControl("Change amount");

  await fillField("Amount (GBP)", "1.250");
  await pressControl("Cash");

  expect(await screen.findByText(/could mean two amounts/)).toBeOnTheScreen();
  expect(listQueuedRequests()).toEqual([]);
});

test("an amount above the bill is not recorded without confirmation", async () => {
  const { listQueuedRequests } = await renderApp("/clients/client-1/payments", {
    records: buildRecords(2000),
  });
  await pressControl("Take payment");
  await pressControl("Change amount");

  await fillField("Amount (GBP)", "2000");
  await pressControl("Cash");

  expect(await screen.findByText("Record £2,000.00?")).toBeOnTheScreen();
  expect(listQueuedRequests()).toEqual([]);
});

test("signing a visit's report opens the sheet", async () => {
  const visitReports = [buildReport({ appointmentId: "appointment-1" })];
  await renderApp("/visit-reports/report-1/edit", { records: { ...buildRecords(), visitReports } });

  await pressControl("Sign report");
  await pressControl(t("visitReports.sign.confirm"));

  expect(await screen.findByText("Pay later")).toBeOnTheScreen();
});

test("takings show no total offline for a period that the cache holds in part", async () => {
  const records = { ...buildRecords(), payments: [buildPayment()] };
  const { workspace } = await renderApp("/takings", { records });

  act(() =>
    workspace.feed.state.setState(({ position }) => ({
      position: { ...position, historyCutoffDate: "2027-05-04" },
    })),
  );

  expect(await screen.findByText(/Connect to see them/)).toBeOnTheScreen();
  expect(screen.queryAllByText("£20")).toEqual([]);
});

test("an operator with the permission cannot open takings", async () => {
  const memberships = [buildMembership({ role: "operator", permissions: ["calendar", "billing"] })];

  await renderApp("/takings", { records: { ...buildRecords(), memberships } });

  expect(screen.getByText(t("common.noAccess.title"))).toBeOnTheScreen();
});
