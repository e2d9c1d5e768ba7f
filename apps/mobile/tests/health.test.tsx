import { buildReport } from "@faunaday/shared/testing/clinicalRecords";
import {
  buildHealthRecord,
  buildMedicine,
  buildWeightEntry,
} from "@faunaday/shared/testing/healthRecords";
import { buildAnimal, buildAppointment, buildClient } from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";

const records = { clients: [buildClient()], animals: [buildAnimal()] };

test("a medicine requires a last day unless it is ongoing", async () => {
  await renderApp("/medicines/new?visitReportId=report-1&name=Wormer", {
    records: { ...records, visitReports: [buildReport()] },
  });

  await pressControl("Save");

  expect(await screen.findByText("Choose the last day, or turn on Ongoing.")).toBeVisible();
});

test("a signed vaccine opens read-only", async () => {
  const healthRecords = [
    buildHealthRecord({ visitReportId: "report-1", signedAt: "2027-05-03T12:52:00Z" }),
  ];

  await renderApp("/health-records/health-record-1/edit", {
    records: { ...records, healthRecords },
  });

  expect(await screen.findByText("Part of a signed report")).toBeVisible();
});

test("the animal's record lists its current medicines", async () => {
  await renderApp("/animals/animal-1", {
    records: { ...records, medicines: [buildMedicine({ endsOn: null })] },
  });

  expect(await screen.findByText("Once a day with food")).toBeVisible();
  expect(screen.getByText("Qty 32 ml · Ongoing")).toBeVisible();
});

test("Health due shows an animal's booking instead of Book", async () => {
  await renderApp("/health-records/due", {
    records: {
      ...records,
      healthRecords: [buildHealthRecord()],
      appointments: [
        buildAppointment({ start: "2027-05-20T08:00:00Z", end: "2027-05-20T09:00:00Z" }),
      ],
    },
  });

  expect(await screen.findByText("Booked 20 May")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Book Biscuit for Rabies" })).toBeNull();
});

test("a probably mistyped weight is not saved without confirmation", async () => {
  const { listQueuedRequests } = await renderApp("/weight-entries/new?animalId=animal-1", {
    records: { ...records, weightEntries: [buildWeightEntry({ weightKg: 9 })] },
  });
  await fillField("Weight (kg)", "94");
  await pressControl("Save");

  await pressControl("Change it");

  expect(listQueuedRequests()).toEqual([]);
});
