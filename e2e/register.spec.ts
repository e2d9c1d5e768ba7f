import { addDays } from "@faunaday/shared/time/time";

import { buildInstant, getToday } from "./support/api";
import { getButton, getText, goOffline, goOnline, openApp, openTab } from "./support/app";
import { checkInAsPlanned, createBox, createStay, exportRegisterRows } from "./support/boarding";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: ["boarding"] });

/** The server's clock cannot be set, so the time that its change feed reports is replaced. */
async function setClocksUntilReconnect(page, instant) {
  await page.clock.install({ time: instant });
  await page.context().route("**/sync/changes*", async (route) => {
    const feedPage = await (await route.fetch()).json();
    await route.fulfill({ json: { ...feedPage, serverTime: instant } });
  });
}

test("three stays in May export as six rows", async ({ page, owner }) => {
  const box = await createBox(owner);
  for (const [name, date] of [
    ["Biscuit", "2024-05-03"],
    ["Olive", "2024-05-10"],
    ["Bruno", "2024-05-20"],
  ]) {
    const stay = await createStay(owner, box, {
      name,
      plannedIn: buildInstant(date, "09:00"),
      plannedOut: buildInstant(addDays(date, 2), "17:30"),
    });
    await checkInAsPlanned(owner, stay);
    await owner.sendRequest("POST", `/stays/${stay.id}/check-out`, { occurredAt: stay.plannedOut });
  }
  await openApp(page, owner, "/register");

  const rows = await exportRegisterRows(page, "2024-05-01", "2024-05-31");

  const sharedCells = ["Hannah Clarke", "Box 1", "Boarding"];
  expect(rows).toEqual([
    ["Date", "Time", "In/Out", "Animal", "Client", "Box", "Kind"],
    ["2024-05-03 00:00:00", "09:00:00", "In", "Biscuit", ...sharedCells],
    ["2024-05-05 00:00:00", "17:30:00", "Out", "Biscuit", ...sharedCells],
    ["2024-05-10 00:00:00", "09:00:00", "In", "Olive", ...sharedCells],
    ["2024-05-12 00:00:00", "17:30:00", "Out", "Olive", ...sharedCells],
    ["2024-05-20 00:00:00", "09:00:00", "In", "Bruno", ...sharedCells],
    ["2024-05-22 00:00:00", "17:30:00", "Out", "Bruno", ...sharedCells],
  ]);
});

test("a check-in made offline at 08:04 and synced later is registered at 08:04", async ({
  page,
  owner,
}) => {
  const yesterday = addDays(getToday(), -1);
  await createStay(owner, await createBox(owner), { plannedIn: buildInstant(yesterday, "08:00") });
  await setClocksUntilReconnect(page, buildInstant(yesterday, "08:00"));
  await openApp(page, owner);
  await page.context().route("**/sync/changes*", (route) => route.abort());
  await goOffline(page);
  // Mid-minute, because the device's estimate of the server's clock includes network latency.
  await page.clock.setSystemTime(Date.parse(buildInstant(yesterday, "08:04")) + 20_000);

  await getButton(page, "Check in Biscuit").click();
  await expect(getText(page, "In 8:04")).toBeVisible();
  await page.clock.setSystemTime(Date.now());
  await goOnline(page);
  await openTab(page, "Boxes");
  await getButton(page, "More actions").click();
  await getButton(page, "Register").click();

  const [, checkInRow] = await exportRegisterRows(page, yesterday, yesterday);
  expect(checkInRow.slice(1, 3)).toEqual(["08:04:00", "In"]);
});
