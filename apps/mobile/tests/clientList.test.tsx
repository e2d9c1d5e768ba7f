import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
} from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { pressControl, renderApp } from "./support/renderApp";

test("the empty list offers a manager the import", async () => {
  await renderApp("/clients", { records: { memberships: [buildMembership({ role: "manager" })] } });

  expect(await screen.findByRole("button", { name: "Import clients" })).toBeVisible();
});

test("the empty list does not offer an operator the import", async () => {
  await renderApp("/clients", {
    records: { memberships: [buildMembership({ role: "operator" })] },
  });

  expect(await screen.findByText("No clients yet")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Import clients" })).toBeNull();
});

test("the Animals list omits external ancestors", async () => {
  const ancestor = buildAnimal({ id: "animal-2", name: "Rex", clientId: null, isExternal: true });
  await renderApp("/clients", {
    records: { clients: [buildClient()], animals: [buildAnimal(), ancestor] },
  });

  await pressControl("Animals", "radio");

  expect(screen.getByText("Hannah Clarke · Dog")).toBeOnTheScreen();
  expect(screen.queryByText("Rex")).toBeNull();
});

test.each([
  ["Call", "tel:+447700900123"],
  ["Text", "sms:+447700900123"],
  ["Email", "mailto:hannah@example.org"],
])("%s on a client opens %s", async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const client = buildClient({ phone: "+44 (0)7700 900123", email: "hannah@example.org" });
  await renderApp("/clients/client-1", { records: { clients: [client] } });

  await pressControl(label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test("To rebook offers a text to a client who is overdue", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const lastVisit = { start: "2027-02-02T08:00:00Z", end: "2027-02-02T09:00:00Z", status: "done" };
  await renderApp("/clients", {
    records: {
      clients: [buildClient({ phone: "07700 900123" })],
      animals: [buildAnimal()],
      appointments: [buildAppointment(lastVisit)],
    },
  });
  await pressControl("To rebook", "radio");

  await pressControl("Text Hannah Clarke");

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining("Biscuit%20is%20due"));
});
