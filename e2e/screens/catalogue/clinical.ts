import { openDemoAccount } from "../accounts";
import type { SceneGroup } from "../scene";

async function prepareVetAccount(request) {
  const { login, findRecordId } = await openDemoAccount(request, "amira@example.com");
  const parameters = {
    animalId: await findRecordId("/animals", ({ name }) => name === "Comet"),
    appointmentId: await findRecordId("/appointments", ({ status }) => status === "booked"),
    reportId: await findRecordId("/visit-reports", ({ followUpOfId }) => followUpOfId),
    draftId: await findRecordId("/visit-reports", ({ signedAt }) => !signedAt),
    medicineId: await findRecordId("/medicines", ({ endsOn }) => endsOn),
  };
  return { login, parameters };
}

async function preparePhysioAccount(request) {
  const { login, findRecordId } = await openDemoAccount(request, "ines@example.com");
  const animalId = await findRecordId("/animals", ({ name }) => name === "Rocky");
  const planId = await findRecordId("/treatment-plans", (plan) => plan.animalId === animalId);
  const sessionId = await findRecordId("/sessions", (session) => session.planId === planId);
  const completedPlanId = await findRecordId(
    "/treatment-plans",
    ({ status }) => status === "completed",
  );
  const appointmentId = await findRecordId(
    "/appointments",
    (appointment) => appointment.animalId === animalId && appointment.status === "booked",
  );
  return { login, parameters: { animalId, planId, sessionId, completedPlanId, appointmentId } };
}

export const vet: SceneGroup = {
  name: "vet",
  prepareAccount: prepareVetAccount,
  scenes: [
    { name: "home", path: "/" },
    { name: "animal", path: "/animals/{animalId}" },
    { name: "credentials", path: "/settings/account/credentials" },
    { name: "home-visit", path: "/calendar/appointments/{appointmentId}" },
    { name: "report", path: "/visit-reports/{reportId}" },
    { name: "report-edit", path: "/visit-reports/{draftId}/edit" },
    { name: "report-sign", path: "/visit-reports/{draftId}/edit", buttons: ["Sign report"] },
    {
      name: "report-delete",
      path: "/visit-reports/{draftId}/edit",
      buttons: ["More actions", "Delete draft"],
    },
    { name: "report-change-animal", path: "/visit-reports/{draftId}/animal" },
    { name: "report-recheck", path: "/visit-reports/{reportId}", buttons: ["Book recheck"] },
    { name: "template-new", path: "/visit-reports/{reportId}/template" },
    {
      name: "templates",
      path: "/visit-reports/{reportId}",
      buttons: ["More actions", "Templates"],
    },
    { name: "medicine-new", path: "/medicines/new?visitReportId={draftId}" },
    { name: "medicine-signed", path: "/medicines/{medicineId}/edit" },
    { name: "medicine-withdraw", path: "/medicines/{medicineId}/edit", buttons: ["Withdraw"] },
    { name: "health-due", path: "/health-records/due" },
    { name: "report-new", path: "/visit-reports/new" },
    {
      name: "report-share-offline",
      path: "/visit-reports/{reportId}",
      isOffline: true,
      buttons: ["Send"],
    },
    { name: "follow-up-new", path: "/visit-reports/{reportId}", buttons: ["Add follow-up"] },
    {
      name: "report-sign-empty",
      path: "/visit-reports/new?animalId={animalId}",
      buttons: ["Sign report"],
    },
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
    {
      name: "plan-stop",
      path: "/treatment-plans/{planId}",
      buttons: ["More actions", "Stop plan"],
    },
    {
      name: "plan-delete",
      path: "/treatment-plans/{planId}",
      buttons: ["More actions", "Delete plan"],
    },
    { name: "plan-share", path: "/treatment-plans/{planId}", buttons: ["Share plan"] },
    { name: "compare-videos", path: "/animals/{animalId}/compare-videos" },
    { name: "plan-completed", path: "/treatment-plans/{completedPlanId}" },
    { name: "plan-choose-animal", path: "/treatment-plans/new" },
    { name: "plan-edit", path: "/treatment-plans/{planId}/edit" },
    { name: "plan-schedule", path: "/treatment-plans/{planId}/schedule" },
    { name: "plan-new", path: "/treatment-plans/new?animalId={animalId}" },
    { name: "session-edit", path: "/sessions/{sessionId}/edit" },
    {
      name: "session-delete",
      path: "/sessions/{sessionId}/edit",
      buttons: ["More actions", "Delete session"],
    },
    { name: "session-appointment", path: "/calendar/appointments/{appointmentId}" },
    { name: "session-new", path: "/sessions/new?planId={planId}" },
  ],
};
