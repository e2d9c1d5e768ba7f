import { getButton, getField, getText, goOffline, goOnline, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";

test("hours edited offline, with a break and a copy, sync to the server", async ({
  page,
  owner,
}) => {
  await openApp(page, owner, "/settings/hours");
  await goOffline(page);

  await getButton(page, /^Monday/).click();
  await getField(page, "Closes at").fill("00:00");
  await getButton(page, "Add a break to the opening hours").click();
  await getButton(page, "Copy to other days").click();
  await page.getByRole("checkbox", { name: "Sunday" }).click();
  await getButton(page, "Copy").click();
  await getButton(page, "Save").click();
  await goOnline(page);

  const fetchSundayRules = async () =>
    (await owner.listRecords("/locations"))[0].hoursRules.filter(({ weekday }) => weekday === 6);
  await expect.poll(fetchSundayRules).toMatchObject([
    { kind: "opening", from: "08:00", to: "13:00" },
    { kind: "opening", from: "14:00", to: "24:00" },
    { kind: "bookable", from: "09:00", to: "13:00" },
    { kind: "bookable", from: "14:00", to: "18:00" },
  ]);
});

test("a location added offline syncs to the server with the current location's hours", async ({
  page,
  owner,
}) => {
  const [{ hoursRules }] = await owner.listRecords("/locations");
  await openApp(page, owner, "/settings/locations");
  await goOffline(page);

  await getButton(page, "Add location").click();
  await getField(page, "Location name").fill("Mill Lane");
  await getButton(page, "Save").click();
  await expect(getText(page, "Mill Lane")).toBeVisible();
  await goOnline(page);

  await owner
    .pollRecords("/locations")
    .toContainEqual(expect.objectContaining({ name: "Mill Lane", hoursRules }));
});

test("a new treatment syncs to the server", async ({ page, owner }) => {
  await openApp(page, owner, "/settings/treatments");

  await getButton(page, "Add treatment").click();
  await getField(page, "Name").fill("Hand strip");
  await page.getByRole("radio", { name: "Blue" }).click();
  await page.getByRole("radio", { name: "1 h 30 min" }).click();
  await getButton(page, "Save").click();

  await owner
    .pollRecords("/treatment-types")
    .toContainEqual(
      expect.objectContaining({ name: "Hand strip", colorHex: "#4A7FD6", defaultMinutes: 90 }),
    );
});

test("an enabled module appears on a manager's device", async ({ page, secondPage, owner }) => {
  await openApp(secondPage, await owner.addMember({ role: "manager" }));
  await openApp(page, owner, "/settings/modules");

  await page.getByRole("switch", { name: "Boarding" }).click();

  await expect(secondPage.getByRole("tab", { name: "Boxes" })).toBeVisible();
});
