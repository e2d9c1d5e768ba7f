import { buildClient } from "@faunaday/shared/testing/records";
import { act, screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";

test("invalid input is reported beside its field and not queued", async () => {
  const { listQueuedRequests } = await renderApp("/clients/new");
  await fillField("First name", "Hannah");
  await fillField("Email", "hannah@");

  await pressControl("Save");

  expect(screen.getByText("Enter an email address, like name@example.com.")).toBeVisible();
  expect(listQueuedRequests()).toEqual([]);
});

test("a full disk shows a save error and keeps the form open", async () => {
  const { services } = await renderApp("/clients/new");
  services.stores.forEach((store) => (store.isFull = true));
  await fillField("First name", "Hannah");

  await pressControl("Save");

  expect(screen.getByText(/Free up some storage space/)).toBeVisible();
  expect(screen.getByLabelText("First name")).toHaveDisplayValue("Hannah");
});

test("saving does not undo a change that another device made while the form was open", async () => {
  const { workspace } = await renderApp("/clients/client-1/edit", {
    records: { clients: [buildClient()] },
  });
  await fillField("Phone", "111");
  act(() =>
    workspace.cache.mergeServerRecords([
      { collection: "clients", record: buildClient({ syncVersion: 2, lastName: "Reid" }) },
    ]),
  );

  await pressControl("Save");

  expect(workspace.cache.getRecord("clients", "client-1")).toMatchObject({
    phone: "111",
    lastName: "Reid",
  });
});
