import {
  buildAppointment,
  buildClient,
  buildLocation,
  buildMembership,
  buildOrganisation,
} from "@faunaday/shared/testing/records";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";

const MENU_TITLES = ["Treatments", "Hours", "Register", "Modules", "Staff", "Export"];
const TWO_LOCATIONS = [buildLocation(), buildLocation({ id: "location-2", name: "Mill Lane" })];

async function deleteOpenRecord() {
  await pressControl("Delete");
  await act(async () => void fireEvent.press(screen.getByText("Delete")));
}

test.each([
  { role: "owner", permissions: [], expectedTitles: MENU_TITLES },
  {
    role: "manager",
    permissions: ["calendar", "boarding"],
    expectedTitles: ["Treatments", "Hours", "Modules"],
  },
  { role: "operator", permissions: ["calendar", "boarding"], expectedTitles: [] },
])("the menu is filtered for role=$role", async ({ role, permissions, expectedTitles }) => {
  await renderApp("/settings", {
    records: { memberships: [buildMembership({ role, permissions })] },
  });
  await screen.findByRole("button", { name: "Sign out" });

  const titles = MENU_TITLES.filter((name) => screen.queryByRole("button", { name }));

  expect(titles).toEqual(expectedTitles);
});

test.each([
  { deletedAt: null, expectedCount: 0 },
  { deletedAt: "2027-05-03T09:00:00Z", expectedCount: 1 },
])(
  "the menu lists Recently deleted $expectedCount times when deletedAt=$deletedAt",
  async ({ deletedAt, expectedCount }) => {
    await renderApp("/settings", { records: { clients: [buildClient({ deletedAt })] } });
    await screen.findByText("Sign out");

    expect(screen.queryAllByText("Recently deleted")).toHaveLength(expectedCount);
  },
);

test.each(["business", "hours", "locations", "modules", "treatments/new"])(
  "a link does not open /settings/%s for an operator",
  async (path) => {
    await renderApp(`/settings/${path}`, {
      records: { memberships: [buildMembership({ role: "operator" })] },
    });

    expect(await screen.findByText("You don’t have access")).toBeVisible();
  },
);

test("the theme switches without a connection", async () => {
  const setSystemTheme = jest.fn();
  await renderApp("/settings", { serviceOverrides: { setSystemTheme } });

  await pressControl("Dark", "radio");

  expect(setSystemTheme).toHaveBeenLastCalledWith("dark");
});

test("an added business type enables its module offline", async () => {
  const { workspace } = await renderApp("/settings/business", {
    records: { organisations: [buildOrganisation({ modules: ["calendar", "grooming"] })] },
  });

  await pressControl("Breeder", "checkbox");
  await pressControl("Save");

  expect(workspace.cache.getRecord("organisations", "org-1").modules).toContain("breeding");
});

describe("a treatment that is in use", () => {
  const renderEditor = () =>
    renderApp("/settings/treatments/treatment-1/edit", {
      records: { appointments: [buildAppointment()] },
    });

  test("cannot be deleted", async () => {
    await renderEditor();

    expect(await screen.findByText(/^Appointments use this treatment/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  });

  test("can be deactivated", async () => {
    const { listQueuedRequests } = await renderEditor();

    await pressControl("Active", "switch");
    await pressControl("Save");

    expect(listQueuedRequests()).toMatchObject([{ method: "PATCH", body: { active: false } }]);
  });
});

test("deleting an edited treatment closes the form without a second confirmation", async () => {
  await renderApp("/settings/treatments");
  await pressControl("Bath");
  await fillField("Name", "Long bath");

  await deleteOpenRecord();

  expect(await screen.findByText("No treatments yet")).toBeVisible();
});

test("a location with a future appointment cannot be deleted", async () => {
  await renderApp("/settings/locations/location-1/edit", {
    records: { locations: TWO_LOCATIONS, appointments: [buildAppointment()] },
  });

  expect(await screen.findByText(/To delete this location/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
});

test("an unused location is deleted through the queue", async () => {
  const { listQueuedRequests } = await renderApp("/settings/locations/location-1/edit", {
    records: { locations: TWO_LOCATIONS },
  });

  await deleteOpenRecord();

  expect(listQueuedRequests()).toEqual([{ method: "DELETE", path: "/locations/location-1" }]);
});

test("removing a day's only opening range closes the day", async () => {
  await renderApp("/settings/hours");
  await pressControl("Monday");
  await pressControl("Open on Monday", "switch");

  await pressControl(/^Remove opening hours/);

  expect(screen.getByRole("switch", { name: "Open on Monday" })).not.toBeChecked();
});

test("bookable hours outside the opening hours are not saved", async () => {
  const { listQueuedRequests } = await renderApp("/settings/hours");
  await pressControl("Monday");
  await pressControl("Open on Monday", "switch");
  await pressControl("Add a break to the opening hours");
  await pressControl("Remove opening hours 14:00–18:00");

  await pressControl("Save");

  expect(screen.getByText("Bookable hours must be inside the opening hours.")).toBeVisible();
  expect(listQueuedRequests()).toEqual([]);
});
