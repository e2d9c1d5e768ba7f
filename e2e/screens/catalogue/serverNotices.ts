import { createBusiness } from "./createBusiness";
import { getLogin } from "../accounts";
import type { SceneGroup } from "../scene";

async function prepareAccount(request) {
  const { owner } = await createBusiness(request);
  const { syncVersion } = await owner.sendRequest("GET", "/sync/changes");
  const client = await owner.createClient({ email: "hannah@exmaple.com", notes: "Pays by card" });
  const animal = await owner.createAnimal({ clientId: client.id });
  await owner.createAppointment({ animalId: animal.id, allowOverlap: true });
  return { login: getLogin(owner), parameters: { syncVersion, clientId: client.id } };
}

/** Makes the app rebuild its cache from a feed page that changePage has modified. */
async function resetFeed(page, changePage) {
  await page.route(
    "**/sync/changes*",
    async (route) => {
      const response = await route.fetch({ url: route.request().url().split("?")[0] });
      const json = { ...(await response.json()), resetRequired: true };
      changePage(json);
      await route.fulfill({ json });
    },
    { times: 1 },
  );
  await page.reload();
}

export const serverNotices: SceneGroup = {
  name: "server-notices",
  prepareAccount,
  scenes: [
    {
      name: "confirm-email",
      path: "/settings/reminders",
      expectedText: "Confirm your email address",
    },
    {
      name: "rejected-email",
      path: "/clients/{clientId}",
      interact: (page) =>
        resetFeed(page, ({ changes }) => {
          for (const client of changes.clients) client.rejectedEmail = client.email;
        }),
      expectedText: "Our last email didn’t arrive",
    },
    {
      name: "lost-records",
      path: "/lost-records",
      interact: (page, { parameters: { syncVersion } }) =>
        resetFeed(page, (feedPage) => {
          feedPage.restoredBackup = { syncVersion, backupTime: feedPage.serverTime };
        }),
      expectedText: "The server was restored from a backup",
    },
    {
      name: "update-required",
      path: "/",
      async interact(page) {
        const json = { code: "app_update_required", message: "Too old" };
        await page.route("**/sync/changes*", (route) => route.fulfill({ status: 426, json }));
        await page.reload();
      },
      expectedText: "Update Faunaday to sync",
    },
  ],
};
