import { buildBookingRequest } from "@faunaday/shared/testing/bookingRequests";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
  buildOrganisation,
} from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { pressControl, renderApp } from "./support/renderApp";

const REQUEST_URL = "/booking-requests/request-1";
const bookingRequests = [buildBookingRequest()];
const recordsWithOverlap = {
  bookingRequests,
  animals: [buildAnimal()],
  appointments: [buildAppointment()],
};

test("a request accepted offline becomes an appointment on Home", async () => {
  await renderApp("/", { records: { bookingRequests } });
  await pressControl("1 request");

  await pressControl("Accept");

  expect(await screen.findByText("Tofu Lind")).toBeVisible();
  expect(screen.queryByText("1 request")).toBeNull();
});

test("a returning client's animal is booked without new records", async () => {
  const { listQueuedRequests } = await renderApp(REQUEST_URL, {
    records: {
      bookingRequests,
      clients: [buildClient({ email: "freya@example.com" })],
      animals: [buildAnimal({ name: "tofu" })],
    },
  });

  await pressControl("Accept");

  expect(listQueuedRequests()[0].body).toEqual({
    appointment: expect.objectContaining({ animalId: "animal-1" }),
  });
});

test("accepting adds the request's email to a client who has none", async () => {
  const phone = "07700 900142";
  const { workspace } = await renderApp(REQUEST_URL, {
    records: {
      bookingRequests: [buildBookingRequest({ phone })],
      clients: [buildClient({ phone })],
    },
  });

  await pressControl("Accept");

  expect(workspace.cache.getRecord("clients", "client-1").email).toBe("freya@example.com");
});

test("accepting the first of two animals opens the second for the same client", async () => {
  const { workspace } = await renderApp(REQUEST_URL, {
    records: {
      bookingRequests: [
        buildBookingRequest({ groupId: "request-1" }),
        buildBookingRequest({
          id: "request-2",
          groupId: "request-1",
          animalName: "Pip",
          start: "2027-05-04T09:00:00Z",
          end: "2027-05-04T09:30:00Z",
        }),
      ],
    },
  });
  await pressControl("Accept");

  await screen.findByText("Coming with Tofu");
  await pressControl("Accept");

  expect(workspace.cache.listRecords("appointments")).toHaveLength(2);
  expect(workspace.cache.listRecords("clients")).toHaveLength(1);
});

test("an operator cannot accept a request that overlaps an appointment", async () => {
  await renderApp(REQUEST_URL, {
    records: { ...recordsWithOverlap, memberships: [buildMembership({ role: "operator" })] },
  });

  expect(await screen.findByRole("button", { name: "Accept" })).toBeDisabled();
});

test("an owner can accept a request despite an overlap", async () => {
  const { listQueuedRequests } = await renderApp(REQUEST_URL, { records: recordsWithOverlap });

  await pressControl("Accept anyway");

  expect(listQueuedRequests()).toMatchObject([{ body: { appointment: { allowOverlap: true } } }]);
});

test("an expired request cannot be answered", async () => {
  await renderApp(REQUEST_URL, {
    records: { bookingRequests: [buildBookingRequest({ status: "expired" })] },
  });

  expect(await screen.findByText("This request expired without an answer")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

test("Share passes the booking link to the share sheet", async () => {
  const { services } = await renderApp("/settings/online-booking");

  await pressControl("Share");

  expect(services.shareText).toHaveBeenCalledWith(
    "https://faunaday.example.com/book/suds-and-snips",
  );
});

test("Home does not offer to copy the link while online booking is off", async () => {
  await renderApp("/", {
    records: { organisations: [buildOrganisation({ isOnlineBookingEnabled: false })] },
  });

  expect(await screen.findByText("Online booking is off")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Copy" })).toBeNull();
});

test("settings warn when no staff member is bookable", async () => {
  await renderApp("/settings/online-booking");

  await pressControl("Maya Ortiz", "switch");

  expect(
    screen.getByText("Turn on at least one staff member who takes appointments."),
  ).toBeVisible();
});

test("enabling reminders updates the organisation", async () => {
  const { listQueuedRequests } = await renderApp("/settings/reminders");

  await pressControl("Email reminders to clients", "switch");

  expect(listQueuedRequests()).toMatchObject([
    { path: "/organisations/org-1", body: { areRemindersEnabled: true } },
  ]);
});
