import { buildPlan, buildSession } from "@faunaday/shared/testing/clinicalRecords";
import { buildHealthRecord, buildWeightEntry } from "@faunaday/shared/testing/healthRecords";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
} from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { pickDateTime } from "./support/pickDateTime";
import { fillField, pressControl, renderApp } from "./support/renderApp";

const renderAnimal = (path, records = {}) =>
  renderApp(`/animals/animal-1${path}`, {
    records: { clients: [buildClient()], animals: [buildAnimal()], ...records },
  });

test("a birth date picked twice on a device in America/Los_Angeles does not shift", async () => {
  const { listQueuedRequests } = await renderAnimal("");
  await pressControl("Edit animal");
  await pickDateTime("Birth date", new Date("2021-03-01T12:00:00Z"));
  await pressControl("Save");

  await pressControl("Edit animal");
  await pickDateTime("Birth date");
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([{ body: { birthDate: "2021-03-01" } }]);
});

test("a birth date in the future is rejected beside its field", async () => {
  await renderAnimal("/edit");
  await pickDateTime("Birth date", new Date("2031-03-01T12:00:00Z"));

  await pressControl("Save");

  expect(screen.getByText("Choose today or an earlier date.")).toBeVisible();
});

test("a weight typed in the animal's editor creates a weight entry", async () => {
  const { listQueuedRequests } = await renderAnimal("/edit");
  await fillField("Weight (kg)", "4.5");

  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { path: "/animals/animal-1", body: { weightKg: 4.5 } },
    { path: "/weight-entries", body: { weightKg: 4.5, measuredOn: "2027-05-04" } },
  ]);
});

test("the weight chart's accessibility label states its trend", async () => {
  await renderAnimal("", {
    weightEntries: [
      buildWeightEntry(),
      buildWeightEntry({ id: "weight-entry-2", measuredOn: "2027-05-01", weightKg: 9.4 }),
    ],
  });

  expect(await screen.findByLabelText("Weight chart. Biscuit: from 9 kg to 9.4 kg.")).toBeVisible();
});

test("renewing an overdue vaccination repeats its name and interval", async () => {
  const { listQueuedRequests } = await renderAnimal("", { healthRecords: [buildHealthRecord()] });

  await pressControl("Renew Rabies");
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { body: { name: "Rabies", givenOn: "2027-05-04", nextDueOn: "2028-05-04" } },
  ]);
});

test("marking an animal deceased cancels its future appointments", async () => {
  const { workspace } = await renderAnimal("/deceased", { appointments: [buildAppointment()] });

  await pressControl("Mark as deceased");

  expect(workspace.cache.getRecord("appointments", "appointment-1").status).toBe("cancelled");
});

test("a deceased animal cannot be booked from its record", async () => {
  await renderAnimal("", { animals: [buildAnimal({ deceasedOn: "2027-04-02" })] });

  expect(await screen.findByText("Died on 2 Apr 2027")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Book" })).toBeNull();
});

test("a deceased animal's record prompts for no vaccination or weight", async () => {
  await renderAnimal("", { animals: [buildAnimal({ deceasedOn: "2027-04-02" })] });

  expect(await screen.findByText("Add a photo, video or PDF")).toBeVisible();
  expect(screen.queryByText(/^(Add vaccin|Add weight|Record weight)/)).toBeNull();
});

test("an empty section does not repeat a shortcut", async () => {
  await renderAnimal("", { animals: [buildAnimal()] });

  expect(await screen.findByText("Add weight")).toBeVisible();
  expect(screen.queryByText(/^(Add a photo|Add vaccination|Record weight)/)).toBeNull();
});

test("an operator can read a deleted animal but neither edit nor restore it", async () => {
  await renderAnimal("", {
    animals: [buildAnimal({ deletedAt: "2027-04-02T08:00:00Z" })],
    memberships: [buildMembership({ role: "operator" })],
  });

  expect(await screen.findByText("Deleted on 2 Apr 2027")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^(Edit|Restore|Add|Record)/ })).toBeNull();
});

test("sharing the record offline reports that it requires a connection", async () => {
  const { services } = await renderAnimal("");
  await pressControl("More actions");
  await pressControl("Send a document");

  await pressControl(/^Share PDF/);

  expect(screen.getByRole("button", { name: "OK" })).toBeVisible();
  expect(services.shareDownload).not.toHaveBeenCalled();
});

test("a session and its appointment are one row of the history", async () => {
  await renderAnimal("/history", {
    appointments: [buildAppointment({ status: "done" })],
    treatmentPlans: [buildPlan()],
    sessions: [buildSession({ appointmentId: "appointment-1", done: true })],
  });

  const titles = await screen.findAllByText(/Bath|Session/);

  expect(titles.map(({ props }) => props.children)).toEqual([
    expect.stringMatching(/^Bath · Session 1/),
  ]);
});
