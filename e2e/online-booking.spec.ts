import AxeBuilder from "@axe-core/playwright";

import { createEmail, waitForMail, WORKDAY } from "./support/api";
import { getButton, getField, goOffline, goOnline, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";

const MAX_PAGE_BYTES = 150_000;

const getLink = (page, name) => page.getByRole("link", { name, exact: true });
const getHeading = (page, name) => page.getByRole("heading", { name });
const listStatuses = async (user, path) =>
  (await user.listRecords(path)).map(({ status }) => status);

/** Requests Bath and Cut at 10:00 on WORKDAY. inspectStep runs on each page of the flow. */
async function requestBooking(page, owner, inspectStep = async () => {}) {
  const [{ bookingSlug }] = await owner.listRecords("/organisations");
  const email = createEmail();
  await page.goto(`/book/${bookingSlug}`);
  await page.getByRole("checkbox", { name: "Bath" }).check();
  await page.getByRole("checkbox", { name: "Cut" }).check();
  await inspectStep();
  await getButton(page, "See free times").click();

  const dayLink = page.locator(`a[href*="date=${WORKDAY}"]`);
  await expect(page.getByRole("navigation", { name: "Free times" })).toBeVisible();
  if (!(await dayLink.isVisible())) await getLink(page, "Next month").click();
  await dayLink.click();
  await page.waitForURL(/date=/);
  await inspectStep();
  await getLink(page, "10:00").click();

  await getField(page, "First name").fill("Freya");
  await getField(page, "Email").fill(email);
  await getField(page, "Animal’s name").fill("Tofu");
  await page.getByRole("radio", { name: "Cat" }).check();
  await inspectStep();
  await getButton(page, "Send request").click();

  await expect(getHeading(page, "Request sent")).toBeVisible();
  await inspectStep();
  return email;
}

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("a whole booking downloads less than the limit for one page", async ({ page, owner }) => {
    const bodiesByUrl = new Map();
    page.on("response", (response) => {
      if (response.ok() && !bodiesByUrl.has(response.url()))
        bodiesByUrl.set(response.url(), response.body());
    });

    await requestBooking(page, owner, () => page.waitForLoadState("networkidle"));

    expect(Buffer.concat(await Promise.all(bodiesByUrl.values())).length).toBeLessThan(
      MAX_PAGE_BYTES,
    );
  });
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`the ${colorScheme} booking pages have no accessibility violations`, async ({
    page,
    owner,
  }) => {
    await page.emulateMedia({ colorScheme });

    await requestBooking(page, owner, async () => {
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    });
  });
}

test("the link in a confirmation mail removes the appointment from the calendar", async ({
  page,
  secondPage: visitorPage,
  owner,
  request,
}) => {
  const calendarEvent = getButton(page, "Tofu, 10:00–11:15, Bath, Cut");
  await owner.confirmEmail();
  await openApp(page, owner);
  const visitorEmail = await requestBooking(visitorPage, owner);

  await getButton(page, "1 request").click();
  await getButton(page, "Accept").click();
  const mail = await waitForMail(request, visitorEmail, "is confirmed");
  await page.goto(`/app/calendar?date=${WORKDAY}`);
  await expect(calendarEvent).toBeVisible();

  await visitorPage.goto(/http\S+/.exec(mail.text)[0]);
  await getLink(visitorPage, "Cancel booking").click();
  await getButton(visitorPage, "Yes, cancel it").click();

  await expect(getHeading(visitorPage, "Booking cancelled")).toBeVisible();
  await expect(calendarEvent).toBeHidden();
});

test("Back after sending says that the request was sent", async ({ page, owner }) => {
  await requestBooking(page, owner);

  await page.goBack();

  await expect(page.getByText("You’ve already sent a request for this time")).toBeVisible();
  await expect(page.getByText("That time is no longer free")).toBeHidden();
  await expect(getButton(page, "Send another request")).toBeInViewport();
});

test("a visitor is emailed when staff decline", async ({ page, owner, request }) => {
  await owner.confirmEmail();
  const visitorEmail = await requestBooking(page, owner);
  await openApp(page, owner);
  await getButton(page, "1 request").click();

  await getButton(page, "Decline").click();
  await getButton(page.getByRole("dialog"), "Decline").click();

  expect((await waitForMail(request, visitorEmail)).text).toContain("has declined your request");
});

test("an offline acceptance that is rejected can be repeated for another time", async ({
  page,
  owner,
}) => {
  await requestBooking(page, owner);
  await openApp(page, owner);
  await goOffline(page);
  await getButton(page, "1 request").click();
  await getButton(page, "Accept").click();
  await owner.createAppointment();
  await goOnline(page);

  await getButton(page, "1 request").click();
  await page.getByRole("radio", { name: "11:00" }).click();
  await getButton(page, "Accept").click();

  await expect.poll(() => listStatuses(owner, "/booking-requests")).toEqual(["accepted"]);
  await expect(getButton(page, "Sync: Synced")).toBeVisible();
});
