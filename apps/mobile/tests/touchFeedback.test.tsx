import { buildBox, buildStay } from "@faunaday/shared/testing/boardingRecords";
import { buildAnimal, buildClient } from "@faunaday/shared/testing/records";
import { act, fireEvent, render, renderHook, screen } from "expo-router/testing-library";
import { Dimensions, RefreshControl, ScrollView } from "react-native";

import { StatusChangeHighlight } from "@/components/ui/StatusChangeHighlight";
import { useDragHaptics } from "@/features/calendar/day/useDragHaptics";
import { RuntimeContext } from "@/stores/runtime";

import { pressControl, renderApp } from "./support/renderApp";

const records = {
  clients: [buildClient()],
  animals: [buildAnimal()],
};

test.each(["/", "/boxes", "/clients"])("pulling the list at %s starts a sync", async (url) => {
  const { workspace } = await renderApp(url, { records });
  const syncRecords = jest.spyOn(workspace, "syncRecords");

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(syncRecords).toHaveBeenCalled();
});

test("pressing the active tab scrolls its list to the top", async () => {
  await renderApp("/clients", { records });

  await pressControl("Clients", "tab");
  act(() => jest.advanceTimersByTime(100));

  expect(ScrollView.prototype.scrollTo.mock.lastCall).toMatchObject([{ y: 0, animated: true }]);
});

describe("with a side rail", () => {
  const phoneWindow = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 800 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  test("pressing the active item scrolls its list to the top", async () => {
    await renderApp("/clients", { records });
    await screen.findByText("Faunaday");
    ScrollView.prototype.scrollTo.mockClear();

    await pressControl("Clients", "tab");
    act(() => jest.advanceTimersByTime(100));

    expect(ScrollView.prototype.scrollTo.mock.lastCall).toMatchObject([{ y: 0, animated: true }]);
  });
});

test("quick tab presses leave only the selected tab's native screen active", async () => {
  await renderApp("/settings");
  const pressTab = (name) => fireEvent.press(screen.getByRole("tab", { name }));
  const countActiveScreens = () =>
    screen.root.findAll(({ type, props }) => type === "RNSScreen" && props.activityState === 2)
      .length;
  pressTab("Clients");
  act(() => jest.advanceTimersByTime(100));
  const expectedCount = countActiveScreens();

  pressTab("Settings");
  pressTab("Clients");

  expect(countActiveScreens()).toBe(expectedCount);
});

test("an invalid form plays the error haptic", async () => {
  const { services } = await renderApp("/clients/new");

  await pressControl("Save");

  expect(services.playHaptic.mock.calls).toEqual([["error"]]);
});

test("a drag plays one haptic at its start and one for each new slot", () => {
  const runtime = { services: { playHaptic: jest.fn() } };
  const { rerender } = renderHook(useDragHaptics, {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });

  for (const slotKey of ["0:0", "0:0", "0:15", undefined]) rerender(slotKey);

  expect(runtime.services.playHaptic.mock.calls).toEqual([["dragStart"], ["selection"]]);
});

test("a status change highlights its row", async () => {
  await renderApp("/", { records: { ...records, boxes: [buildBox()], stays: [buildStay()] } });

  await pressControl("Check in Biscuit");

  expect(screen.getAllByTestId("status-highlight")).toHaveLength(1);
});

test("a row that is recycled for another record is not highlighted", () => {
  render(<StatusChangeHighlight record={{ id: "stay-1", status: "reserved" }} />);

  screen.rerender(<StatusChangeHighlight record={{ id: "stay-2", status: "in" }} />);

  expect(screen.queryByTestId("status-highlight")).toBeNull();
});
