import {
  buildLitter,
  buildLitterBuyer,
  buildOwnAnimal,
  buildPuppy,
} from "@faunaday/shared/testing/breeding";
import { buildClient, buildMembership, buildRecord } from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { fillField, pressControl, receiveRecords, renderApp } from "./support/renderApp";

const willow = buildOwnAnimal("Willow", { sex: "f" });
const records = {
  clients: [buildClient()],
  animals: [willow, buildPuppy("Clove"), buildPuppy("Sumac")],
  litters: [buildLitter()],
  weightEntries: [
    buildRecord({ id: "entry-1", animalId: "clove", measuredOn: "2027-05-03", weightKg: 0.3 }),
  ],
};

const recordsAfterHandOver = {
  ...records,
  animals: [buildPuppy("Clove", { clientId: "client-1", handedOverOn: "2027-05-03" })],
};

test("Home lists current litters but not past ones", async () => {
  const litters = [
    buildLitter(),
    buildLitter({ id: "litter-2", name: "Orchard", bornOn: "2026-01-01" }),
  ];

  await renderApp("/", { records: { ...records, litters } });

  expect(await screen.findByText("Willow’s litter")).toBeVisible();
  expect(screen.queryByText("Orchard")).toBeNull();
});

test("a litter is not shown without the breeding permission", async () => {
  await renderApp("/litters/litter-1", {
    records: { ...records, memberships: [buildMembership({ role: "operator" })] },
  });

  expect(await screen.findByText("You don’t have access")).toBeVisible();
});

test("a sire added in the pedigree is an external animal", async () => {
  const { listQueuedRequests } = await renderApp("/animals/clove/pedigree", { records });
  await pressControl("Add the sire of Willow");
  await fillField("Search", "Admiral");
  await pressControl(/Add “Admiral”/);

  await pressControl("Add and choose");

  const [creation, update] = listQueuedRequests();
  expect(creation.body).toMatchObject({ name: "Admiral", sex: "m", isExternal: true });
  expect(update).toMatchObject({ path: "/animals/willow", body: { sireId: creation.body.id } });
});

test("a parent that became a descendant on another device is not saved", async () => {
  const hazel = buildOwnAnimal("Hazel", { sex: "f" });
  const { workspace, listQueuedRequests } = await renderApp("/animals/willow/parents", {
    records: { animals: [willow, hazel] },
  });
  await pressControl("Dam: Choose");
  await pressControl(/Hazel/);
  receiveRecords(workspace, { animals: [{ ...hazel, syncVersion: 2, damId: "willow" }] });

  await pressControl("Save");

  expect(screen.getByText(/can’t be its own ancestor/)).toBeVisible();
  expect(listQueuedRequests()).toEqual([]);
});

test("one form adds several young, numbered after their siblings", async () => {
  const { listQueuedRequests } = await renderApp("/litters/litter-1/young", { records });
  await pressControl("Add another");

  await pressControl("Save 2 puppies");

  expect(listQueuedRequests().map(({ body }) => body.name)).toEqual(["Puppy 3", "Puppy 4"]);
});

test("a weight loss is shown as it is typed", async () => {
  await renderApp("/litters/litter-1/weights", { records });

  await fillField("Clove, weight in grams", "288");

  expect(screen.getByText("−12 g")).toBeVisible();
});

test("Home flags a weight loss", async () => {
  const lighterEntry = buildRecord({
    id: "entry-2",
    animalId: "clove",
    measuredOn: "2027-05-04",
    weightKg: 0.282,
  });

  await renderApp("/", {
    records: { ...records, weightEntries: [...records.weightEntries, lighterEntry] },
  });

  expect(await screen.findByText("Clove has lost 18 g")).toBeVisible();
});

test("waiting buyers carry over to another litter", async () => {
  const litters = [buildLitter(), buildLitter({ id: "litter-2", name: "Orchard", bornOn: null })];
  const litterBuyers = [
    buildLitterBuyer(),
    buildLitterBuyer({ id: "litter-buyer-2", animalId: "clove" }),
  ];
  const { listQueuedRequests } = await renderApp("/litters/litter-1/buyers", {
    records: { ...records, litters, litterBuyers },
  });
  await pressControl("More actions");
  await pressControl(/Carry over/);

  await pressControl(/Orchard/);

  expect(listQueuedRequests()).toMatchObject([
    { path: "/litter-buyers/litter-buyer-1", body: { litterId: "litter-2" } },
  ]);
});

