import { buildBox } from "@faunaday/shared/testing/boardingRecords";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildLocation,
} from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { NOW, pressControl, renderApp } from "./support/renderApp";

/** The active location is in Rome. The appointment is in London, 08:00–09:00 there, and in progress. */
const records = {
  locations: [
    buildLocation(),
    buildLocation({
      id: "location-2",
      name: "Mill Lane",
      timezone: "Europe/London",
      createdAt: "2027-02-01T00:00:00Z",
    }),
  ],
  boxes: [buildBox(), buildBox({ id: "box-2", locationId: "location-2" })],
  clients: [buildClient()],
  animals: [buildAnimal({ createdAt: NOW })],
  appointments: [
    buildAppointment({ locationId: "location-2", start: NOW, end: "2027-05-04T08:00:00Z" }),
  ],
};

test("booking again keeps the appointment's own location and local time", async () => {
  const { listQueuedRequests } = await renderApp("/calendar/appointments/appointment-1", {
    records,
  });

  await pressControl("Book again");
  await pressControl(/In 2 weeks/);
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { body: { locationId: "location-2", start: "2027-05-18T07:00:00Z" } },
  ]);
});

test("a conflict at another location names that location", async () => {
  await renderApp("/calendar/appointments/new?animalId=animal-1&date=2027-05-04&clockTime=09:00", {
    records,
  });

  await pressControl("Bath", "checkbox");

  expect(screen.getByText("Biscuit, 9:00–10:00 · Mill Lane")).toBeVisible();
});

test("Home does not show a person as free while they are booked at another location", async () => {
  await renderApp("/", { records });

  expect(await screen.findByText("Free at 10:00")).toBeVisible();
});

describe.each(["Book", "New stay"])("the draft of %j", (shortcutLabel) => {
  async function restartWithDraft() {
    const { services } = await renderApp("/", { records });
    await pressControl(shortcutLabel);
    await pressControl(/Biscuit/);
    screen.unmount();
    await renderApp("/", { records, serviceOverrides: services });
  }

  test("is restored at its own location", async () => {
    await restartWithDraft();

    await pressControl(shortcutLabel);

    expect(await screen.findByRole("button", { name: "Start again" })).toBeVisible();
  });

  test("is not restored at another location", async () => {
    await restartWithDraft();
    await pressControl(/Suds & Snips/);
    await pressControl(/Mill Lane/);

    await pressControl(shortcutLabel);

    expect(await screen.findByText("New client or animal")).toBeVisible();
  });
});
