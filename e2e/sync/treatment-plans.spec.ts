import { buildSessionUpdate } from "@faunaday/shared/domains/clinical/actions/planSessions";

import { test } from "./device";
import { WORKDAY } from "../support/api";
import { expect } from "../support/fixtures";

test.use({ businessTypes: ["physio"] });

test("two devices that each mark a different last session done converge on a completed plan", async ({
  owner,
  createDevice,
}) => {
  const animal = await owner.createAnimal();
  const plan = await owner.sendRequest("POST", "/treatment-plans", {
    animalId: animal.id,
    goal: "Walk without limping",
    plannedSessions: 2,
  });
  const devices = [await createDevice(owner), await createDevice(owner)];
  for (const device of devices) {
    const session = await owner.sendRequest("POST", "/sessions", {
      planId: plan.id,
      date: WORKDAY,
    });
    await device.syncChanges();
    await device.queueMutations(
      ...buildSessionUpdate(device.workspace.cache, session, { done: true }),
    );
  }

  for (const device of [...devices, devices[0]]) await device.syncChanges();

  for (const { workspace } of devices)
    expect(workspace.cache.listRecords("treatmentPlans")).toMatchObject([{ status: "completed" }]);
});
