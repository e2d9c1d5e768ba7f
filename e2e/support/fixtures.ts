import { test as baseTest, type Page } from "@playwright/test";

import { ApiUser } from "./api";

export { expect } from "@playwright/test";

export const test = baseTest.extend<{ businessTypes: string[]; owner: ApiUser; secondPage: Page }>({
  businessTypes: [["grooming"], { option: true }],

  /** The owner of a new organisation, which no other test shares. */
  owner: async ({ request, businessTypes }, provideFixture) => {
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
