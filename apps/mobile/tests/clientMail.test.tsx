import { buildClient, buildMembership } from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";

test.each([
  [false, 1],
  [true, 0],
])(
  "with isEmailConfirmed=%s, Reminders shows %d requests to confirm",
  async (isEmailConfirmed, expectedCount) => {
    await renderApp("/settings/reminders", {
      records: { memberships: [buildMembership({ isEmailConfirmed })] },
    });

    expect(screen.queryAllByText("Confirm your email address")).toHaveLength(expectedCount);
  },
);

test("changing a rejected address removes its notice, also offline", async () => {
  const email = "hannah@exmaple.com";
  await renderApp("/clients/client-1", {
    records: { clients: [buildClient({ email, rejectedEmail: email })] },
  });

  await pressControl("Change the address");
  await fillField("Email", "hannah@example.com");
  await pressControl(/^Save/);

  expect(screen).toHavePathname("/clients/client-1");
  expect(screen.queryByText("Our last email didn’t arrive")).toBeNull();
});
