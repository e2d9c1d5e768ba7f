import { execFileSync } from "node:child_process";

import { acceptBookingRequest, submitBookingRequest } from "./bookingRequests";
import { createBusiness } from "./createBusiness";
import { buildInstant, createEmail, WORKDAY } from "../../support/api";
import { getButton, getField } from "../../support/app";
import type { SceneGroup } from "../scene";

// Reminders are sent only by a scheduled job, so the link is built with the server's own code.
const PRINT_UNSUBSCRIBE_TOKEN = `
import sys, uuid
from dev.server import SECRET_KEY
from faunaday.config import Settings
from faunaday.infrastructure.pages.link_tokens import create_link_token
settings = Settings(secret_key=SECRET_KEY)
print(create_link_token(uuid.UUID(sys.argv[1]), settings, audience="unsubscribe"), end="")
`;

async function prepareAccount(request) {
  const { owner, bookingSlug } = await createBusiness(request);
  const { id: clientId } = await owner.createClient();
  const acceptedRequest = await submitBookingRequest(owner, "10:00");
  await acceptBookingRequest(owner, acceptedRequest);
  const declinedRequest = await submitBookingRequest(owner, "14:00");
  await owner.sendRequest("POST", `/booking-requests/${declinedRequest.id}/decline`, {});
  const chain = await createBusiness(request);
  const [{ timezone, hoursRules }] = await chain.owner.listRecords("/locations");
  const location = await chain.owner.sendRequest("POST", "/locations", {
    name: "Beacon Road",
    address: "30 Beacon Road, Herne Bay",
    timezone,
  });
  await chain.owner.sendRequest("PUT", `/locations/${location.id}/hours-rules`, {
    rules: hoursRules,
  });
  const closedBusiness = await createBusiness(request);
  await closedBusiness.owner.sendRequest("PATCH", `/organisations/${closedBusiness.owner.orgId}`, {
    isOnlineBookingEnabled: false,
  });
  const parameters = {
    bookingSlug,
    confirmationUrl: acceptedRequest.statusUrl,
    declinedUrl: declinedRequest.statusUrl,
    chainSlug: chain.bookingSlug,
    closedSlug: closedBusiness.bookingSlug,
    unsubscribeToken: execFileSync(
      "server/.venv/bin/python",
      ["-c", PRINT_UNSUBSCRIBE_TOKEN, clientId],
      { encoding: "utf8", env: { PYTHONPATH: "server" } },
    ),
  };
  return { parameters };
}

async function openTimes(page) {
  await page.getByRole("checkbox", { name: "Bath" }).check();
  await getButton(page, "See free times").click();
  await page.waitForURL(/times/);
}

async function openFullDay(page) {
  await openTimes(page);
  await page.getByRole("link", { name: "Next month" }).click();
  await page.waitForURL(/month=/);
  await page
    .getByRole("link", { name: /no free times/ })
    .first()
    .click();
}

async function openDetails(page) {
  await openTimes(page);
  await page.getByRole("navigation", { name: "Free times" }).getByRole("link").last().click();
  await page.waitForURL(/details/);
}

async function openTakenTime(page) {
  await openDetails(page);
  const url = new URL(page.url());
  url.searchParams.set("start", buildInstant(WORKDAY, "07:00"));
  await page.goto(url.href);
}

async function sendRequest(page) {
  await openDetails(page);
  await getField(page, "First name").fill("Freya");
  await getField(page, "Email").fill(createEmail());
  await getField(page, "Animal’s name").fill("Tofu");
  await page.getByRole("radio", { name: "Cat" }).check();
  await getButton(page, "Send request").click();
  await page.getByRole("heading", { name: "Request sent" }).waitFor();
}

async function openCancellation(page) {
  await sendRequest(page);
  await page.locator("a[href$='/cancel']").click();
  await page.waitForURL(/cancel/);
}

export const publicPages: SceneGroup = {
  name: "public",
  prepareAccount,
  isServerRendered: true,
  scenes: [
    { name: "booking-treatments", path: "/book/{bookingSlug}" },
    { name: "booking-stay", path: "/book/oakfield-pets/stay?kind=boarding" },
    { name: "booking-not-found", path: "/book/no-such-business" },
    { name: "unsubscribe-invalid", path: "/unsubscribe/expired" },
    { name: "unsubscribe", path: "/unsubscribe/{unsubscribeToken}" },
    {
      name: "unsubscribed",
      path: "/unsubscribe/{unsubscribeToken}",
      buttons: ["Unsubscribe"],
      expectedText: "You’re unsubscribed",
    },
    { name: "booking-confirmed", path: "{confirmationUrl}" },
    { name: "booking-declined", path: "{declinedUrl}" },
    { name: "booking-locations", path: "/book/{chainSlug}", expectedText: "Beacon Road" },
    { name: "booking-closed", path: "/book/{closedSlug}" },
    {
      name: "booking-no-treatment",
      path: "/book/{bookingSlug}",
      buttons: ["See free times"],
      expectedText: "Choose a treatment",
    },
    {
      name: "booking-no-times",
      path: "/book/{bookingSlug}",
      interact: openFullDay,
      expectedText: "No free times on this day",
    },
    { name: "booking-time-taken", path: "/book/{bookingSlug}", interact: openTakenTime },
    { name: "booking-times", path: "/book/{bookingSlug}", interact: openTimes },
    { name: "booking-details", path: "/book/{bookingSlug}", interact: openDetails },
    { name: "booking-sent", path: "/book/{bookingSlug}", interact: sendRequest },
    { name: "booking-cancel", path: "/book/{bookingSlug}", interact: openCancellation },
    {
      name: "booking-cancelled",
      path: "/book/{bookingSlug}",
      interact: openCancellation,
      buttons: ["Yes, cancel it"],
      expectedText: "Booking cancelled",
    },
  ],
};