test("a new buyer who is already a client can be chosen instead", async () => {
  const { listQueuedRequests } = await renderApp("/litter-buyers/new?litterId=litter-1", {
    records,
  });
  await pressControl("New buyer", "radio");
  await fillField("Buyer’s name", "Hannah Clarke");
  await pressControl(/Hannah Clarke/);

  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { path: "/litter-buyers", body: { clientId: "client-1" } },
  ]);
});

test("typed weights are kept in a draft", async () => {
  const { workspace } = await renderApp("/litters/litter-1/weights", { records });

  await fillField("Clove, weight in grams", "288");

  expect(workspace.drafts.getValue("litter-weights:litter-1")).toMatchObject({
    changes: { gramsByAnimalId: { clove: "288" } },
  });
});

test("weighing requires at least one weight", async () => {
  await renderApp("/litters/litter-1/weights", { records });

  await pressControl("Save");

  expect(screen.getByText("Enter at least one weight.")).toBeVisible();
});

test("a treatment is recorded for the selected animals only", async () => {
  const { listQueuedRequests } = await renderApp(
    "/litters/litter-1/health?kind=parasite_treatment",
    { records },
  );
  await pressControl("Sumac", "checkbox");
  await pressControl("Willow (dam)", "checkbox");
  await fillField("Vaccine or product", "Fenbendazole");

  await pressControl("Save for 2 animals");

  expect(listQueuedRequests()).toMatchObject([
    { body: { animalId: "clove", kind: "parasite_treatment" } },
    { body: { animalId: "willow", kind: "parasite_treatment" } },
  ]);
});

test("Undo removes a treatment from every animal", async () => {
  const { workspace } = await renderApp("/litters/litter-1/health", { records });
  await fillField("Vaccine or product", "DHP");
  await pressControl("Save for 2 animals");

  await pressControl("Undo");

  expect(workspace.cache.listRecords("healthRecords")).toEqual([]);
});

test("reverting a hand-over clears the animal's client", async () => {
  const { listQueuedRequests } = await renderApp("/animals/clove/buyer", {
    records: recordsAfterHandOver,
  });
  await pressControl("More actions");
  await pressControl(/Undo the hand-over/);

  await pressControl("Take back");

  expect(listQueuedRequests()).toMatchObject([{ body: { clientId: null, handedOverOn: null } }]);
});

test("a hand-over requires a buyer", async () => {
  const { listQueuedRequests } = await renderApp("/animals/clove/hand-over", { records });

  await pressControl("Hand over");

  expect(screen.getByText("Choose the buyer, or add a new one.")).toBeVisible();
  expect(listQueuedRequests()).toEqual([]);
});

test("a hand-over is saved offline", async () => {
  await renderApp("/animals/clove/hand-over", { records });
  await pressControl(/Hannah Clarke/);
  await pressControl("Hand over");

  await pressControl("Hand over anyway");

  expect(await screen.findByText("With Hannah Clarke since 4 May 2027")).toBeVisible();
});

async function changePuppyDuringHandOver(fields) {
  const { workspace } = await renderApp("/animals/clove/hand-over", { records });
  await screen.findByLabelText("Microchip");
  const record = buildPuppy("Clove", { ...fields, syncVersion: 2 });
  await receiveRecords(workspace, { animals: [record] });
}

test("an open hand-over shows a microchip from another device", async () => {
  await changePuppyDuringHandOver({ microchip: "999000" });

  expect(screen.getByDisplayValue("999000")).toBeVisible();
});

test("an open hand-over is disabled by a hand-over on another device", async () => {
  await changePuppyDuringHandOver({ clientId: "client-1", handedOverOn: "2027-05-04" });

  expect(screen.getByText("Clove has just been handed over to Hannah Clarke.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Hand over" })).toBeDisabled();
});

test("the buyer's pack can be sent offline", async () => {
  await renderApp("/animals/clove/buyer", { records: recordsAfterHandOver });

  expect(await screen.findByRole("button", { name: "Send the pack" })).toBeEnabled();
});
