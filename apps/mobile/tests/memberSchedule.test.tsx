import { screen } from "expo-router/testing-library";

import { pressControl, renderApp } from "./support/renderApp";

const SCHEDULE_URL = "/settings/staff/schedule/membership-1";

test("working hours are saved offline", async () => {
  const { listQueuedRequests } = await renderApp(SCHEDULE_URL);

  await pressControl("Has their own working hours", "switch");
  await pressControl("Tuesday", "switch");
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { body: { workingHours: [{ weekday: 1, from: "09:00", to: "18:00" }] } },
  ]);
});

test("working hours without a working day are rejected", async () => {
  await renderApp(SCHEDULE_URL);

  await pressControl("Has their own working hours", "switch");
  await pressControl("Save");

  expect(screen.getByText("Choose at least one working day.")).toBeVisible();
});
