import { openDemoAccount } from "../accounts";
import type { SceneGroup } from "../scene";

const LEDGER_PATH = "/clients/{debtorId}/payments";

export const billing: SceneGroup = {
  name: "billing",
  async prepareAccount(request) {
    const { login, findRecordId } = await openDemoAccount(request, "anna@example.com");
    const debtorId = await findRecordId("/clients", (client) => client.balanceMinor > 0);
    return { login, parameters: { debtorId } };
  },
  scenes: [
    { name: "takings", path: "/takings" },
    { name: "takings-day", path: "/takings?unit=day", buttons: ["Earlier"] },
    { name: "owed", path: "/takings/owed" },
    { name: "prices", path: "/settings/prices" },
    { name: "ledger", path: LEDGER_PATH },
    { name: "payment", path: LEDGER_PATH, buttons: ["Take payment"] },
    { name: "part-payment", path: LEDGER_PATH, buttons: ["Take payment", "Change amount"] },
    { name: "extra-line", path: LEDGER_PATH, buttons: ["Payment options", "Add a line"] },
  ],
};
