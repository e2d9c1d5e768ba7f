import { buildInstant, WORKDAY } from "./support/api";
import {
  getButton,
  getField,
  getText,
  goOffline,
  goOnline,
  openApp,
  openTab,
  restartOffline,
} from "./support/app";
import { fillBooking } from "./support/booking";
import { expect, test } from "./support/fixtures";

async function addClient(page, firstName) {
  await getButton(page, "New client").click();
  await getField(page, "First name").fill(firstName);
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: firstName })).toBeVisible();
}

test("offline mutations persist across a restart and sync to a second device without a reload", async ({
  page,
  secondPage,
  owner,
}) => {
  await openApp(secondPage, owner);
  await openApp(page, owner);
  await goOffline(page);

  await addClient(page, "Hannah");
  await getButton(page, "Add animal").click();
  await getField(page, "Name").fill("Biscuit");
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();
  await getButton(page, "Book").click();
  await fillBooking(page);
  await getButton(page, "Save").click();
  await openTab(page, "Clients");
  await getButton(page, /^Hannah/).click();
  await getButton(page, "Edit client").click();
  await getField(page, "Last name").fill("Clarke");
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Hannah Clarke" })).toBeVisible();
  await restartOffline(page);
  await goOnline(page);

  await expect(getButton(secondPage, /^Biscuit Clarke .*10:00 · Bath/)).toBeVisible();
});

test("a booking rejected on sync is listed, and Edit restores its input", async ({
  page,
  owner,
}) => {
  await owner.createAnimal({ name: "Miso" });
  await openApp(page, owner);
  await goOffline(page);
  await getButton(page, "Book").click();
  await fillBooking(page, { animalName: "Miso" });
  await getField(page, "Notes").fill("Bring the blue carrier");
  await getButton(page, "Save").click();
  await owner.createAppointment();
  await goOnline(page);

  await getButton(page, "Sync: Needs attention").click();
  await expect(getText(page, /overlaps another appointment/)).toBeVisible();
  await getButton(page, "Edit").click();
  await page.getByRole("radio", { name: "11:00" }).click();
  await getButton(page, "Save").click();

  await expect(getButton(page, "Sync: Synced")).toBeVisible();
  await owner.pollRecords("/appointments").toContainEqual(
    expect.objectContaining({
      start: buildInstant(WORKDAY, "11:00"),
      notes: "Bring the blue carrier",
    }),
  );
});

test("unsaved input is restored after a restart", async ({ page, owner }) => {
  await openApp(page, owner, "/clients/new");
  await getField(page, "First name").fill("Hannah");
  await goOffline(page);

  await restartOffline(page);

  await expect(getField(page, "First name")).toHaveValue("Hannah");
});

test("closing a form with unsaved input requires confirmation", async ({ page, owner }) => {
  await openApp(page, owner);
  await getButton(page, "New client").click();
  await getField(page, "First name").fill("Hannah");

  await getButton(page, "Close").click();
  await getButton(page, "Keep editing").click();

  await expect(getField(page, "First name")).toHaveValue("Hannah");
});

test("two offline tabs both keep their changes", async ({ page, owner }) => {
  await openApp(page, owner);
  const otherTab = await page.context().newPage();
  await otherTab.goto("/app/");
  await goOffline(otherTab);
  await addClient(otherTab, "Kenji");
  await otherTab.close();
  await addClient(page, "Hannah");

  await goOnline(page);

  await expect
    .poll(async () =>
      (await owner.listRecords("/clients")).map(({ firstName }) => firstName).sort(),
    )
    .toEqual(["Hannah", "Kenji"]);
});

test("text overwritten by a concurrent edit is shown beside the field", async ({ page, owner }) => {
  const client = await owner.createClient();
  await openApp(page, owner, `/clients/${client.id}`);
  await getButton(page, "Edit client").click();
  await getField(page, "Notes").fill("Pays by card");
  await owner.sendRequest("PATCH", `/clients/${client.id}`, { notes: "Insulin at 18:00" });

  await getButton(page, "Save").click();

  await expect(getButton(page, "Edit client")).toBeVisible();
  await expect(getText(page, "Pays by card")).toBeVisible();
  await expect(getText(page, "Insulin at 18:00")).toBeVisible();
});

test("dismissing a text conflict can be undone", async ({ page, owner }) => {
  const { id } = await owner.createClient({ notes: "Insulin at 18:00" });
  await owner.sendRequest("PATCH", `/clients/${id}`, {
    notes: "Pays by card",
    baseValues: { notes: "" },
  });
  await openApp(page, owner, `/clients/${id}`);
  await getButton(page, "Dismiss").click();
  await expect(getText(page, "Insulin at 18:00")).toBeHidden();
  const restoration = page.waitForResponse(/restore/);

  await getButton(page, "Undo").click();

  expect((await restoration).status()).toBe(200);
  await expect(getText(page, "Insulin at 18:00")).toBeVisible();
});

test("an open editor shows a colleague's change beside the typed text", async ({ page, owner }) => {
  const { id } = await owner.createClient();
  await openApp(page, owner, `/clients/${id}/edit`);
  await getField(page, "Notes").fill("Pays by card");

  await owner.sendRequest("PATCH", `/clients/${id}`, { lastName: "Reid", notes: "Call first" });

  await expect(getField(page, "Last name")).toHaveValue("Reid");
  await expect(getField(page, "Notes")).toHaveValue("Pays by card");
});

test("a 500 response is shown as a server problem", async ({ page, owner }) => {
  await openApp(page, owner, "/clients/new");
  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.fulfill({ status: 500, json: { code: "internal_error", message: "" } }),
  );

  await getField(page, "First name").fill("Anna");
  await getButton(page, "Save").click();

  await expect(getText(page, "Server problem – changes will sync")).toBeVisible();
});
