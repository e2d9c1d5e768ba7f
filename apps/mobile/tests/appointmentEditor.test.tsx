import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildTreatmentType,
} from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { pickDateTime } from "./support/pickDateTime";
import { fillField, pressControl, receiveRecords, renderApp } from "./support/renderApp";

const records = {
  clients: [buildClient()],
  animals: [buildAnimal()],
  appointments: [buildAppointment()],
};

describe("when a colleague moves the open appointment from 10:00 to 14:00", () => {
  async function renderMovedAppointment() {
    const laterAppointment = buildAppointment({
      id: "appointment-2",
      start: "2027-05-04T13:00:00Z",
      end: "2027-05-04T14:00:00Z",
    });
    const app = await renderApp("/calendar/appointments/appointment-1/edit", {
      records: {
        ...records,
        appointments: [buildAppointment(), laterAppointment],
        treatmentTypes: [
          buildTreatmentType(),
          buildTreatmentType({ id: "treatment-2", name: "Cut" }),
        ],
      },
    });
    const movedAppointment = buildAppointment({
      syncVersion: 2,
      start: "2027-05-04T12:00:00Z",
      end: "2027-05-04T13:00:00Z",
    });
    await screen.findByText("10:00–11:00");
    receiveRecords(app.workspace, { appointments: [movedAppointment] });
    return app;
  }

  test("the form reports the change and shows the new time", async () => {
    await renderMovedAppointment();

    expect(screen.getByText("This was just changed on another device")).toBeVisible();
    expect(screen.getByText("14:00–15:00")).toBeVisible();
  });

  test("an added treatment is checked for overlaps at the new time", async () => {
    await renderMovedAppointment();

    await pressControl("Cut", "checkbox");

    expect(screen.getByText("Biscuit, 15:00–16:00")).toBeVisible();
  });

  test("saving a note keeps the new time", async () => {
    const { workspace } = await renderMovedAppointment();

    await fillField("Notes", "Short on the ears");
    await pressControl("Save");

    expect(workspace.cache.getRecord("appointments", "appointment-1")).toMatchObject({
      start: "2027-05-04T12:00:00Z",
      notes: "Short on the ears",
    });
  });

  test("the user can move it back", async () => {
    const { listQueuedRequests } = await renderMovedAppointment();

    await pickDateTime("Start time", new Date("2001-01-01T10:00:00Z"));
    await pressControl("Save");

    expect(listQueuedRequests()).toMatchObject([{ body: { start: "2027-05-04T08:00:00Z" } }]);
  });
});

test("a missing client address defaults to that of the latest home visit", async () => {
  await renderApp("/calendar/appointments/new?animalId=animal-1", {
    records: {
      ...records,
      appointments: [buildAppointment({ place: "home", address: "Oak Farm" })],
    },
  });

  await pressControl("Home visit", "radio");

  expect(screen.getByLabelText("Address")).toHaveDisplayValue("Oak Farm");
});

test("a client's repeated no-shows are shown when booking", async () => {
  const appointments = ["appointment-1", "appointment-2"].map((id) =>
    buildAppointment({ id, status: "noshow" }),
  );

  await renderApp("/calendar/appointments/new?animalId=animal-1", {
    records: { ...records, appointments },
  });

  expect(
    await screen.findByText("Hannah has missed 2 appointments in the last year"),
  ).toBeVisible();
});

test("booking again omits a deactivated treatment", async () => {
  await renderApp("/calendar/appointments/new?copyOfId=appointment-1&date=2027-05-18", {
    records: { ...records, treatmentTypes: [buildTreatmentType({ active: false })] },
  });

  expect(await screen.findByText("Treatments")).toBeVisible();
  expect(screen.queryByText("Bath")).toBeNull();
});

test("the form shows a colleague's change of animal, and does not send the earlier one", async () => {
  const { workspace, listQueuedRequests } = await renderApp(
    "/calendar/appointments/appointment-1/edit",
    {
      records: {
        ...records,
        animals: [buildAnimal(), buildAnimal({ id: "animal-2", name: "Olive" })],
      },
    },
  );
  await fillField("Notes", "Short on the ears");
  const appointments = [buildAppointment({ syncVersion: 2, animalId: "animal-2" })];

  receiveRecords(workspace, { appointments });
  await screen.findByText("Olive");
  await pressControl("Save");

  expect(listQueuedRequests()[0].body).not.toHaveProperty("animalId");
});
