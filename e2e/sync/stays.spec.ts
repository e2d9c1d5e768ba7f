import { buildStayTransition } from "@faunaday/shared/domains/boarding/actions/stays";
import { expect } from "@playwright/test";

import { test } from "./device";
import { buildRelativeInstant, createBox, createStay } from "../support/boarding";

test.use({ businessTypes: ["boarding"] });

test("a later check-in that syncs first does not displace an offline device's times", async ({
  createDevice,
  owner,
}) => {
  const { id } = await createStay(owner, await createBox(owner));
  const device = await createDevice(owner);
  const times = [buildRelativeInstant(-1, "09:00"), buildRelativeInstant(-1, "17:00")];
  await device.queueMutations(
    buildStayTransition(id, "in", times[0]),
    buildStayTransition(id, "out", times[1]),
  );
  await owner.sendRequest("POST", `/stays/${id}/check-in`, {
    occurredAt: buildRelativeInstant(-1, "09:01"),
  });

  await device.syncChanges();

  const { checkedInAt, checkedOutAt } = await owner.sendRequest("GET", `/stays/${id}`);
  // The device's estimate of the server's clock includes network latency.
  expect([checkedInAt, checkedOutAt].map(Date.parse)).toEqual(
    times.map((time) => expect.closeTo(Date.parse(time), -4)),
  );
});
