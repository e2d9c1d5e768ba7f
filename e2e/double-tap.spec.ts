import { getButton, openApp } from "./support/app";
import { createBox, createStay } from "./support/boarding";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: ["boarding", "physio"], reducedMotion: "no-preference" });

test("a double tap on Check in does not open Check out", async ({ page, owner }) => {
  const stay = await createStay(owner, await createBox(owner));
  await openApp(page, owner, `/stays/${stay.id}`);

  await getButton(page, "Check in").dblclick({ delay: 80 });

  await expect(getButton(page, "Check out")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a double tap on a plan's Finish session counts one session", async ({ page, owner }) => {
  const plan = await owner.sendRequest("POST", "/treatment-plans", {
    animalId: (await owner.createAnimal()).id,
    goal: "Walk without limping",
    plannedSessions: 6,
  });
  await openApp(page, owner, `/treatment-plans/${plan.id}`);

  await getButton(page, "Finish session 1").dblclick();

  await expect(getButton(page, "Finish session 2")).toBeVisible();
  await owner.pollRecords("/sessions").toHaveLength(1);
});
