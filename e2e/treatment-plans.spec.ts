import { addDays } from "@faunaday/shared/time/time";

import { WORKDAY } from "./support/api";
import { getButton, getField, getText, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: ["physio"] });

test("a new plan's sessions are booked twice a week in one step", async ({ page, owner }) => {
  await openApp(page, owner, `/animals/${(await owner.createAnimal()).id}`);
  await getButton(page, /^Start a plan/).click();
  await getField(page, "Goal").fill("Walk without limping");
  await getButton(page, "Save").click();

  await getButton(page, /^Schedule sessions/).click();
  await page.getByRole("checkbox", { name: "Hydrotherapy" }).click();
  await getField(page, "From").fill(WORKDAY);
  await getField(page, "Start time").fill("10:00");
  await page.getByRole("checkbox", { name: "Fri" }).click();
  await getButton(page, "Book 6 sessions").click();

  await expect(getText(page, /^Booked for 10:00/)).toHaveCount(6);
  await expect
    .poll(async () => (await owner.listRecords("/sessions")).map(({ date }) => date))
    .toEqual([0, 3, 7, 10, 14, 17].map((dayCount) => addDays(WORKDAY, dayCount)));
});

test("a receptionist who marks the last appointment done completes the plan", async ({
  page,
  secondPage,
  owner,
}) => {
  const { id: appointmentId, animalId } = await owner.createAppointment();
  const plan = await owner.sendRequest("POST", "/treatment-plans", {
    animalId,
    goal: "Walk without limping",
    plannedSessions: 1,
  });
  await owner.sendRequest("POST", "/sessions", { planId: plan.id, appointmentId, date: WORKDAY });
  await openApp(secondPage, owner, `/treatment-plans/${plan.id}`);
  await openApp(page, await owner.addMember(), `/calendar/appointments/${appointmentId}`);

  await getButton(page, "Mark done").click();
  await getButton(page, "Mark done anyway").click();

  await expect(getText(secondPage, "Completed")).toBeVisible();
});

test("leaving a session saves its notes", async ({ page, owner }) => {
  const plan = await owner.sendRequest("POST", "/treatment-plans", {
    animalId: (await owner.createAnimal()).id,
    goal: "Climb the stairs",
    plannedSessions: 6,
  });
  await openApp(page, owner, `/treatment-plans/${plan.id}`);
  await getButton(page, "Add session").click();
  await getField(page, "Notes").fill("Treadmill");

  await getButton(page, "Back").click();

  await owner.pollRecords("/sessions").toMatchObject([{ notes: "Treadmill", done: false }]);
});
