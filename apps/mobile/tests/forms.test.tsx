import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { buildClient } from "@faunaday/shared/testing/records";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { fillField, pressControl, receiveRecords, renderApp } from "./support/renderApp";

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
  receiveRecords(workspace, { clients: [buildClient({ syncVersion: 2, lastName: "Reid" })] });

  await pressControl("Save");

  expect(workspace.cache.getRecord("clients", "client-1")).toMatchObject({
    phone: "111",
    lastName: "Reid",
  });
});

describe("another device changes the record of an open editor", () => {
  let app;

  const receiveClient = (fields) =>
    receiveRecords(app.workspace, { clients: [buildClient({ syncVersion: 2, ...fields })] });

  beforeEach(async () => {
    app = await renderApp("/clients/client-1/edit", { records: { clients: [buildClient()] } });
  });

  test("an unedited field shows each new value", async () => {
    await fillField("Phone", "111");

    receiveClient({ notes: "Call first" });
    receiveClient({ syncVersion: 3, notes: "Text first" });

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Text first");
    expect(screen.getByLabelText("Phone")).toHaveDisplayValue("111");
  });

  test("edited text is saved with the base value that its user saw", async () => {
    await fillField("Notes", "Pays by card");
    receiveClient({ notes: "Call first", lastName: "Reid" });

    await pressControl("Save");

    const [{ body }] = app.listQueuedRequests();
    expect(body).toEqual({ notes: "Pays by card", baseValues: { notes: "" } });
  });

  test("the received values are not stored as a draft", () => {
    receiveClient({ notes: "Call first" });
    receiveClient({ syncVersion: 3, notes: "Call first", lastName: "Reid" });

    expect(app.workspace.drafts.listKeys()).toEqual([]);
  });
});

test("rejected opening hours are marked in their editor", async () => {
  const { workspace } = await renderApp("/");
  const location = workspace.cache.getRecord("locations", "location-1");
  const hoursRules = [{ ...location.hoursRules[0], to: "17:00" }];
  await act(async () => {
    await workspace.saveMutations(buildUpdateMutation("locations", location, { hoursRules }));
    await workspace.queue.recordOutcome(workspace.queue.mutations[0], {
      rejection: { code: "invalid_input", message: "", fieldErrors: { "hoursRules.0": "" } },
    });
  });

  await act(async () => router.push("/settings/hours"));

  expect(await screen.findByText("Something here isn’t valid. Please check it.")).toBeVisible();
});

describe("editing a change that the server rejected", () => {
  const MESSAGE = "Something here isn’t valid. Please check it.";

  beforeEach(async () => {
    const client = buildClient();
    const { workspace } = await renderApp("/", { records: { clients: [client] } });
    await act(async () => {
      await workspace.saveMutations(buildUpdateMutation("clients", client, { phone: "111" }));
      await workspace.queue.recordOutcome(workspace.queue.mutations[0], {
        rejection: { code: "invalid_input", message: "", fieldErrors: { phone: "" } },
      });
    });
    await act(async () => router.push("/clients/client-1/edit"));
  });

  test("marks the rejected field while another field is edited", async () => {
    await fillField("First name", "Anna");

    expect(screen.getByText(MESSAGE)).toBeVisible();
  });

  test("clears the error once its field is edited", async () => {
    await screen.findByText(MESSAGE);

    await fillField("Phone", "222");

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});

test("a form-level error is cleared by the next edit", async () => {
  await renderApp("/sign-in", { isSignedIn: false });
  await fillField("Email", "maya@example.com");
  await fillField("Password", "wrong");
  await pressControl("Sign in");
  await screen.findByText(t("common.failures.network"));

  await fillField("Password", "correct");

  expect(screen.queryByText(t("common.failures.network"))).toBeNull();
});
