import { createBusiness } from "./createBusiness";
import { WORKDAY } from "../../support/api";
import { getField } from "../../support/app";
import {
  checkInAsPlanned,
  createBox,
  createStay,
  createStayInOverdueBox,
} from "../../support/boarding";
import { ALL_BUSINESS_TYPES, getLogin } from "../accounts";
import type { SceneGroup } from "../scene";

async function prepareAccount(request) {
  const { owner } = await createBusiness(request, { businessTypes: ALL_BUSINESS_TYPES });
  const createRecord = async (path, fields) => (await owner.sendRequest("POST", path, fields)).id;

  const stay = await createStay(owner, await createBox(owner));
  await owner.sendRequest("POST", `/stays/${stay.id}/check-in`, {});
  const cancelledStay = await createStay(owner, await createBox(owner, { name: "Box 2" }), {
    name: "Olive",
  });
  await owner.sendRequest("POST", `/stays/${cancelledStay.id}/cancel`, {});
  await checkInAsPlanned(owner, await createStayInOverdueBox(owner, { name: "Box 3" }));

  const plan = { animalId: stay.animalId, goal: "Walk without limping", plannedSessions: 4 };
  const planId = await createRecord("/treatment-plans", plan);
  await createRecord("/sessions", { planId, date: WORKDAY });
  const stoppedPlanId = await createRecord("/treatment-plans", plan);
  await owner.sendRequest("PATCH", `/treatment-plans/${stoppedPlanId}`, { status: "stopped" });

  const damId = await createRecord("/animals", { name: "Willow", species: "dog", sex: "f" });
  const parameters = {
    stayId: stay.id,
    cancelledStayId: cancelledStay.id,
    planId,
    stoppedPlanId,
    damId,
    litterId: await createRecord("/litters", { damId }),
    draftId: await createRecord("/visit-reports", { animalId: stay.animalId, reason: "Coughing" }),
  };
  return { login: getLogin(owner), parameters };
}

/** Signs the open draft through the API, as another device would, while the form has new text. */
async function signOnOtherDevice(page) {
  const reportId = page.url().split("/").at(-2);
  const syncRequest = page.waitForRequest(/sync\/changes/);
  await page.reload();
  const headers = (await syncRequest).headers();
  await getField(page, "Therapy").fill("Rest for a week");
  await page.request.post(`/visit-reports/${reportId}/sign`, { headers, data: {} });
}

async function fillFormOnFullDisk(page) {
  await getField(page, "First name").fill("Freya");
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The quota has been exceeded", "QuotaExceededError");
    };
  });
}

/** The empty, ended and conflicting states that the demo businesses lack. */
export const moduleStates: SceneGroup = {
  name: "module-states",
  prepareAccount,
  scenes: [
    { name: "home-over-capacity", path: "/", expectedText: "Box 3 is over capacity" },
    {
      name: "storage-full",
      path: "/clients/new",
      interact: fillFormOnFullDisk,
      buttons: ["Save"],
      expectedText: /Free up some storage/,
    },
    { name: "diary-empty", path: "/stays/{stayId}" },
    { name: "stay-cancelled", path: "/stays/{cancelledStayId}" },
    { name: "litter-no-young", path: "/litters/{litterId}/weights" },
    { name: "own-animal", path: "/animals/{damId}" },
    { name: "pedigree-empty", path: "/animals/{damId}/pedigree" },
    { name: "plan-stopped", path: "/treatment-plans/{stoppedPlanId}" },
    { name: "session-early", path: "/treatment-plans/{planId}", buttons: ["Finish session 1"] },
    {
      name: "report-signed-elsewhere",
      path: "/visit-reports/{draftId}/edit",
      interact: signOnOtherDevice,
      expectedText: "Save as follow-up",
    },
  ],
};
