import { addDays } from "@faunaday/shared/time/time";

import { getField } from "../../support/app";
import { openDemoAccount } from "../accounts";
import type { SceneGroup } from "../scene";
import { getDemoDate } from "../SceneLoader";

async function prepareAccount(request) {
  const { login, findRecordId } = await openDemoAccount(request, "ana@example.com");
  const animalId = await findRecordId("/animals", ({ name }) => name === "Willow");
  const stayId = await findRecordId(
    "/stays",
    (stay) => stay.animalId === animalId && stay.status === "in",
  );
  const parameters = {
    animalId,
    stayId,
    finishedStayId: await findRecordId(
      "/stays",
      (stay) => stay.animalId === animalId && stay.status === "out",
    ),
    futureStayId: await findRecordId(
      "/stays",
      ({ kind, plannedIn }) => kind === "daycare" && plannedIn > addDays(getDemoDate(), 2),
    ),
    overdueStayId: await findRecordId(
      "/stays",
      ({ status, plannedOut }) => status === "in" && plannedOut < getDemoDate(),
    ),
    companionId: await findRecordId("/animals", ({ name }) => name === "Alfie"),
    entryId: await findRecordId("/diary-entries", (entry) => entry.stayId === stayId),
    fullBoxId: await findRecordId("/boxes", ({ name }) => name === "Box 4"),
    unusedBoxId: await findRecordId("/boxes", ({ name }) => name === "Box 8"),
    futureDate: addDays(getDemoDate(), 5),
  };
  return { login, parameters };
}

const NEW_STAY_PATH = "/stays/new?animalId={companionId}&date={futureDate}";

async function repeatDaycareForTwo(page) {
  await page.getByRole("checkbox", { name: "Poppy" }).click();
  await page.getByRole("radio", { name: "Daycare" }).click();
  await page.getByRole("switch", { name: "Repeat every week" }).click();
}

/** Box 4's guest leaves at 16:00, nine days from now. */
async function arriveAfterDeparture(page) {
  await getField(page, "Arrival date").fill(addDays(getDemoDate(), 9));
  await getField(page, "Arrival time").fill("17:00");
}

export const kennel: SceneGroup = {
  name: "kennel",
  prepareAccount,
  scenes: [
    { name: "home", path: "/" },
    { name: "home-offline", path: "/", isOffline: true },
    { name: "boxes", path: "/boxes?stayId={stayId}" },
    { name: "planner", path: "/boxes?view=planner" },
    { name: "animal", path: "/animals/{animalId}" },
    { name: "stay", path: "/stays/{stayId}" },
    { name: "stay-menu", path: "/stays/{stayId}", buttons: ["More actions"] },
    { name: "stay-extend", path: "/stays/{stayId}", buttons: ["More actions", "Extend stay"] },
    { name: "stay-move", path: "/stays/{stayId}", buttons: ["More actions", "Move box"] },
    { name: "stay-check-out", path: "/stays/{stayId}", buttons: [/^Check out/] },
    { name: "stay-overdue", path: "/stays/{overdueStayId}" },
    { name: "stay-reserved", path: "/stays/{futureStayId}" },
    { name: "stay-early-check-in", path: "/stays/{futureStayId}", buttons: ["Check in"] },
    {
      name: "stay-cancel",
      path: "/stays/{futureStayId}",
      buttons: ["More actions", "Cancel stay"],
    },
    { name: "stay-finished", path: "/stays/{finishedStayId}" },
    { name: "stay-finished-edit", path: "/stays/{finishedStayId}/edit" },
    { name: "stay-correction", path: "/stays/{finishedStayId}/correction" },
    { name: "stay-edit", path: "/stays/{stayId}/edit" },
    { name: "stay-care", path: "/stays/{stayId}/care", buttons: ["Add food", "Add medicine"] },
    { name: "stay-new", path: "/stays/new" },
    { name: "stay-box-picker", path: NEW_STAY_PATH, buttons: ["Change box for Alfie"] },
    { name: "stay-box-full", path: `${NEW_STAY_PATH}&boxId={fullBoxId}` },
    { name: "diary-photo", path: "/stays/{stayId}", buttons: ["Photo"] },
    { name: "diary-shortcut", path: "/stays/{stayId}", buttons: ["Meal"] },
    { name: "diary-new", path: "/diary-entries/new?stayId={stayId}" },
    { name: "diary-edit", path: "/diary-entries/{entryId}/edit" },
    { name: "diary-delete", path: "/diary-entries/{entryId}/edit", buttons: ["Delete"] },
    { name: "register", path: "/register" },
    { name: "box-settings", path: "/settings/boxes" },
    { name: "required-vaccinations", path: "/settings/boxes/vaccinations" },
    { name: "box-new", path: "/settings/boxes/new" },
    { name: "box-series", path: "/settings/boxes/series" },
    { name: "box-edit", path: "/settings/boxes/{unusedBoxId}/edit" },
    { name: "box-delete", path: "/settings/boxes/{unusedBoxId}/edit", buttons: ["Delete"] },
    { name: "register-offline", path: "/register", isOffline: true },
    {
      name: "stay-changeover",
      path: `${NEW_STAY_PATH}&boxId={fullBoxId}`,
      interact: arriveAfterDeparture,
      expectedText: "Turn it on",
    },
    { name: "stay-repeated-daycare", path: NEW_STAY_PATH, interact: repeatDaycareForTwo },
  ],
};
