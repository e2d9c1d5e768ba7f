import { getButton, getField } from "../../../support/app";
import type { Scene } from "../../scene";

const APPOINTMENT_PATH = "/calendar/appointments/{appointmentId}";
const NEW_APPOINTMENT_PATH = "/calendar/appointments/new";

async function typeKnownClient(page) {
  await getButton(page, /^New client or animal/).click();
  await getField(page, "Client’s name").fill("Hannah");
}

export const schedulingScenes: Scene[] = [
  { name: "home", path: "/" },
  { name: "switch-business", path: "/", buttons: [/Suds & Snips/] },
  { name: "day", path: "/calendar?appointmentId={appointmentId}" },
  { name: "month", path: "/calendar?view=month" },
  { name: "appointment", path: APPOINTMENT_PATH },
  { name: "appointment-done", path: "/calendar/appointments/{doneAppointmentId}" },
  { name: "appointment-menu", path: APPOINTMENT_PATH, buttons: ["More actions"] },
  {
    name: "appointment-cancel",
    path: APPOINTMENT_PATH,
    buttons: ["More actions", "Cancel appointment"],
  },
  { name: "appointment-book-again", path: APPOINTMENT_PATH, buttons: ["Book again"] },
  { name: "appointment-edit", path: `${APPOINTMENT_PATH}/edit` },
  { name: "appointment-new", path: NEW_APPOINTMENT_PATH },
  {
    name: "appointment-new-animal",
    path: NEW_APPOINTMENT_PATH,
    buttons: [/^New client or animal/],
  },
  { name: "appointment-overlap", path: `${APPOINTMENT_PATH}/edit?clockTime=13:00` },
  { name: "time-off-new", path: "/time-off/new" },
  { name: "reassign-empty", path: "/calendar/reassign" },
  { name: "appointment-outside-hours", path: `${APPOINTMENT_PATH}/edit?clockTime=20:00` },
  { name: "booking-request", path: "/booking-requests/{requestId}" },
  { name: "appointment-new-invalid", path: NEW_APPOINTMENT_PATH, buttons: ["Save"] },
  { name: "day-offline", path: "/calendar", isOffline: true },
  { name: "day-history-loading", stalledPath: "/history", path: "/calendar?date=2020-01-07" },
  {
    name: "month-history-error",
    failingPath: "/history",
    path: "/calendar?date=2019-01-08&view=month",
    expectedText: "Older history didn’t load.",
  },
  {
    name: "appointment-repeat",
    path: `${NEW_APPOINTMENT_PATH}?copyOfId={appointmentId}`,
    interact: (page) => page.getByRole("switch", { name: "Repeat" }).click(),
  },
  {
    name: "appointment-known-client",
    path: NEW_APPOINTMENT_PATH,
    interact: typeKnownClient,
    keepsProfile: true,
  },
];
