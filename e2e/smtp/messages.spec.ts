import { addDays } from "@faunaday/shared/time/time";

import { test } from "./mailSystem";
import { acceptBookingRequest, submitBookingRequest } from "../screens/catalogue/bookingRequests";
import { buildInstant, PASSWORD, WORKDAY } from "../support/api";
import { expect } from "../support/fixtures";

const HOUR_MS = 3_600_000;

test.afterEach("every message is 7-bit", ({ mailSystem }) => {
  for (const { source } of mailSystem.messages) expect(source).not.toMatch(/[^\p{ASCII}]/u);
});

test("account mail arrives", async ({ mailSystem }) => {
  const owner = await mailSystem.startWithOwner();

  await owner.createInvite();
  await owner.sendRequest("POST", "/auth/password-reset", { email: owner.email });
  await expect.poll(() => mailSystem.messages).toHaveLength(2);
  await mailSystem.runCommand("reset-sync-epoch");

  await expect
    .poll(() => mailSystem.listSubjects())
    .toEqual([
      "Join Suds & Snips on Faunaday",
      "Reset your Faunaday password",
      "Suds & Snips was restored from a backup",
    ]);
});

test("booking mail arrives, with a calendar file in the confirmation", async ({ mailSystem }) => {
  const owner = await mailSystem.startWithOwner();

  const acceptedRequest = await submitBookingRequest(owner, "10:00");
  await acceptBookingRequest(owner, acceptedRequest);
  await owner.request.post(`${acceptedRequest.statusUrl}/cancel`);
  const declinedRequest = await submitBookingRequest(owner, "12:00");
  await owner.sendRequest("POST", `/booking-requests/${declinedRequest.id}/decline`);
  const { expiresAt } = await submitBookingRequest(owner, "14:00");
  await mailSystem.runJobsAt(Date.parse(expiresAt) + HOUR_MS);

  await expect
    .poll(() => [...new Set(mailSystem.listSubjects())])
    .toEqual([
      "Booking cancelled for Tofu",
      "New booking request for Tofu",
      expect.stringContaining("take your booking"),
      "Your booking request to Suds & Snips has expired",
      "Your booking with Suds & Snips is confirmed",
    ]);
  const { source } = mailSystem.messages.find(({ source }) => source.includes("is confirmed"));
  expect(source).toMatch(/text\/calendar.*filename="appointment.ics".*BEGIN:VEVENT/s);
});

test("a document and a change notice arrive with their attachments", async ({ mailSystem }) => {
  const owner = await mailSystem.startWithOwner();
  const { id: clientId } = await owner.createClient({ email: "hannah@example.org" });
  const { id: animalId } = await owner.createAnimal({ clientId });
  const appointment = await owner.createAppointment({ animalId });

  await owner.sendRequest("POST", `/animals/${animalId}/email-document`, {
    kind: "animal_record",
    recordId: animalId,
    clientId,
  });
  await owner.sendRequest("PATCH", `/appointments/${appointment.id}`, {
    status: "cancelled",
    notifyClient: true,
  });

  await expect
    .poll(() => mailSystem.messages.map(({ source }) => source))
    .toEqual([
      expect.stringContaining("application/pdf"),
      expect.stringContaining("text/calendar"),
    ]);
});

test("each kind of reminder arrives", async ({ mailSystem }) => {
  const owner = await mailSystem.startWithOwner();
  await owner.sendRequest("PATCH", `/organisations/${owner.orgId}`, { areRemindersEnabled: true });
  const client = await owner.createClient({ firstName: "Zoë", email: "zoe@example.org" });
  const { id: animalId } = await owner.createAnimal({ clientId: client.id });
  await owner.createAppointment({ animalId });
  const box = await owner.sendRequest("POST", "/boxes", {
    locationId: owner.locationId,
    name: "Box 1",
  });
  await owner.sendRequest("POST", "/stays", {
    animalId,
    boxId: box.id,
    plannedIn: buildInstant(WORKDAY, "12:00"),
    plannedOut: buildInstant(addDays(WORKDAY, 1), "12:00"),
  });
  await owner.sendRequest("POST", "/health-records", {
    animalId,
    name: "Rabies",
    givenOn: addDays(WORKDAY, -365),
    nextDueOn: WORKDAY,
  });

  await mailSystem.runJobsAt(buildInstant(addDays(WORKDAY, -1), "09:00"));

  expect(mailSystem.listSubjects()).toEqual([
    "A vaccination reminder from Suds & Snips",
    "Your appointment with Suds & Snips is tomorrow",
    "Your stay at Suds & Snips starts tomorrow",
  ]);
});

test("support mail arrives in both directions", async ({ mailSystem, page }) => {
  const owner = await mailSystem.startWithOwner();
  await mailSystem.runCommand("grant-support-agent", owner.email);
  const { url } = await owner.sendRequest("POST", "/support/tickets");
  async function sendUnreadMessage(text) {
    await page.getByRole("textbox").fill(text);
    await page.getByRole("button", { name: "Send" }).click();
    const messageCount = mailSystem.messages.length;
    await expect(async () => {
      await mailSystem.runJobsAt(Date.now() + HOUR_MS);
      expect(mailSystem.messages).toHaveLength(messageCount + 1);
    }).toPass();
  }

  await page.goto(url);
  await sendUnreadMessage("How do I add Zoë?");
  await page.goto(new URL("/support/inbox/sign-in", url).href);
  await page.getByLabel("Email").fill(owner.email);
  await page.getByLabel("Password").fill(PASSWORD);
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("link", { name: "Maya Ortiz" }).click();
  await sendUnreadMessage("Open Clients.");

  expect(mailSystem.listSubjects()).toEqual([
    "Faunaday support has answered",
    "Support message from Maya Ortiz",
  ]);
});
