import { screen } from "expo-router/testing-library";

import { renderApp } from "./support/renderApp";

test("Support reports that it requires a connection while offline", async () => {
  await renderApp("/settings");

  expect(await screen.findByText("This needs a connection.")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Support/ })).toBeNull();
});
