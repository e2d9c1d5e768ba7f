import { buildReport, buildSignedReport } from "@faunaday/shared/testing/clinicalRecords";
import { buildHealthRecord } from "@faunaday/shared/testing/healthRecords";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
  buildOrganisation,
  buildTreatmentType,
} from "@faunaday/shared/testing/records";
import { act, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { fillField, pressControl, receiveRecords, renderApp } from "./support/renderApp";

const records = {
  clients: [buildClient({ phone: "07700 900142" })],
  animals: [buildAnimal()],
  appointments: [buildAppointment({ place: "home", address: "Oak Farm" })],
};
const recordsWithDraft = { ...records, visitReports: [buildReport()] };

test("the edit route of a signed report is read-only and offers a follow-up", async () => {
  await renderApp("/visit-reports/report-1/edit", {
    records: { ...records, visitReports: [buildSignedReport()] },
  });

  expect(await screen.findByText("3 May, 14:52. This report can’t be changed.")).toBeVisible();
  expect(screen.queryByLabelText("Findings")).toBeNull();
  expect(screen.getByRole("button", { name: "Add follow-up" })).toBeVisible();
});

test("closing an unmodified new report queues nothing", async () => {
  const { listQueuedRequests } = await renderApp("/", { records });
  await pressControl("Write report for Biscuit");

  await pressControl("Back");

  expect(listQueuedRequests()).toEqual([]);
});

test("a draft that was closed without saving is listed on Home", async () => {
  await renderApp("/", { records });
  await pressControl("Write report for Biscuit");
  await fillField("Reason", "Coughing");

  await pressControl("Back");

  expect(await screen.findByText("Today · Coughing")).toBeVisible();
});

test("backgrounding the app queues the typed text", async () => {
  const addListener = jest.spyOn(AppState, "addEventListener").mockClear();
  const { listQueuedRequests } = await renderApp("/visit-reports/report-1/edit", {
    records: recordsWithDraft,
  });
  await fillField("Findings", "Warm hoof");

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener("background")));

  expect(listQueuedRequests()).toMatchObject([{ body: { findings: "Warm hoof" } }]);
});

test("an empty report cannot be signed", async () => {
  await renderApp("/visit-reports/new?animalId=animal-1", { records });

  await pressControl("Sign report");

  expect(await screen.findByText("There’s nothing to sign yet")).toBeOnTheScreen();
});

test("typed text stays on screen when a colleague's signature syncs", async () => {
  const { workspace } = await renderApp("/visit-reports/report-1/edit", {
    records: recordsWithDraft,
  });
  await fillField("Therapy", "Insulin at 18:00");

  receiveRecords(workspace, { visitReports: [buildSignedReport()] });

  expect(screen.getByLabelText("Therapy")).toHaveDisplayValue("Insulin at 18:00");
  expect(screen.getByRole("button", { name: "Save as follow-up" })).toBeVisible();
});

async function typeOnFullDisk() {
  const { workspace } = await renderApp("/visit-reports/report-1/edit", {
    records: recordsWithDraft,
  });
  jest.spyOn(workspace.drafts, "setValue").mockRejectedValue(new Error("ENOSPC"));
  await fillField("Findings", "Warm hoof");
}

test("a full disk is shown while typing", async () => {
  await typeOnFullDisk();

  expect(screen.getByText(/Free up some storage space/)).toBeVisible();
});

test("closing the editor on a full disk requires confirmation", async () => {
  await typeOnFullDisk();

  await pressControl("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a member without a clinical permission cannot open the editor", async () => {
  await renderApp("/visit-reports/new", {
    records: { ...records, memberships: [buildMembership({ role: "operator" })] },
  });

  expect(await screen.findByText("You don’t have access")).toBeVisible();
});

test("a physiotherapist's report has an assessment", async () => {
  const organisations = [buildOrganisation({ modules: ["calendar", "physio"] })];

  await renderApp("/visit-reports/report-1/edit", {
    records: { ...recordsWithDraft, organisations },
  });

  expect(await screen.findByLabelText("Assessment")).toBeVisible();
});

test("choosing a vaccine in a report fills the last batch", async () => {
  const healthRecords = [buildHealthRecord({ visitReportId: "report-0", batchNumber: "A4471" })];
  const { listQueuedRequests } = await renderApp("/visit-reports/report-1/edit", {
    records: { ...recordsWithDraft, healthRecords },
  });
  await pressControl("Add vaccine");

  await pressControl("Rabies");
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { body: { visitReportId: "report-1", batchNumber: "A4471" } },
  ]);
});

test("a home visit defaults to the address at which the animal is kept", async () => {
  const animals = [buildAnimal({ keptAtAddress: "Stour Livery" })];

  await renderApp("/calendar/appointments/new?copyOfId=appointment-1", {
    records: { ...records, animals },
  });

  expect(await screen.findByLabelText("Address")).toHaveDisplayValue("Stour Livery");
});

test("a recheck keeps the visit's address but not its treatments", async () => {
  const visitReports = [buildSignedReport({ appointmentId: "appointment-1" })];
  const treatmentTypes = [buildTreatmentType({ name: "Vaccination" })];
  await renderApp("/visit-reports/report-1", {
    records: { ...records, visitReports, treatmentTypes },
  });
  await pressControl("Book recheck");

  await pressControl(/^In 7 days/);

  expect(await screen.findByLabelText("Address")).toHaveDisplayValue("Oak Farm");
  expect(screen.getByRole("checkbox", { name: "Vaccination" })).not.toBeChecked();
});
