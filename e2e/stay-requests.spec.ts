import { addDays } from "@faunaday/shared/time/time";

import { createEmail, WORKDAY } from "./support/api";
import { getButton, getField, openApp } from "./support/app";
import { createBox } from "./support/boarding";
import { expect, test } from "./support/fixtures";

test.use({ businessTypes: ["boarding"] });

async function requestBoardingForTwo(page, bookingSlug) {
  await page.goto(`/book/${bookingSlug}`);
  await page.getByRole("link", { name: "Boarding" }).click();
  await getField(page, "Arrives").fill(WORKDAY);
  await getField(page, "Leaves").fill(addDays(WORKDAY, 3));
  await getField(page, "First name").fill("Freya");
  await getField(page, "Email").fill(createEmail());
  await getField(page, "Phone").fill("07700 900123");
  await page.locator("#animalName").fill("Fern");
  await page.getByText("Another animal").first().click();
  await page.locator("#animalName2").fill("Moss");
  await getButton(page, "Send request").click();
  await expect(page.getByRole("heading", { name: "Request sent" })).toBeVisible();
}

test("two dogs from the booking page are accepted into one box", async ({ page, owner }) => {
  await createBox(owner);
  const { id: boxId } = await createBox(owner, { name: "Box 2", capacity: 2 });
  const { bookingSlug } = await owner.sendRequest("PATCH", `/organisations/${owner.orgId}`, {
    isOnlineBookingEnabled: true,
  });
  await requestBoardingForTwo(page, bookingSlug);
  await openApp(page, owner);

  await getButton(page, /^2 requests/).click();
  await getButton(page, /Fern/).click();
  await getButton(page, "Accept").click();
  await expect(page.getByText("Coming with Fern")).toBeVisible();
  await getButton(page, "Accept").click();

  await owner.pollRecords("/stays").toMatchObject([{ boxId }, { boxId }]);
});
