import { setTimeout } from "node:timers/promises";

import { addDays } from "@faunaday/shared/time/time";
import { test as baseTest, type Page } from "@playwright/test";

import { ApiUser, buildInstant, getToday } from "./api";

export { expect } from "@playwright/test";

/** A page lives for seconds, so optimising its code costs more time than it saves. */
const V8_FLAGS = "--js-flags=--no-turbofan --no-maglev --min-semi-space-size=64";

/** Delays a test that could span the location's midnight, so that getToday() is constant in it. */
async function waitPastImminentMidnight(testInfo) {
  const remainingMs = Date.parse(buildInstant(addDays(getToday(), 1), "00:00")) - Date.now();
  if (remainingMs > testInfo.timeout) return;
  testInfo.setTimeout(testInfo.timeout + remainingMs);
  await setTimeout(remainingMs);
}

export const test = baseTest.extend<{ businessTypes: string[]; owner: ApiUser; secondPage: Page }>({
  businessTypes: [["grooming"], { option: true }],

  launchOptions: [
    ({ launchOptions }, provideFixture) => provideFixture({ ...launchOptions, args: [V8_FLAGS] }),
    { scope: "worker" },
  ],

  /** The owner of a new organisation, which no other test shares. */
  owner: async ({ request, businessTypes }, provideFixture, testInfo) => {
    await waitPastImminentMidnight(testInfo);
    const owner = new ApiUser(request);
    await owner.signUp("Maya Ortiz");
    await owner.createOrganisation({ businessTypes });
    await provideFixture(owner);
  },

  /** Another device, with its own storage. */
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});
