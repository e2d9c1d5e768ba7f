import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
} from "@faunaday/shared/testing/records";
import { fireEvent, screen } from "expo-router/testing-library";

import { pickDateTime } from "./support/pickDateTime";
import { pressControl, renderApp } from "./support/renderApp";

const records = {
  clients: [buildClient()],
  animals: [buildAnimal({ alertText: "Bites" })],
  appointments: [buildAppointment()],
};

test("an empty Home offers to add an appointment", async () => {
  await renderApp("/");

  expect(await screen.findByText("Nothing scheduled today")).toBeVisible();
  expect(screen.getByRole("button", { name: "Add appointment" })).toBeVisible();
});

test("a calendar block's accessibility label states its time, treatments and alert", async () => {
  await renderApp("/calendar", { records });

  expect(
    await screen.findByRole("button", { name: "Biscuit, 10:00–11:00, Bath, Bites" }),
  ).toBeVisible();
});

test("a screen reader's action moves the calendar to the next week", async () => {
  await renderApp("/calendar?date=2027-05-04");

  await fireEvent(await screen.findByRole("radio", { name: /4 May/ }), "accessibilityAction", {
    nativeEvent: { actionName: "nextWeek" },
  });

  expect(await screen.findByRole("radio", { name: /11 May/ })).toBeChecked();
});

test("the system's picker sets the start in the location's time zone", async () => {
  const { listQueuedRequests } = await renderApp("/calendar/appointments/appointment-1/edit", {
    records,
  });

  await pickDateTime("Start time", new Date("2001-01-01T14:30:00Z"));
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { method: "PATCH", body: { start: "2027-05-04T12:30:00Z" } },
  ]);
});

test("an operator cannot save an overlap", async () => {
  await renderApp("/calendar/appointments/new?animalId=animal-1&date=2027-05-04&clockTime=10:30", {
    records: { ...records, memberships: [buildMembership({ role: "operator" })] },
  });

  await pressControl("Bath", "checkbox");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("marking an appointment done works offline", async () => {
  await renderApp("/calendar/appointments/appointment-1", { records });

  await pressControl("Mark done");

  expect(screen.getByRole("button", { name: "Reopen" })).toBeVisible();
  expect(screen.getByLabelText("Not synced yet")).toBeVisible();
});

test.each([
  { fields: {}, expectedLabels: ["Reminder", "Ready for pick-up", "Write a text"] },
  { fields: { status: "done" }, expectedLabels: ["Ready for pick-up", "Write a text"] },
  { fields: { status: "cancelled" }, expectedLabels: ["Write a text"] },
  { fields: { place: "home" }, expectedLabels: ["Reminder", "On my way", "Write a text"] },
  {
    fields: { start: "2027-05-05T08:00:00Z", end: "2027-05-05T09:00:00Z" },
    expectedLabels: ["Reminder", "Write a text"],
  },
])(
  "an appointment with $fields offers only the texts that apply",
  async ({ fields, expectedLabels }) => {
    await renderApp("/calendar/appointments/appointment-1", {
      records: {
        ...records,
        clients: [buildClient({ phone: "07700 900142" })],
        appointments: [buildAppointment(fields)],
      },
    });

    await pressControl("Text Hannah");

    const labels = screen.getAllByText(/^(Reminder|Ready for|On my way|Write a text)/);
    expect(labels.map(({ props }) => props.children)).toEqual(expectedLabels);
  },
);
