import { createBusiness } from "./createBusiness";
import { buildInstant, WORKDAY } from "../../support/api";
import { getLogin } from "../accounts";
import type { SceneGroup } from "../scene";

async function prepareAccount(request) {
  const { owner } = await createBusiness(request);
  const { id: timeOffId } = await owner.sendRequest("POST", "/time-off", {
    staffUserId: owner.credentials.user.id,
    start: buildInstant(WORKDAY, "09:00"),
    end: buildInstant(WORKDAY, "12:00"),
    reason: "Training",
  });
  return { login: getLogin(await owner.addMember()), parameters: { timeOffId } };
}

/** An operator opens a record that only a manager may change. */
export const colleague: SceneGroup = {
  name: "colleague",
  prepareAccount,
  scenes: [
    { name: "time-off-read-only", path: "/time-off/{timeOffId}/edit", expectedText: "Maya Ortiz" },
  ],
};
