import { buildMembership } from "@faunaday/shared/testing/records";
import { range } from "es-toolkit";
import { screen } from "expo-router/testing-library";

import { pressControl, renderApp } from "./support/renderApp";

const colleagues = range(2, 13).map((index) =>
  buildMembership({
    id: `membership-${index}`,
    userId: `user-${index}`,
    displayName: `Colleague${index}`,
  }),
);
const records = { memberships: [buildMembership(), ...colleagues] };

test("Home shows the first eight people of the team", async () => {
  await renderApp("/", { records });

  expect(await screen.findAllByText(/^(Maya|Colleague\d+)$/)).toHaveLength(8);
});

test("See all shows the rest of the team's day", async () => {
  await renderApp("/", { records });

  await pressControl("See all 12");

  expect(screen.getByText("Colleague12")).toBeVisible();
});

test("the editor shows the selected staff member even if they are not among the first eight", async () => {
  await renderApp("/calendar/appointments/new?staffUserId=user-12", { records });

  expect(screen.getByRole("radio", { name: "Colleague12" })).toBeChecked();
});

test("See all offers everyone in the editor", async () => {
  await renderApp("/calendar/appointments/new", { records });

  await pressControl(/See all 12$/);

  expect(screen.getAllByRole("radio", { name: /^Colleague/ })).toHaveLength(11);
});
