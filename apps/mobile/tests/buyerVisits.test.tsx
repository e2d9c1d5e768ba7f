import { buildLitter, buildOwnAnimal, buildPuppy } from "@faunaday/shared/testing/breeding";
import { buildClient } from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";

const records = {
  clients: [buildClient({ phone: "07700 900142" })],
  animals: [
    buildOwnAnimal("Willow", { sex: "f" }),
    buildPuppy("Clove"),
    buildPuppy("Sumac", { clientId: "client-1", handedOverOn: "2027-05-03" }),
  ],
  litters: [buildLitter()],
};

test("a buyer's visit is booked for the selected animal, with the buyer as its client", async () => {
  const { listQueuedRequests } = await renderApp("/buyer-visits/new?clientId=client-1", {
    records,
  });
  await pressControl("Clove", "radio");
  await pressControl("Choose a time");
  await pressControl("Bath", "checkbox");

  await pressControl(/^Save/);

  expect(listQueuedRequests()).toMatchObject([
    { path: "/appointments", body: { animalId: "clove", clientId: "client-1" } },
  ]);
});

test("a new buyer becomes a client", async () => {
  const { listQueuedRequests } = await renderApp("/buyer-visits/new", { records });
  await pressControl("New buyer", "radio");
  await fillField("Buyer’s name", "Daniel Osei");
  await pressControl("Willow (dam)", "radio");

  await pressControl("Choose a time");

  expect(listQueuedRequests()).toMatchObject([{ path: "/clients", body: { lastName: "Osei" } }]);
});

test("an animal that was handed over is not offered", async () => {
  await renderApp("/buyer-visits/new", { records });

  expect(await screen.findByRole("radio", { name: "Clove" })).toBeVisible();
  expect(screen.queryByRole("radio", { name: "Sumac" })).toBeNull();
});

test("without a litter, the breeder's own animals are offered", async () => {
  await renderApp("/buyer-visits/new", { records: { ...records, litters: [] } });

  expect(await screen.findByRole("radio", { name: "Willow" })).toBeVisible();
});

test("a visit requires an animal", async () => {
  await renderApp("/buyer-visits/new?clientId=client-1", { records });

  await pressControl("Choose a time");

  expect(screen.getByText(/^Choose who they’re coming to see/)).toBeVisible();
});
