import { openDemoAccount } from "../accounts";
import type { SceneGroup } from "../scene";

async function prepareVetAccount(request) {
  const { login, findRecordId } = await openDemoAccount(request, "amira@example.com");
  const parameters = {
    animalId: await findRecordId("/animals", ({ name }) => name === "Comet"),
    appointmentId: await findRecordId("/appointments", ({ status }) => status === "booked"),
    reportId: await findRecordId("/visit-reports", ({ followUpOfId }) => followUpOfId),
    draftId: await findRecordId("/visit-reports", ({ signedAt }) => !signedAt),
  };
  return { login, parameters };
}

async function preparePhysioAccount(request) {
  const { login, findRecordId } = await openDemoAccount(request, "ines@example.com");
  const animalId = await findRecordId("/animals", ({ name }) => name === "Rocky");
  const planId = await findRecordId("/treatment-plans", (plan) => plan.animalId === animalId);
  const sessionId = await findRecordId("/sessions", (session) => session.planId === planId);
  return { login, parameters: { animalId, planId, sessionId } };
}

export const vet: SceneGroup = {
  name: "vet",
  prepareAccount: prepareVetAccount,
  scenes: [
    { name: "home", path: "/" },
    { name: "animal", path: "/animals/{animalId}" },
    { name: "home-visit", path: "/calendar/appointments/{appointmentId}" },
    { name: "report", path: "/visit-reports/{reportId}" },
    { name: "report-edit", path: "/visit-reports/{draftId}/edit" },
    { name: "report-sign", path: "/visit-reports/{draftId}/edit", buttons: ["Sign report"] },
    { name: "report-new", path: "/visit-reports/new" },
  ],
};

export const physio: SceneGroup = {
  name: "physio",
  prepareAccount: preparePhysioAccount,
  scenes: [
    { name: "home", path: "/" },
    { name: "animal", path: "/animals/{animalId}" },
    { name: "plan", path: "/treatment-plans/{planId}" },
    { name: "plan-menu", path: "/treatment-plans/{planId}", buttons: ["More actions"] },
    { name: "plan-edit", path: "/treatment-plans/{planId}/edit" },
    { name: "plan-schedule", path: "/treatment-plans/{planId}/schedule" },
    { name: "plan-new", path: "/treatment-plans/new?animalId={animalId}" },
    { name: "session-edit", path: "/sessions/{sessionId}/edit" },
    { name: "session-new", path: "/sessions/new?planId={planId}" },
  ],
};
