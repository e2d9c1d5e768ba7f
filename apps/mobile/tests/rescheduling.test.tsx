import { buildBookingRequest } from "@faunaday/shared/testing/bookingRequests";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
} from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { pickDateTime } from "./support/pickDateTime";
import { pressControl, renderApp } from "./support/renderApp";

const EDITOR_URL = "/calendar/appointments/appointment-1/edit";
const TWO_O_CLOCK = new Date("2001-01-01T14:00:00Z");
const nextWeek = { start: "2027-05-11T08:00:00Z", end: "2027-05-11T09:00:00Z" };
const records = {
  clients: [buildClient({ phone: "07700 900142" })],
  animals: [buildAnimal()],
  appointments: [
    buildAppointment({ seriesId: "series-1" }),
    buildAppointment({ id: "appointment-2", seriesId: "series-1", ...nextWeek }),
  ],
};

test("a move applies to one appointment of a series by default", async () => {
  const { listQueuedRequests } = await renderApp(EDITOR_URL, { records });

  await pickDateTime("Start time", TWO_O_CLOCK);
  await pressControl("Save");

  expect(listQueuedRequests()).toHaveLength(1);
});

test("a move of this and later appointments is sent from the last to the first", async () => {
  const { listQueuedRequests } = await renderApp(EDITOR_URL, { records });

  await pressControl("This and 1 later", "radio");
  await pickDateTime("Start time", TWO_O_CLOCK);
  await pressControl("Save");

  expect(listQueuedRequests().map(({ body }) => body.start)).toEqual([
    "2027-05-11T12:00:00Z",
    "2027-05-04T12:00:00Z",
  ]);
});

test("a move of a series lists its conflicts", async () => {
  const otherAppointment = buildAppointment({
    id: "appointment-3",
    start: "2027-05-11T12:00:00Z",
    end: "2027-05-11T13:00:00Z",
  });
  await renderApp(EDITOR_URL, {
    records: { ...records, appointments: [...records.appointments, otherAppointment] },
  });

  await pressControl("This and 1 later", "radio");
  await pickDateTime("Start time", TWO_O_CLOCK);

  expect(screen.getByText(/11 May: Maya is already booked/)).toBeVisible();
});

test("a cancellation can include the later appointments", async () => {
  const { listQueuedRequests } = await renderApp("/calendar/appointments/appointment-1", {
    records,
  });
  await pressControl("More actions");
  await pressControl("Cancel appointment");

  await pressControl("This and 1 later", "radio");
  await pressControl("Cancel 2 appointments");

  expect(listQueuedRequests().map(({ body }) => body.status)).toEqual(["cancelled", "cancelled"]);
});

test("a move of an online booking emails the client by default", async () => {
  const bookingRequests = [
    buildBookingRequest({ status: "accepted", appointmentId: "appointment-1" }),
  ];
  const { listQueuedRequests } = await renderApp(EDITOR_URL, {
    records: { ...records, bookingRequests },
  });

  await pickDateTime("Start time", TWO_O_CLOCK);
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([{ body: { notifyClient: true } }]);
});

test("a move can open a text with the new time", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp(EDITOR_URL, { records });
  await pickDateTime("Start time", TWO_O_CLOCK);

  await pressControl("By text", "radio");
  await pressControl("Save");

  expect(decodeURIComponent(openUrl.mock.calls[0][0])).toMatch(
    /^sms:07700900142.*has moved to .* at 14:00/,
  );
});

test("a booking during new time off can be reassigned to a free colleague", async () => {
  const memberships = [
    buildMembership(),
    buildMembership({ id: "membership-2", userId: "user-2", displayName: "Ben Shah" }),
  ];
  const { workspace } = await renderApp("/time-off/new?date=2027-05-11", {
    records: { ...records, memberships },
  });
  await pressControl("Save");

  await pressControl("Reassign Biscuit");
  await pressControl(/^Ben Shah/);

  expect(workspace.cache.getRecord("appointments", "appointment-2").staffUserId).toBe("user-2");
});
