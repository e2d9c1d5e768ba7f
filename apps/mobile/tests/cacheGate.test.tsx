import { buildClient } from "@faunaday/shared/testing/records";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { renderApp } from "./support/renderApp";

let feedState;

beforeEach(async () => {
  const { workspace } = await renderApp("/", { records: { clients: [buildClient()] } });
  feedState = workspace.feed.state;
  await act(async () => feedState.setState({ isCacheLoaded: false }));
});

test("Home shows while the cache is loading", () => {
  expect(screen.getByText("Team today")).toBeVisible();
});

test.each(["/clients", "/clients/unloaded-client"])(
  "%s shows a skeleton while the cache is loading",
  async (path) => {
    await act(async () => router.navigate(path));

    expect(screen.getByRole("progressbar")).toBeVisible();
  },
);

test("a waiting screen appears once the cache has loaded", async () => {
  await act(async () => router.navigate("/clients"));

  await act(async () => feedState.setState({ isCacheLoaded: true }));

  expect(screen.getByText("Hannah Clarke")).toBeOnTheScreen();
});
