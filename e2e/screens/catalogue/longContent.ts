import { addDays } from "@faunaday/shared/time/time";

import { ApiUser, buildInstant } from "../../support/api";
import { DOCUMENT, PHOTO, uploadMedia } from "../../support/media";
import { ALL_BUSINESS_TYPES, getLogin } from "../accounts";
import type { SceneGroup } from "../scene";
import { getDemoDate } from "../SceneLoader";

const ROW_COUNT = 200;

// Each name has 60 characters.
const PERSON = {
  firstName: "Maximiliana Wilhelmina",
  lastName: "Featherstonehaugh-Cholmondeley-Wright",
};
const EMAIL = "maximiliana.featherstonehaugh@whitstableanimals.example.org";
const ANIMAL_NAME = "Champion Larkfield Midsummer Night’s Dream of Highbrook Hall";
const BUSINESS_NAME = "The Whitstable and Herne Bay Animal Care and Wellness Centre";
const TREATMENT_NAME = "Hand strip with a hypoallergenic oatmeal bath and a blow-dry";
const BOX_NAME = "Heated garden suite with a covered run beside the old stable";
const NOTES = "Settles once the radio is on, but needs two people for the back paws. ".repeat(2);

async function createRecords(owner: ApiUser) {
  const createRecord = async (path, fields) => (await owner.sendRequest("POST", path, fields)).id;
  const { locationId, userId } = owner;
  const today = getDemoDate();

  const clientId = await createRecord("/clients", {
    ...PERSON,
    phone: "07700 900142",
    email: EMAIL,
    address: `${BUSINESS_NAME}, Harbour Street`,
    notes: NOTES,
  });
  const animalId = await createRecord("/animals", {
    clientId,
    name: ANIMAL_NAME,
    species: "dog",
    breed: "Nova Scotia Duck Tolling Retriever",
    alertText: NOTES,
  });
  const treatmentTypeId = await createRecord("/treatment-types", {
    name: TREATMENT_NAME,
    colorHex: "#7A68D6",
    defaultMinutes: 60,
  });
  const appointment = await owner.createAppointment({
    animalId,
    start: buildInstant(today, "11:00"),
    items: [{ treatmentTypeId, minutes: 60 }],
    notes: NOTES,
  });
  const timeOffId = await createRecord("/time-off", {
    staffUserId: userId,
    start: buildInstant(today, "13:00"),
    end: buildInstant(today, "14:00"),
    reason: BUSINESS_NAME,
  });
  const stayId = await createRecord("/stays", {
    animalId,
    boxId: await createRecord("/boxes", { locationId, name: BOX_NAME }),
    plannedIn: buildInstant(today, "15:00"),
    plannedOut: buildInstant(addDays(today, 3), "10:00"),
    careNotes: NOTES,
  });
  const planId = await createRecord("/treatment-plans", {
    animalId,
    goal: NOTES,
    plannedSessions: 40,
  });
  const damId = await createRecord("/animals", { name: ANIMAL_NAME, species: "dog", sex: "f" });
  const litterId = await createRecord("/litters", { damId, dueOn: addDays(today, 9) });
  const reportId = await createRecord("/visit-reports", { animalId, reason: NOTES });
  const draftId = await createRecord("/visit-reports", { animalId, reason: NOTES });
  for (const visitReportId of [reportId, draftId]) {
    for (const file of [PHOTO, { ...DOCUMENT, name: `${BUSINESS_NAME}.pdf` }])
      await uploadMedia(owner, file, { animalId, visitReportId, fileName: file.name });
  }
  await owner.sendRequest("POST", `/visit-reports/${reportId}/sign`, { reason: NOTES });

  return {
    clientId,
    animalId,
    appointmentId: appointment.id,
    timeOffId,
    stayId,
    planId,
    litterId,
    reportId,
    draftId,
  };
}

async function prepareAccount(request) {
  const owner = new ApiUser(request);
  await owner.signUp(`${PERSON.firstName} ${PERSON.lastName}`);
  await owner.createOrganisation({ name: BUSINESS_NAME, businessTypes: ALL_BUSINESS_TYPES });
  await owner.createInvite(EMAIL);
  for (let rowNumber = 1; rowNumber <= ROW_COUNT; rowNumber += 1)
    await owner.createClient({ firstName: "Sam", lastName: `Walker ${rowNumber}` });
  await owner.sendRequest("DELETE", `/clients/${(await owner.createClient(PERSON)).id}`);
  return { login: getLogin(owner), parameters: await createRecords(owner) };
}

export const longContent: SceneGroup = {
  name: "long-content",
  prepareAccount,
  scenes: [
    { name: "home", path: "/" },
    { name: "day", path: "/calendar?appointmentId={appointmentId}" },
    { name: "appointment", path: "/calendar/appointments/{appointmentId}" },
    { name: "appointment-edit", path: "/calendar/appointments/{appointmentId}/edit" },
    { name: "time-off-edit", path: "/time-off/{timeOffId}/edit" },
    { name: "clients", path: "/clients" },
    { name: "client", path: "/clients/{clientId}" },
    { name: "animal", path: "/animals/{animalId}" },
    { name: "boxes", path: "/boxes" },
    { name: "stay", path: "/stays/{stayId}" },
    { name: "litter", path: "/litters/{litterId}" },
    { name: "plan", path: "/treatment-plans/{planId}" },
    { name: "report", path: "/visit-reports/{reportId}" },
    { name: "report-edit", path: "/visit-reports/{draftId}/edit" },
    { name: "settings", path: "/settings" },
    { name: "staff", path: "/settings/staff" },
    { name: "staff-invite-menu", path: "/settings/staff", buttons: [/Expires/] },
    { name: "recently-deleted", path: "/settings/recently-deleted" },
  ],
};
