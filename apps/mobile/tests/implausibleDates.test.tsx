import { buildBox } from "@faunaday/shared/testing/boardingRecords";
import { buildReport } from "@faunaday/shared/testing/clinicalRecords";
import { buildAnimal, buildAppointment, buildClient } from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { pressControl, renderApp } from "./support/renderApp";

const records = {
  boxes: [buildBox()],
  clients: [buildClient()],
  animals: [buildAnimal()],
  appointments: [buildAppointment({ start: "2027-05-05T08:00:00Z", end: "2027-05-05T09:00:00Z" })],
  visitReports: [buildReport({ appointmentId: "appointment-1", reason: "Coughing" })],
};

test("marking tomorrow's appointment done requires confirmation", async () => {
  const { listQueuedRequests } = await renderApp("/calendar/appointments/appointment-1", {
    records,
  });

  await pressControl("Mark done");

  expect(screen.getByText("This visit is on 5 May")).toBeOnTheScreen();
  expect(listQueuedRequests()).toEqual([]);
});

test("signing the report of tomorrow's visit requires confirmation", async () => {
  await renderApp("/visit-reports/report-1/edit", { records });

  await pressControl("Sign report");

  expect(screen.getByText("This visit is on 5 May")).toBeOnTheScreen();
});

test("a stay that starts yesterday shows a warning", async () => {
  await renderApp("/stays/new?date=2027-05-03", { records });

  expect(await screen.findByText("This stay starts in the past")).toBeVisible();
});

test("an appointment in the past shows a warning", async () => {
  await renderApp("/calendar/appointments/appointment-1/edit?date=2027-05-03&clockTime=10:00", {
    records,
  });

  expect(await screen.findByText("This time is in the past")).toBeVisible();
});
