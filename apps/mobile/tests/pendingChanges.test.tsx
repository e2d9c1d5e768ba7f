import { act, screen } from "expo-router/testing-library";

import { pressControl, renderApp } from "./support/renderApp";

test("an unreadable queue entry is reported instead of a synced state", async () => {
  const { workspace } = await renderApp("/");
  act(() => workspace.queue.state.setState({ unreadableCount: 1 }));

  await pressControl("Sync: Needs attention");

  expect(screen.getByText("1 change on this device can’t be read")).toBeOnTheScreen();
  expect(screen.queryByText("Everything is synced")).toBeNull();
});
